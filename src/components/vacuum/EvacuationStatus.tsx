import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEvacuation } from '../../hooks/measurement/useEvacuation';
import { getCompletedTest } from '../../services/vacuum/evacuation';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { DecayProgress } from './DecayProgress';
import { VacuumChart } from './VacuumChart';
import { VacuumTestCard } from './VacuumTestCard';

/** The completed decay test, else the running one, else the trend of the pump-down. */
export function EvacuationStatus(): ReactElement | null {
  const { t } = useTranslation();
  const { evacuation } = useEvacuation();
  const completedTest = getCompletedTest(evacuation);

  if (completedTest) {
    return <VacuumTestCard vacuumTest={completedTest} />;
  }
  if (evacuation.decay) {
    return <DecayProgress evacuation={evacuation} decay={evacuation.decay} />;
  }
  return (
    evacuation.trend && (
      <Section title={t('vacuum.trend')}>
        <Card>
          <VacuumChart
            points={evacuation.trend.points}
            referenceMicrons={evacuation.targetMicrons}
            referenceColor="success"
          />
        </Card>
      </Section>
    )
  );
}
