import { dequal } from 'dequal';
import type { ReadingSet } from '../../../common/records/readingSet';
import { LOCAL_USER_ID } from '../../../common/records/recordFields';
import { copySetPhotos } from '../photos/copySetPhotos';
import { findRecord, putRecords, selectRecords } from '../storage/recordTables';
import type { AccountServices } from './accountServices';

export const SELECT_UNSYNCED_RECORD_IDS =
  'SELECT record_id FROM outbox UNION SELECT record_id FROM sync_issues';

/** A set keeps its id, so repeating an interrupted erasure makes no duplicate. Returns the id. */
async function saveLocalSet(
  { database }: AccountServices,
  readingSet: ReadingSet,
  createId: () => string,
): Promise<string> {
  const localSet = {
    ...readingSet,
    companyId: null,
    createdBy: LOCAL_USER_ID,
    siteId: null,
    equipmentId: null,
  };
  // A set that was copied to the company shares its id with the original, and either can have been edited.
  const original = await findRecord(database, 'reading_set', localSet.id);
  const hasDiverged = original && !dequal(original, { ...localSet, updatedAt: original.updatedAt });
  const id = hasDiverged ? createId() : localSet.id;
  await putRecords(database, 'reading_set', [{ ...localSet, id }]);
  return id;
}

/** Copies the user's never-synced sets and their photos to the signed-out History, without site or equipment. */
export async function keepNeverSyncedSets(
  account: AccountServices,
  localAccount: AccountServices,
  createId: () => string,
): Promise<{ keptSetCount: number; keptPhotoCount: number }> {
  const readingSets = await selectRecords(
    account.database,
    'reading_set',
    `WHERE id IN (${SELECT_UNSYNCED_RECORD_IDS})
       AND deleted = 0 AND record ->> 'version' = 0 AND record ->> 'createdBy' = ?`,
    [account.userId],
  );
  let keptPhotoCount = 0;
  for (const readingSet of readingSets) {
    const setId = await saveLocalSet(localAccount, readingSet, createId);
    keptPhotoCount += await copySetPhotos(
      { account, setId: readingSet.id },
      { account: localAccount, setId },
    );
  }
  localAccount.invalidateEntities(['reading_set']);
  return { keptSetCount: readingSets.length, keptPhotoCount };
}
