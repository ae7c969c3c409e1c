import { DEFAULT_UNITS } from '../../../common/units/units';
import { buildReadingSet } from '../../../tests/support/buildReadingSet';
import { buildReadingSetFromSignals } from '../../../tests/support/buildReadingSetFromSignals';
import { createTrendChart } from './createTrendChart';

it('plots the oldest set first, as a temperature difference in display units', () => {
  const newestFirst = [10, 5].map((superheatK) => buildReadingSetFromSignals({ superheatK }));

  expect(createTrendChart(newestFirst, DEFAULT_UNITS.imperial).superheat).toEqual([
    { x: 0, y: expect.closeTo(9) },
    { x: 1, y: expect.closeTo(18) },
  ]);
});

it('plots no point for a signal that was not measured', () => {
  expect(
    createTrendChart([buildReadingSet({ omittedSlots: ['liquid_line'] })], DEFAULT_UNITS.metric).subcooling,
  ).toEqual([]);
});

it('ends the axis at the next multiple of ten', () => {
  expect(
    createTrendChart([buildReadingSetFromSignals({ superheatK: 12 })], DEFAULT_UNITS.metric).gridValues,
  ).toEqual([0, 10, 20]);
});
