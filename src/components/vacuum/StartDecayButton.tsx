import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { AGE_REFRESH_INTERVAL_MS, useNowMs } from '../../hooks/device/useNowMs';
import { useEvacuation } from '../../hooks/measurement/useEvacuation';
import { canStartDecayTest } from '../../services/vacuum/canStartDecayTest';
import { Button } from '../ui/Button';
import { StatusLine } from '../ui/StatusLine';

export function StartDecayButton(): ReactElement {
  const { t } = useTranslation();
  const { vacuumRecorder } = useServices();
  const { formatQuantity } = useUnitFormatter();
  const { evacuation, sample } = useEvacuation();
  const nowMs = useNowMs(AGE_REFRESH_INTERVAL_MS);
  const canStart = sample !== undefined && canStartDecayTest(sample, evacuation.limitMicrons, nowMs);
  const limit = formatQuantity(evacuation.limitMicrons, 'vacuum');

  return (
    <>
      <StatusLine
        icon="information-outline"
        text={canStart ? t('vacuum.isolateFirst') : t('vacuum.needsReading', { limit })}
      />
      <Button
        label={t('vacuum.startTest')}
        isDisabled={!canStart}
        onPress={() => canStart && vacuumRecorder.startDecayTest(sample)}
      />
    </>
  );
}
