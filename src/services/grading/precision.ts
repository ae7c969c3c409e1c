import type { Range } from '../../../common/range';

/** Signals are stored to 0.001 K, far below any instrument's resolution, which keeps their JSON short. */
const STEPS_PER_KELVIN = 1000;

/** Absorbs rounding and the floating-point error of °F conversion, so that a value at a limit is inside it. */
const TOLERANCE_K = 1 / STEPS_PER_KELVIN;

export type Level = 'low' | 'normal' | 'high';

export function roundSignal(value: number): number {
  // Adding 0 turns −0, which JSON cannot hold, into 0.
  return Math.round(value * STEPS_PER_KELVIN) / STEPS_PER_KELVIN + 0;
}

/** False for a missing value. */
export function isBelowLimit(value: number | null | undefined, limit: number): boolean {
  return typeof value === 'number' && value < limit - TOLERANCE_K;
}

/** False for a missing value. */
export function isAboveLimit(value: number | null | undefined, limit: number): boolean {
  return typeof value === 'number' && value > limit + TOLERANCE_K;
}

/** False for a missing value. */
export function isOutsideLimits(value: number | null | undefined, limits: Range): boolean {
  return isBelowLimit(value, limits.min) || isAboveLimit(value, limits.max);
}

export function classifyLevel(value: number, band: Range): Level {
  if (isBelowLimit(value, band.min)) {
    return 'low';
  }
  return isAboveLimit(value, band.max) ? 'high' : 'normal';
}

export function createTargetBand(targetK: number, toleranceK: number): Range {
  return { min: roundSignal(targetK - toleranceK), max: roundSignal(targetK + toleranceK) };
}
