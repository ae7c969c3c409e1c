import { formatFrameAge, isFrameStale } from './frameAge';

it('marks a frame stale at 5 s', () => {
  expect([isFrameStale(4999), isFrameStale(5000)]).toEqual([false, true]);
});

it.each([
  [1500, 'Updated just now'],
  [7900, 'Updated 7 s ago'],
  [185_000, 'Updated 3 min ago'],
])('describes an age of %i ms as "%s"', (ageMs, expectedText) => {
  expect(formatFrameAge(ageMs)).toBe(expectedText);
});
