import { getDueSeconds } from './classifyDecay';
import type { VacuumSeries } from './evacuation';
import { getElapsedSeconds } from './vacuumSeries';

/** An isolated system never falls this far below its start value. */
const MIN_ISOLATED_PRESSURE_RATIO = 0.9;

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

/** A test with the pump still connected would pass whatever the state of the system. */
export function isPumpConnected({ points: [start], lastSample }: VacuumSeries): boolean {
  return start !== undefined && lastSample.valueSI < MIN_ISOLATED_PRESSURE_RATIO * start.microns;
}
