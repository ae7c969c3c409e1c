import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ASSUMED_TARGET_SUBCOOLING_K,
  getOperatingMode,
  TARGET_LIMITS_K,
} from '../../../common/measurement/systemSetup';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { NumberRow } from '../ui/NumberRow';
import type { SetupFieldProps } from './setupFieldProps';

/** The target that the technician supplies, if any. A fixed orifice in cooling gets its target from the air readings. */
export function TargetRow({ setup, onChange }: SetupFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatNominalQuantity } = useUnitFormatter();
  const mode = getOperatingMode(setup.systemType);
  const targetSource = t(`measure.setup.targetSource.${mode}`);

  if (setup.metering === 'txv' && setup.systemType !== 'refrigeration') {
    return (
      <NumberRow
        title={t('measure.setup.targetSubcooling')}
        description={
          setup.targetSubcoolingK === null ? t(`measure.setup.assumedTarget.${mode}`) : targetSource
        }
        hint={targetSource}
        emptyText={formatNominalQuantity(ASSUMED_TARGET_SUBCOOLING_K, 'temperature_difference')}
        quantity="temperature_difference"
        limits={TARGET_LIMITS_K}
        valueSI={setup.targetSubcoolingK}
        onChange={(targetSubcoolingK) => onChange({ targetSubcoolingK })}
      />
    );
  }
  if (mode === 'heating') {
    return (
      <NumberRow
        title={t('measure.setup.targetSuperheat')}
        description={targetSource}
        hint={targetSource}
        emptyText={t('measure.setup.notSet')}
        quantity="temperature_difference"
        limits={TARGET_LIMITS_K}
        valueSI={setup.targetSuperheatK}
        onChange={(targetSuperheatK) => onChange({ targetSuperheatK })}
      />
    );
  }
  return null;
}
