import type { ReadingSet } from '../../../common/records/readingSet';
import { appendOutboxItem } from '../storage/outbox';
import { findRecord, putRecords } from '../storage/recordTables';
import type { AccountServices } from './accountServices';

/** The copy keeps the time of the measurement. It also keeps the id, so copying twice makes one set. */
export async function copyToCompany(
  { database, companyId, userId, notifySaved }: AccountServices,
  readingSet: ReadingSet,
  createId: () => string,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const previousCopy = await findRecord(transaction, 'reading_set', readingSet.id, {
      includeDeleted: true,
    });
    if (previousCopy && !previousCopy.deleted) {
      return;
    }
    // A deletion is final, so a set whose copy was deleted needs a new id.
    const id = previousCopy ? createId() : readingSet.id;
    const copy = { ...readingSet, id, companyId, createdBy: userId, updatedAt: new Date().toISOString() };
    await putRecords(transaction, 'reading_set', [copy]);
    await appendOutboxItem(transaction, createId(), 'reading_set', copy);
  });
  notifySaved(['reading_set']);
}
