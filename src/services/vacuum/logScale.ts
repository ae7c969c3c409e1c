import { getExtent } from '../../../common/chartScale';
import type { DecayPoint } from '../../../common/measurement/vacuumTest';

/** Two labels closer than this fraction of the axis would overlap. */
const MIN_LABEL_SPACING = 0.12;

/** Zero has no logarithm, so values below 1 micron are drawn at 1. */
export function getLogMicrons(microns: number): number {
  return Math.log10(Math.max(microns, 1));
}

/** The powers of ten that enclose `points` and `referenceMicrons`, without one that would cover its label. */
export function getTickMicrons(points: readonly DecayPoint[], referenceMicrons: number): number[] {
  const { min, max } = getExtent(
    [referenceMicrons, ...points.map(({ microns }) => microns)].map(getLogMicrons),
  );
  const decadeCount = Math.ceil(max) - Math.floor(min);
  return Array.from({ length: decadeCount + 1 }, (_, index) => Math.floor(min) + index)
    .filter(
      (exponent) => Math.abs(exponent - getLogMicrons(referenceMicrons)) > MIN_LABEL_SPACING * decadeCount,
    )
    .map((exponent) => 10 ** exponent);
}
