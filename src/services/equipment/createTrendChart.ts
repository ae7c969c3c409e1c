import { getExtent } from '../../../common/chartScale';
import type { ReadingSet } from '../../../common/records/readingSet';
import { convertFromSI, type UnitPreferences } from '../../../common/units/units';

const AXIS_STEP = 10;

interface ChartPoint {
  x: number;
  y: number;
}

/** `y` is in display units. `x` counts the sets, so that two sets of one visit do not overlap. */
export interface TrendChart {
  superheat: ChartPoint[];
  subcooling: ChartPoint[];
  gridValues: number[];
}

/** `readingSets` are newest first. */
export function createTrendChart(readingSets: readonly ReadingSet[], units: UnitPreferences): TrendChart {
  const listPoints = (signal: 'superheatK' | 'subcoolingK'): ChartPoint[] =>
    [...readingSets].reverse().flatMap(({ evaluation }, index) => {
      const valueK = evaluation.signals[signal];
      return valueK === null ? [] : { x: index, y: convertFromSI(valueK, 'temperature_difference', units) };
    });
  const superheat = listPoints('superheatK');
  const subcooling = listPoints('subcoolingK');
  const { max } = getExtent([AXIS_STEP, ...[...superheat, ...subcooling].map(({ y }) => y)]);
  const axisMax = Math.ceil(max / AXIS_STEP) * AXIS_STEP;
  return { superheat, subcooling, gridValues: [0, axisMax / 2, axisMax] };
}
