import { createHash } from 'node:crypto';
import type { CurrentMember } from '../../../common/api/auth';
import type { PhotoUploadQuery } from '../../../common/api/photos';
import type { Photo } from '../../../common/records/photo';
import { withActiveSeatLock } from '../auth/withActiveSeatLock';
import type { Queryable } from '../database/database';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import type { MediaStore } from '../media/mediaStore';
import { requireRecords } from '../records/recordLookups';
import { readingSets, sites } from '../records/tables';
import { createInsertFields } from '../sync/companyLock';
import { encodePhoto } from './encodePhoto';
import { createMediaKey, getVariantKey } from './photoMedia';
import { addUsedBytes, findPhoto, getUsedByteCount } from './photoQueries';
import { photos } from './tables';

const BYTES_PER_GB = 1e9;

function requireChecksum(upload: Buffer, { checksum }: PhotoUploadQuery): void {
  const digest = createHash('sha256').update(upload).digest('hex');
  if (digest !== checksum) {
    throw new ApiError('checksum_mismatch', `checksum is ${checksum}, but the body's digest is ${digest}`);
  }
}

/** Returns the stored record if this upload is a retry. */
async function findEarlierUpload(
  database: Queryable,
  companyId: string,
  { id, checksum }: PhotoUploadQuery,
): Promise<Photo | undefined> {
  const photo = await findPhoto(database, { companyId, id });
  if (photo && photo.checksum !== checksum) {
    throw new ApiError('id_conflict', `id: the photo ${id} was uploaded with another checksum`);
  }
  return photo;
}

function requireParent(
  database: Queryable,
  companyId: string,
  { siteId, setId }: PhotoUploadQuery,
): Promise<void> {
  return requireRecords(database, companyId, [
    { fieldName: 'siteId', table: sites, ids: siteId ? [siteId] : [] },
    { fieldName: 'setId', table: readingSets, ids: setId ? [setId] : [] },
  ]);
}

/** Checked before anything is stored. Uploads in progress can exceed the quota by their own size. */
async function requireQuota({ database, config }: ServerDependencies, companyId: string): Promise<void> {
  if ((await getUsedByteCount(database, companyId)) >= config.PHOTO_QUOTA_GB * BYTES_PER_GB) {
    throw new ApiError('quota_exceeded', `A company's photos are limited to ${config.PHOTO_QUOTA_GB} GB`);
  }
}

/** Returns the stored byte count. */
async function storeMedia(mediaStore: MediaStore, mediaKey: string, upload: Buffer): Promise<number> {
  const images = await encodePhoto(upload);
  // Phones ask for the thumbnail to learn whether a photo is stored, so it is written last.
  await mediaStore.write(getVariantKey(mediaKey, 'full'), images.full);
  await mediaStore.write(getVariantKey(mediaKey, 'thumbnail'), images.thumbnail);
  return images.full.length + images.thumbnail.length;
}

/** Stores the media before the record, so that a pulled record never points to a missing file. */
export async function uploadPhoto(
  dependencies: ServerDependencies,
  caller: CurrentMember,
  query: PhotoUploadQuery,
  upload: Buffer,
): Promise<Photo> {
  const { database, mediaStore } = dependencies;
  const { companyId, userId } = caller;
  requireChecksum(upload, query);
  const mediaKey = createMediaKey(companyId, query);
  const earlierPhoto = await findEarlierUpload(database, companyId, query);
  if (earlierPhoto) {
    // A restored media store can be older than the database.
    if (!(await mediaStore.read(getVariantKey(mediaKey, 'thumbnail')))) {
      await storeMedia(mediaStore, mediaKey, upload);
    }
    return earlierPhoto;
  }
  await Promise.all([requireParent(database, companyId, query), requireQuota(dependencies, companyId)]);

  const byteCount = await storeMedia(mediaStore, mediaKey, upload);

  return withActiveSeatLock(database, caller, async (lock) => {
    const concurrentPhoto = await findEarlierUpload(lock.transaction, companyId, query);
    if (concurrentPhoto) {
      return concurrentPhoto;
    }
    const { id, siteId = null, setId = null, takenAt, checksum } = query;
    const photo = {
      ...createInsertFields(lock, { id, createdBy: userId }),
      siteId,
      setId,
      mediaKey,
      takenAt,
    };
    await lock.transaction.insert(photos).values({ ...photo, checksum });
    await addUsedBytes(lock.transaction, companyId, byteCount);
    return photo;
  });
}
