import type { DecayPoint, VacuumTest } from '../../../common/measurement/vacuumTest';

/** The shortest part of a test over which a rate of rise is measured. */
const MIN_SEGMENT_FRACTION = 0.2;

/** A rise has levelled off when its later rate is below this fraction of its earlier rate. */
const PLATEAU_RATE_RATIO = 1 / 3;

type DecayCriteria = Pick<VacuumTest, 'limitMicrons' | 'durationSeconds'>;

/**
 * Water evaporates until it reaches its vapour pressure, so its rise levels off. A leak rises steadily.
 * Returns null until there is a point after the duration and, above the limit, one that divides the rise.
 */
export function classifyDecay(
  points: readonly DecayPoint[],
  { limitMicrons, durationSeconds }: DecayCriteria,
): VacuumTest['outcome'] | null {
  const [start] = points;
  const end = points.at(-1);
  if (!start || !end || end.elapsedSeconds < durationSeconds) {
    return null;
  }
  if (end.microns < limitMicrons) {
    return 'pass';
  }
  const middle = findMiddlePoint(points, end.elapsedSeconds);
  if (!middle) {
    return null;
  }
  return getRate(middle, end) < PLATEAU_RATE_RATIO * getRate(start, middle)
    ? 'likely_moisture'
    : 'likely_leak';
}

/** The elapsed time from which one more point gives an outcome. */
export function getDueSeconds(points: readonly DecayPoint[], durationSeconds: number): number {
  const failedPoint = points.find(({ elapsedSeconds }) => elapsedSeconds >= durationSeconds);
  return failedPoint ? failedPoint.elapsedSeconds / (1 - MIN_SEGMENT_FRACTION) : durationSeconds;
}

function findMiddlePoint(points: readonly DecayPoint[], totalSeconds: number): DecayPoint | undefined {
  const getDistance = (point: DecayPoint): number => Math.abs(point.elapsedSeconds - totalSeconds / 2);
  return points
    .filter((point) => getDistance(point) <= (0.5 - MIN_SEGMENT_FRACTION) * totalSeconds)
    .sort((a, b) => getDistance(a) - getDistance(b))[0];
}

function getRate(from: DecayPoint, to: DecayPoint): number {
  return (to.microns - from.microns) / (to.elapsedSeconds - from.elapsedSeconds);
}
