import { getDueSeconds } from './classifyDecay';
import type { VacuumSeries } from './evacuation';
import { getElapsedSeconds } from './vacuumSeries';

export interface DecayProgressState {
  /** `extended`: the limit was exceeded, and the test continues until the cause can be classified. */
  phase: 'running' | 'extended' | 'due';
  remainingSeconds: number;
}

export function getDecayProgress(
  decay: VacuumSeries,
  durationSeconds: number,
  nowMs: number,
): DecayProgressState {
  const dueSeconds = getDueSeconds(decay.points, durationSeconds);
  const remainingSeconds = dueSeconds - getElapsedSeconds(decay, nowMs);
  if (remainingSeconds <= 0) {
    return { phase: 'due', remainingSeconds: 0 };
  }
  return { phase: dueSeconds > durationSeconds ? 'extended' : 'running', remainingSeconds };
}
