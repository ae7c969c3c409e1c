import type { Range } from './range';

export interface RangeBarValue {
  value: number;
  normalRange: Range;
}

/** The scale on which `bars` are drawn. It includes zero, and leaves room above each range and value. */
export function getRangeBarScale(bars: RangeBarValue[]): Range {
  return {
    min: Math.min(0, ...bars.flatMap(({ value, normalRange }) => [value, normalRange.min])),
    max: Math.max(...bars.flatMap(({ value, normalRange }) => [value * 1.05, normalRange.max * 1.45])),
  };
}
