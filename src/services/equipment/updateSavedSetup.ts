import type { ReadingSet } from '../../../common/records/readingSet';
import { evaluateReadingSet } from '../grading/evaluateReadingSet';
import type { MeasurementSetup } from '../measurement/measurementDraft';
import type { RecordStore } from '../storage/recordStore';
import { findRecord } from '../storage/recordTables';
import { findUnitBaseline } from './healthySets';

/**
 * Changes a saved set's site, equipment or setup, and evaluates it with the baseline that then applies.
 * A healthy mark describes one unit, so it does not move to another.
 */
export function updateSavedSetup(
  records: RecordStore,
  readingSetId: string,
  changes: Partial<MeasurementSetup>,
): Promise<ReadingSet> {
  return records.runTransaction(async (writer, transaction) => {
    const storedSet = await findRecord(transaction, 'reading_set', readingSetId);
    if (!storedSet) {
      throw new Error(`readingSetId must identify a stored reading set, received ${readingSetId}`);
    }
    const changedSet = { ...storedSet, ...changes };
    const unitBaseline = await findUnitBaseline(transaction, changedSet);
    return writer.update('reading_set', readingSetId, () => ({
      ...changes,
      isHealthy: storedSet.isHealthy && changedSet.equipmentId === storedSet.equipmentId,
      unitBaseline,
      evaluation: evaluateReadingSet({ ...changedSet, unitBaseline }),
    }));
  });
}
