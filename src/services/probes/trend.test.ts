import { appendTrendPoint, MAX_TREND_POINT_COUNT } from './trend';

it('stays bounded over an hour at 2 Hz', () => {
  const points = Array.from({ length: 7200 }, (_, index) => ({ timeMs: index * 500, value: 1 }));

  expect(points.reduce(appendTrendPoint, [])).toHaveLength(MAX_TREND_POINT_COUNT);
});

it('restarts when the clock is set back', () => {
  const earlierPoint = { timeMs: 1000, value: 2 };

  expect(appendTrendPoint([{ timeMs: 60_000, value: 1 }], earlierPoint)).toEqual([earlierPoint]);
});
