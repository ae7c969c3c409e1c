import { getSparklinePoints } from './sparkline';

const createTrend = (...values) => values.map((value, index) => ({ timeMs: index * 2000, value }));

it('draws a large rise from the bottom left to the top right', () => {
  expect(getSparklinePoints(createTrend(700, 900), 'suction_pressure')).toBe('1.0,19.0 47.0,1.0');
});

it('draws sensor noise as a flat line', () => {
  expect(getSparklinePoints(createTrend(700, 701), 'suction_pressure')).toBe('1.0,10.3 47.0,9.7');
});

it('draws nothing for a single point', () => {
  expect(getSparklinePoints(createTrend(700), 'suction_pressure')).toBeUndefined();
});
