import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACING } from '../../../common/theme';
import { useDisclosure } from '../../hooks/forms/useDisclosure';
import { ElevationSheet } from '../setup/ElevationSheet';
import { Button } from '../ui/Button';

interface ElevationButtonProps {
  elevationM: number;
  onChange: (elevationM: number) => void;
}

export function ElevationButton({ elevationM, onChange }: ElevationButtonProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  return (
    <View style={{ marginRight: SPACING.md }}>
      <Button
        variant="text"
        icon="image-filter-hdr"
        label={t('measure.elevation.title')}
        onPress={sheet.open}
      />
      {sheet.isOpen && <ElevationSheet elevationM={elevationM} onChange={onChange} onClose={sheet.close} />}
    </View>
  );
}
