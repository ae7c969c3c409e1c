import type { Range } from './range';

/** The smallest range that holds all `values`. */
export function getExtent(values: readonly number[]): Range {
  return { min: Math.min(...values), max: Math.max(...values) };
}

/** Maps `domain` linearly onto `start`–`end`. A domain of zero width maps to the midpoint. */
export function createLinearScale(domain: Range, start: number, end: number): (value: number) => number {
  const width = domain.max - domain.min;
  return (value) => start + (end - start) * (width === 0 ? 0.5 : (value - domain.min) / width);
}
