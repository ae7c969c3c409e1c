import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { useRecord } from '../../hooks/records/useRecord';
import { findSetupCorrection, type EquipmentSetup } from '../../services/equipment/equipmentSetup';
import { joinParts } from '../../services/i18n/joinParts';
import type { MeasurementSetup } from '../../services/measurement/measurementDraft';
import { Banner } from '../ui/Banner';

interface SetupMismatchBannerProps {
  setup: MeasurementSetup;
  onCorrect: (correction: Partial<EquipmentSetup>) => void;
}

/** Offers to correct a setup that differs from the record of its unit. */
export function SetupMismatchBanner({ setup, onCorrect }: SetupMismatchBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatNominalQuantity } = useUnitFormatter();
  const { data: equipment } = useRecord('equipment', setup.equipmentId);
  const correction = equipment && findSetupCorrection(setup, equipment);

  if (!correction) {
    return null;
  }
  const { refrigerantId, metering, efficiencyClass, targetSubcoolingK } = correction;
  const details = joinParts([
    refrigerantId,
    t(`terms.shortMetering.${metering}`),
    efficiencyClass && t(`terms.efficiencyClasses.${efficiencyClass}`),
    targetSubcoolingK !== null &&
      t('equipment.mismatch.target', {
        target: formatNominalQuantity(targetSubcoolingK, 'temperature_difference'),
      }),
  ]);
  return (
    <Banner
      tone="warning"
      title={t('equipment.mismatch.title')}
      message={t('equipment.mismatch.message', { name: equipment.name, details })}
      actions={[{ label: t('equipment.mismatch.action'), onPress: () => onCorrect(correction) }]}
    />
  );
}
