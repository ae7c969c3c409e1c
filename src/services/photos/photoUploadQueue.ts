import type { Photo } from '../../../common/records/photo';
import type { ApiClient } from '../api/apiClient';
import type { DeviceAdapters } from '../device/deviceAdapters';
import type { AccountServices } from '../session/accountServices';
import type { SqlExecutor } from '../storage/database';
import { findRecord, putRecords } from '../storage/recordTables';
import type { UploadQueue } from '../sync/uploadQueue';
import { findPhotoBytes } from './photoFiles';
import {
  countOperations,
  findNextOperation,
  markUploadFailed,
  removeOperation,
  removeOrphanedFailures,
  type PhotoOperation,
  type UploadFailure,
} from './photoOperations';
import { isPhotoOnServer, requestDeletion, requestUpload } from './photoRequests';

/** Keeps the stored record if a pull has replaced `sentPhoto` during the request, because it can be newer. */
async function storeResult(transaction: SqlExecutor, sentPhoto: Photo, result: Photo): Promise<void> {
  const storedPhoto = await findRecord(transaction, 'photo', sentPhoto.id);
  if (storedPhoto && (storedPhoto.version === sentPhoto.version || result.deleted)) {
    await putRecords(transaction, 'photo', [result]);
  }
}

export function createPhotoUploadQueue(
  { database, photos, invalidateEntities }: AccountServices,
  { calculateSha256 }: Pick<DeviceAdapters, 'calculateSha256'>,
): UploadQueue {
  async function uploadPhoto(api: ApiClient, photo: Photo): Promise<Photo | UploadFailure> {
    const jpeg = await findPhotoBytes(photos.files, photo.id);
    // A queued photo has a mediaKey after a lost response or a server restore. The server usually has it.
    if (photo.mediaKey !== null && (!jpeg || (await isPhotoOnServer(api, photo.id)))) {
      return photo;
    }
    return jpeg ? requestUpload(api, photo, { jpeg, checksum: await calculateSha256(jpeg) }) : 'file_missing';
  }

  async function sendOperation(api: ApiClient, operation: PhotoOperation): Promise<void> {
    const photo = await findRecord(database, 'photo', operation.photoId, { includeDeleted: true });
    if (!photo) {
      throw new Error(`photoId must identify a stored photo, received ${operation.photoId}`);
    }
    const result = await (operation.op === 'upload' ? uploadPhoto(api, photo) : requestDeletion(api, photo));
    await database.runTransaction(async (transaction) => {
      if (typeof result === 'string') {
        await markUploadFailed(transaction, photo.id, result);
      } else {
        await storeResult(transaction, photo, result);
        await removeOperation(transaction, operation);
      }
    });
    invalidateEntities(['photo']);
  }

  return {
    async sendPending(api) {
      let operation = await findNextOperation(database);
      while (operation) {
        await sendOperation(api, operation);
        operation = await findNextOperation(database);
      }
      await removeOrphanedFailures(database);
    },
    countPending: () => countOperations(database),
    eraseFiles: photos.files.removeAll,
  };
}
