import type { CurrentMember } from '../../../common/api/auth';
import { canDeletePhoto, type Photo } from '../../../common/records/photo';
import { withActiveSeatLock } from '../auth/withActiveSeatLock';
import type { Database } from '../database/database';
import { ApiError } from '../http/ApiError';
import { matchRecord } from '../records/recordLookups';
import { createUpdateFields } from '../sync/companyLock';
import { createPhotoNotFoundError, findPhoto } from './photoQueries';
import { photos } from './tables';

/** Returns the tombstone. The media stays in the store, because a sent report can show it. */
export function deletePhoto(database: Database, caller: CurrentMember, id: string): Promise<Photo> {
  const key = { companyId: caller.companyId, id };
  return withActiveSeatLock(database, caller, async (lock, member) => {
    const photo = await findPhoto(lock.transaction, key);
    if (!photo) {
      throw createPhotoNotFoundError(id);
    }
    if (photo.deleted) {
      return photo;
    }
    if (!canDeletePhoto(member, photo)) {
      throw new ApiError('forbidden', 'Only its author, the office or an admin can delete a photo');
    }
    const changes = { ...createUpdateFields(lock), deleted: true, deletedBy: member.userId };
    await lock.transaction.update(photos).set(changes).where(matchRecord(photos, key));
    return { ...photo, ...changes };
  });
}
