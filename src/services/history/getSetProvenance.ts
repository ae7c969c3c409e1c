import { getCurrentReadings, type Reading } from '../../../common/measurement/reading';

export type SetProvenance = 'manual' | 'validated' | 'probe' | 'mixed';

/** Summarizes the sources of the current readings. */
export function getSetProvenance(readings: Reading[]): SetProvenance {
  const currentReadings = Object.values(getCurrentReadings(readings));
  if (currentReadings.every((reading) => reading.source === 'manual')) {
    return 'manual';
  }
  if (currentReadings.some((reading) => reading.source === 'manual')) {
    return 'mixed';
  }
  return currentReadings.every((reading) => reading.validated) ? 'validated' : 'probe';
}
