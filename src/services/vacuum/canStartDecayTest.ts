import type { Sample } from '../../../common/measurement/reading';
import { isSampleOld } from '../measurement/measurementDraft';

/** A decay test starts from a current reading below its limit. */
export function canStartDecayTest(sample: Sample, limitMicrons: number, nowMs: number): boolean {
  return !sample.isStale && !isSampleOld(sample, nowMs) && sample.valueSI < limitMicrons;
}
