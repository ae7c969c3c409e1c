import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { INPUT_LIMITS } from '../../../common/measurement/slots';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { formatInputCaption } from '../../services/i18n/formatPt';
import { convertPtInput, type PtInput } from '../../services/refrigerants/ptConversion';
import { NumberSheet } from '../ui/NumberSheet';
import { DryIceBanner } from './DryIceBanner';
import { PtResults } from './PtResults';

interface PtNumberSheetProps {
  input: PtInput;
  onChange: (valueSI: number | null) => void;
  onClose: () => void;
}

/** The keypad, with the conversion of the number that is being typed. */
export function PtNumberSheet({ input, onChange, onClose }: PtNumberSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useUnitFormatter();
  const { refrigerant, elevationM, quantity } = input;

  function getHint(valueSI: number | null): string {
    const typedInput = { ...input, valueSI };
    const { rangeError } = convertPtInput(typedInput);
    return rangeError
      ? t('pt.outsideTable.hint', { range: formatter.formatLimits(rangeError.rangeSI, quantity) })
      : formatInputCaption(t, formatter, typedInput);
  }

  function renderPreview(valueSI: number | null): ReactElement {
    const conversion = convertPtInput({ ...input, valueSI });
    return (
      <View style={styles.preview}>
        {conversion.isInDryIceBand ? (
          <DryIceBanner refrigerantId={refrigerant.id} elevationM={elevationM} />
        ) : (
          <PtResults conversion={conversion} />
        )}
      </View>
    );
  }

  return (
    <NumberSheet
      title={t(`pt.entryTitles.${quantity}`, { refrigerantId: refrigerant.id })}
      quantity={quantity}
      limits={INPUT_LIMITS[quantity]}
      valueSI={input.valueSI}
      getHint={getHint}
      renderPreview={renderPreview}
      onChange={onChange}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  // Fits the results and the banner alike, so the keys do not move between two key presses.
  preview: { minHeight: 108, justifyContent: 'center' },
});
