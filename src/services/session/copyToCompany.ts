import type { ReadingSet } from '../../../common/records/readingSet';
import { copySetPhotos } from '../photos/copySetPhotos';
import { appendOutboxItem } from '../storage/outbox';
import { findRecord, putRecords } from '../storage/recordTables';
import type { AccountServices } from './accountServices';

/** The copy keeps the photos and the time of the measurement. It also keeps the id, so copying twice makes one set. */
export async function copyToCompany(
  { localAccount, companyAccount }: Record<'localAccount' | 'companyAccount', AccountServices>,
  readingSet: ReadingSet,
  createId: () => string,
): Promise<void> {
  const { database, companyId, userId, notifySaved } = companyAccount;
  const copyId = await database.runTransaction(async (transaction) => {
    const previousCopy = await findRecord(transaction, 'reading_set', readingSet.id, {
      includeDeleted: true,
    });
    if (previousCopy && !previousCopy.deleted) {
      return previousCopy.id;
    }
    // A deletion is final, so a set whose copy was deleted needs a new id.
    const id = previousCopy ? createId() : readingSet.id;
    const copy = { ...readingSet, id, companyId, createdBy: userId, updatedAt: new Date().toISOString() };
    await putRecords(transaction, 'reading_set', [copy]);
    await appendOutboxItem(transaction, createId(), 'reading_set', copy);
    return id;
  });
  notifySaved(['reading_set']);
  await copySetPhotos(
    { account: localAccount, setId: readingSet.id },
    { account: companyAccount, setId: copyId },
  );
}
