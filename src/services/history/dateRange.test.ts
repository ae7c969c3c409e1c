import { listDays, selectRangeDay } from './dateRange';

it('orders the range when the second tap is on an earlier day', () => {
  const range = selectRangeDay(selectRangeDay(undefined, '2027-01-08'), '2027-01-04');

  expect(range).toEqual({ firstDay: '2027-01-04', lastDay: '2027-01-08' });
});

it('starts a new range on the third tap', () => {
  const range = selectRangeDay({ firstDay: '2027-01-04', lastDay: '2027-01-08' }, '2027-01-06');

  expect(range).toEqual({ firstDay: '2027-01-06', lastDay: '2027-01-06' });
});

it('lists the days of a range across a year boundary', () => {
  expect(listDays({ firstDay: '2026-12-31', lastDay: '2027-01-01' })).toEqual(['2026-12-31', '2027-01-01']);
});
