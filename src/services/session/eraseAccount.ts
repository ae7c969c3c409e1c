import type { CurrentMember } from '../../../common/api/auth';
import type { ReadingSet } from '../../../common/records/readingSet';
import { LOCAL_USER_ID } from '../../../common/records/recordFields';
import type { DeviceAdapters } from '../device/deviceAdapters';
import { copySetPhotos } from '../photos/copySetPhotos';
import { putRecords, selectRecords } from '../storage/recordTables';
import { countPendingUploads } from '../sync/uploadQueue';
import { createAccountServices, getDatabaseFileName, type AccountServices } from './accountServices';
import type { Installation } from './installation';
import { createUploadQueues } from './uploadQueues';

const UNSYNCED_RECORD_IDS = 'SELECT record_id FROM outbox UNION SELECT record_id FROM sync_issues';

interface EraseOptions {
  member: CurrentMember;
  localAccount: AccountServices;
  installation: Installation;
}

function removeCompanyFields(readingSet: ReadingSet): ReadingSet {
  return { ...readingSet, companyId: null, createdBy: LOCAL_USER_ID, siteId: null, equipmentId: null };
}

/** Each set keeps its id, so repeating an interrupted erasure makes no duplicate. */
async function keepNeverSyncedSets(
  account: AccountServices,
  localAccount: AccountServices,
): Promise<{ keptSetCount: number; keptPhotoCount: number }> {
  const readingSets = await selectRecords(
    account.database,
    'reading_set',
    `WHERE id IN (${UNSYNCED_RECORD_IDS}) AND deleted = 0 AND record ->> 'version' = 0 AND record ->> 'createdBy' = ?`,
    [account.userId],
  );
  await localAccount.database.runTransaction(async (transaction) => {
    for (const readingSet of readingSets) {
      await putRecords(transaction, 'reading_set', [removeCompanyFields(readingSet)]);
    }
  });
  localAccount.invalidateEntities(['reading_set']);
  let keptPhotoCount = 0;
  for (const { id: setId } of readingSets) {
    keptPhotoCount += await copySetPhotos({ account, setId }, { account: localAccount, setId });
  }
  return { keptSetCount: readingSets.length, keptPhotoCount };
}

/** Removes the data of `member`, whose account must be closed. It is safe to repeat after an interruption. */
export async function eraseAccount(
  adapters: DeviceAdapters,
  { member, localAccount, installation }: EraseOptions,
): Promise<void> {
  const account = await createAccountServices(adapters, member);
  const { accountId } = account;
  const uploadQueues = createUploadQueues(account, adapters);
  try {
    const { keptSetCount, keptPhotoCount } = await keepNeverSyncedSets(account, localAccount);
    const unsyncedRecords = await account.database.getAll(UNSYNCED_RECORD_IDS);
    const discardedChangeCount =
      unsyncedRecords.length - keptSetCount + (await countPendingUploads(uploadQueues)) - keptPhotoCount;
    // An interrupted erasure may have counted records that are now gone.
    if (installation.getState().erasureNotice?.accountId !== accountId) {
      const { companyName } = member;
      await installation.update({
        erasureNotice: { accountId, companyName, keptSetCount, discardedChangeCount },
      });
    }
    for (const queue of uploadQueues) {
      await queue.eraseFiles?.();
    }
  } finally {
    await account.close();
  }
  await adapters.databaseFiles.remove(getDatabaseFileName(accountId));
  await installation.removeMember(member);
}
