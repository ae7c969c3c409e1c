import { classifyDecay, getDueSeconds } from './classifyDecay';

const CRITERIA = { limitMicrons: 1000, durationSeconds: 600 };

/** `micronsByMinute` maps elapsed minutes to microns. */
function createPoints(micronsByMinute) {
  return Object.entries(micronsByMinute).map(([minute, microns]) => ({
    elapsedSeconds: minute * 60,
    microns,
  }));
}

const classifyCurve = (micronsByMinute) => classifyDecay(createPoints(micronsByMinute), CRITERIA);

it('has no outcome before the duration has elapsed', () => {
  expect(classifyCurve({ 0: 400, 9: 450 })).toBeNull();
});

it('passes below the limit after the duration', () => {
  expect(classifyCurve({ 0: 400, 10: 999 })).toBe('pass');
});

it('does not pass at exactly the limit', () => {
  expect(classifyCurve({ 0: 400, 5: 700, 10: 1000 })).not.toBe('pass');
});

it('reports moisture for a plateau above the limit', () => {
  expect(classifyCurve({ 0: 400, 5: 1700, 10: 1800 })).toBe('likely_moisture');
});

it('reports a leak for a steady rise', () => {
  expect(classifyCurve({ 0: 400, 5: 1100, 10: 1800 })).toBe('likely_leak');
});

it('does not guess the cause from the start and end values alone', () => {
  expect(classifyCurve({ 0: 400, 10: 1800 })).toBeNull();
});

it('finds the cause from one more point at the due time', () => {
  const points = createPoints({ 0: 400, 10: 1800 });
  const duePoint = { elapsedSeconds: getDueSeconds(points, CRITERIA.durationSeconds), microns: 1810 };

  expect(classifyDecay([...points, duePoint], CRITERIA)).toBe('likely_moisture');
});
