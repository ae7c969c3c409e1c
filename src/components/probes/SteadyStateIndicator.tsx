import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMeasurement } from '../../hooks/measurement/useMeasurement';
import { selectSteadyState } from '../../services/measurement/selectors';
import { StatusLine } from '../ui/StatusLine';

/** "Settling" or "Settled for 3 min", in the colours of a ReadoutPanel. Typed values have neither. */
export function SteadyStateIndicator({ coilIndex }: { coilIndex: number }): ReactElement | null {
  const { t } = useTranslation();
  const steadyState = useMeasurement((state) => selectSteadyState(state, coilIndex));

  if (!steadyState) {
    return null;
  }
  return steadyState.isSteadyState ? (
    <StatusLine
      icon="check-circle"
      color="readoutSuccess"
      text={t('probes.steadyState.settled', { count: steadyState.durationMinutes })}
    />
  ) : (
    <StatusLine icon="timer-sand" color="readoutWarning" text={t('probes.steadyState.settling')} />
  );
}
