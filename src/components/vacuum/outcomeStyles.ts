import type { VacuumTest } from '../../../common/measurement/vacuumTest';
import type { IconName } from '../ui/Icon';

export const OUTCOME_STYLES: Record<
  VacuumTest['outcome'],
  { tone: 'success' | 'warning' | 'danger'; icon: IconName }
> = {
  pass: { tone: 'success', icon: 'check-circle' },
  likely_moisture: { tone: 'warning', icon: 'water' },
  likely_leak: { tone: 'danger', icon: 'trending-up' },
};
