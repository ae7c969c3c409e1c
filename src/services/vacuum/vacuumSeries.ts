import type { Sample } from '../../../common/measurement/reading';
import { MAX_DECAY_POINT_COUNT, type DecayPoint } from '../../../common/measurement/vacuumTest';
import type { VacuumSeries } from './evacuation';

const CORRECTION_WINDOW_MS = 20_000;

export function startSeries(sample: Sample, startedAt: string): VacuumSeries {
  return { startedAt, points: [{ elapsedSeconds: 0, microns: sample.valueSI }], lastSample: sample };
}

/** Time comes from timestamps, not from a timer, because timers stop while the screen is locked. */
export function getElapsedSeconds({ startedAt }: VacuumSeries, timeMs: number): number {
  return Math.max(0, (timeMs - Date.parse(startedAt)) / 1000);
}

/** A value that is typed right after another one corrects it. */
export function isCorrection({ lastSample }: VacuumSeries, sample: Sample): boolean {
  const intervalMs = Date.parse(sample.capturedAt) - Date.parse(lastSample.capturedAt);
  return sample.source === 'manual' && lastSample.source === 'manual' && intervalMs < CORRECTION_WINDOW_MS;
}

export function appendSample(series: VacuumSeries, sample: Sample): VacuumSeries {
  const earlierPoints =
    series.points.length > 1 && isCorrection(series, sample) ? series.points.slice(0, -1) : series.points;
  const points = [
    ...earlierPoints,
    { elapsedSeconds: getElapsedSeconds(series, Date.parse(sample.capturedAt)), microns: sample.valueSI },
  ];
  return {
    ...series,
    lastSample: sample,
    points: points.length > MAX_DECAY_POINT_COUNT ? removeDensestPoint(points) : points,
  };
}

/** Removes the interior point whose neighbours are closest in time, which keeps the rest evenly spaced. */
function removeDensestPoint(points: DecayPoint[]): DecayPoint[] {
  const gapsSeconds = points.map(
    (_, index) =>
      (points[index + 1]?.elapsedSeconds ?? Infinity) - (points[index - 1]?.elapsedSeconds ?? -Infinity),
  );
  const densestIndex = gapsSeconds.indexOf(Math.min(...gapsSeconds));
  return points.filter((_, index) => index !== densestIndex);
}
