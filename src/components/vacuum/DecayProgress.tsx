import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { useNowMs } from '../../hooks/device/useNowMs';
import { formatCountdown } from '../../services/i18n/formatVacuum';
import type { Evacuation, VacuumSeries } from '../../services/vacuum/evacuation';
import { getDecayProgress, isPumpConnected } from '../../services/vacuum/getDecayProgress';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { VacuumChart } from './VacuumChart';

const COUNTDOWN_INTERVAL_MS = 1000;

interface DecayProgressProps {
  evacuation: Evacuation;
  decay: VacuumSeries;
}

export function DecayProgress({
  evacuation: { durationSeconds, limitMicrons },
  decay,
}: DecayProgressProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useUnitFormatter();
  const { phase, remainingSeconds } = getDecayProgress(
    decay,
    durationSeconds,
    useNowMs(COUNTDOWN_INTERVAL_MS),
  );

  return (
    <Card>
      <Text
        role="heading"
        size="title"
        weight="bold"
        color={phase === 'running' ? 'primary' : 'warning'}
        isTabular
      >
        {t(`vacuum.progress.${phase}.title`, { timeLeft: formatCountdown(remainingSeconds) })}
      </Text>
      <Text>{t(`vacuum.progress.${phase}.message`, { limit: formatQuantity(limitMicrons, 'vacuum') })}</Text>
      {isPumpConnected(decay) && <Banner tone="warning" message={t('vacuum.stillFalling')} />}
      <VacuumChart points={decay.points} referenceMicrons={limitMicrons} referenceColor="danger" />
    </Card>
  );
}
