import { createSteadyStateDetector } from './steadyState';

/** Feeds one pair of signals a second and returns the last state. */
function detectState(durationSeconds, getSignals) {
  const detectSteadyState = createSteadyStateDetector();
  const states = Array.from({ length: durationSeconds + 1 }, (_, second) =>
    detectSteadyState({ superheatK: 6, subcoolingK: 5, ...getSignals?.(second) }, second * 1000),
  );
  return states.at(-1);
}

it('is settling for the first two minutes', () => {
  expect(detectState(119)).toEqual({ isSteadyState: false });
});

it('counts the duration from the start of the first steady window', () => {
  expect(detectState(600)).toEqual({ isSteadyState: true, durationMinutes: 10 });
});

it('is settling while the subcooling rises by 0.4 K a minute', () => {
  expect(detectState(600, (second) => ({ subcoolingK: (0.4 * second) / 60 })).isSteadyState).toBe(false);
});

it('is steady while a TXV modulates the superheat by ±0.5 K', () => {
  expect(detectState(600, (second) => ({ superheatK: 6 + 0.5 * Math.sin(second / 10) })).isSteadyState).toBe(
    true,
  );
});

it('returns to settling after a step', () => {
  expect(detectState(302, (second) => ({ subcoolingK: second < 300 ? 5 : 6 })).isSteadyState).toBe(false);
});

it.each([
  [10, true],
  [60, false],
])('after a dropout of %i s, isSteadyState is %s', (gapSeconds, isSteadyState) => {
  const getSignals = (second) => (second > 300 - gapSeconds && second < 300 ? { superheatK: null } : {});

  expect(detectState(310, getSignals).isSteadyState).toBe(isSteadyState);
});

it('follows the superheat alone when there is no subcooling', () => {
  expect(detectState(120, () => ({ subcoolingK: null })).isSteadyState).toBe(true);
});

it('has no state without a live signal', () => {
  expect(detectState(120, () => ({ superheatK: null, subcoolingK: null }))).toBeNull();
});
