import type { VacuumTest } from '../../common/measurement/vacuumTest';

export const PASSED_VACUUM_TEST: VacuumTest = {
  startedAt: '2027-01-05T09:00:00.000Z',
  targetMicrons: 500,
  limitMicrons: 1000,
  durationSeconds: 600,
  points: [
    { elapsedSeconds: 0, microns: 400 },
    { elapsedSeconds: 600, microns: 620 },
  ],
  outcome: 'pass',
};
