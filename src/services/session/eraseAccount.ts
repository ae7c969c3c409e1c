import type { CurrentMember } from '../../../common/api/auth';
import type { DeviceAdapters } from '../device/deviceAdapters';
import { countPendingUploads } from '../sync/uploadQueue';
import { createAccountServices, getDatabaseFileName, type AccountServices } from './accountServices';
import type { Installation } from './installation';
import { keepNeverSyncedSets, SELECT_UNSYNCED_RECORD_IDS } from './keepNeverSyncedSets';
import { createUploadQueues } from './uploadQueues';

interface EraseOptions {
  member: CurrentMember;
  localAccount: AccountServices;
  installation: Installation;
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
    const { keptSetCount, keptPhotoCount } = await keepNeverSyncedSets(
      account,
      localAccount,
      adapters.createId,
    );
    const unsyncedRecords = await account.database.getAll(SELECT_UNSYNCED_RECORD_IDS);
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
