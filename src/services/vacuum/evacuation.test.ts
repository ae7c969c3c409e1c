import { createManualSample } from '../../../common/measurement/reading';
import { MAX_DECAY_POINT_COUNT } from '../../../common/measurement/vacuumTest';
import { getCompletedTest, INITIAL_EVACUATION, recordSample } from './evacuation';
import { startSeries } from './vacuumSeries';

const createTypedSample = (seconds, microns) =>
  createManualSample(microns, new Date(seconds * 1000).toISOString());
const createProbeSample = (seconds, microns) => ({ ...createTypedSample(seconds, microns), source: 'probe' });

function runDecayTest([startSample, ...samples]) {
  return samples.reduce(recordSample, {
    ...INITIAL_EVACUATION,
    decay: startSeries(startSample, startSample.capturedAt),
  });
}

it.each([
  ['pass', (minutes) => 420 - 120 * Math.exp(-minutes / 2)],
  ['likely_moisture', (minutes) => 1800 - 1500 * Math.exp(-minutes / 3)],
  ['likely_leak', (minutes) => 300 + 90 * minutes],
])('gives %s for its curve sampled once a second', (outcome, getMicrons) => {
  const samples = Array.from({ length: 601 }, (_, seconds) =>
    createProbeSample(seconds, getMicrons(seconds / 60)),
  );

  expect(getCompletedTest(runDecayTest(samples)).outcome).toBe(outcome);
});

it('keeps a passed test when the vacuum is broken afterwards', () => {
  const evacuation = runDecayTest([
    createProbeSample(0, 400),
    createProbeSample(600, 450),
    createProbeSample(601, 20_000),
  ]);

  expect(getCompletedTest(evacuation).outcome).toBe('pass');
});

it('replaces a mistyped end value that is corrected at once', () => {
  const evacuation = runDecayTest([
    createTypedSample(0, 400),
    createTypedSample(300, 430),
    createTypedSample(600, 4500),
    createTypedSample(605, 450),
  ]);

  expect(getCompletedTest(evacuation).points.map(({ microns }) => microns)).toEqual([400, 430, 450]);
});

it('keeps a bounded trend that spans the whole evacuation', () => {
  const samples = Array.from({ length: 3601 }, (_, seconds) => createProbeSample(seconds, 500));

  const { points } = samples.reduce(recordSample, INITIAL_EVACUATION).trend;

  expect(points).toHaveLength(MAX_DECAY_POINT_COUNT);
  expect([points.at(0).elapsedSeconds, points.at(-1).elapsedSeconds]).toEqual([0, 3600]);
});
