import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { useDisclosure } from '../../hooks/forms/useDisclosure';
import { formatInputCaption } from '../../services/i18n/formatPt';
import { joinParts } from '../../services/i18n/joinParts';
import type { PtInput } from '../../services/refrigerants/ptConversion';
import { Card } from '../ui/Card';
import { StatusLine } from '../ui/StatusLine';
import { ValueWithUnit } from '../ui/ValueWithUnit';
import { PtNumberSheet } from './PtNumberSheet';

interface PtInputCardProps {
  input: PtInput;
  onChange: (valueSI: number | null) => void;
}

export function PtInputCard({ input, onChange }: PtInputCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useUnitFormatter();
  const sheet = useDisclosure();
  const { quantity, valueSI } = input;
  const hasValue = valueSI !== null;
  const caption = joinParts([!hasValue && t('pt.tapToType'), formatInputCaption(t, formatter, input)]);
  const label = joinParts([
    t(`pt.quantities.${quantity}`),
    hasValue && formatter.formatNominalQuantity(valueSI, quantity),
    caption,
  ]);

  return (
    <>
      <Card isHighlighted aria-label={label} onPress={sheet.open} style={{ gap: 0 }}>
        <ValueWithUnit
          size="readout"
          valueText={hasValue ? formatter.formatNominalValue(valueSI, quantity) : null}
          unitSymbol={formatter.getUnitSymbol(quantity)}
        />
        <StatusLine text={caption} />
      </Card>
      {sheet.isOpen && <PtNumberSheet input={input} onChange={onChange} onClose={sheet.close} />}
    </>
  );
}
