import { createManualSample, getCurrentReadings, type Reading } from '../../../common/measurement/reading';
import type { Slot } from '../../../common/measurement/slots';
import type { ReadingSet } from '../../../common/records/readingSet';
import type { RecordContent } from '../../../common/records/recordFields';
import { evaluateReadingSet } from '../grading/evaluateReadingSet';
import type { RecordStore } from '../storage/recordStore';

type ReadingSetChanges = Partial<RecordContent<ReadingSet>>;

/** Applies a change that the evaluation depends on, and evaluates the set again. */
export function updateAndEvaluate(
  records: RecordStore,
  readingSetId: string,
  getChanges: (readingSet: ReadingSet) => ReadingSetChanges,
): Promise<ReadingSet> {
  return records.update('reading_set', readingSetId, (readingSet) => {
    const changes = getChanges(readingSet);
    return { ...changes, evaluation: evaluateReadingSet({ ...readingSet, ...changes }) };
  });
}

/** Readings are insert-only: an edit appends a manual revision and keeps the earlier value. */
export function reviseReading(
  records: RecordStore,
  readingSetId: string,
  { id, slot, valueSI }: Pick<Reading, 'id' | 'slot' | 'valueSI'>,
): Promise<ReadingSet> {
  return updateAndEvaluate(records, readingSetId, ({ readings }) => {
    const sample = createManualSample(valueSI, new Date().toISOString());
    return { readings: [...readings, { ...sample, id, slot, revision: getNextRevision(readings, slot) }] };
  });
}

function getNextRevision(readings: Reading[], slot: Slot): number {
  const currentReading = getCurrentReadings(readings)[slot];
  return currentReading ? currentReading.revision + 1 : 0;
}
