import type { AccountServices } from '../session/accountServices';
import { listPhotos } from './listPhotos';
import { findPhotoBytes } from './photoFiles';

interface AccountSet {
  account: Pick<AccountServices, 'database' | 'photos'>;
  setId: string;
}

/**
 * Copies a reading set's photos to its copy in another account, and returns their count. If the set kept its
 * id, the photos keep theirs, so repeating an interrupted copy makes no duplicate.
 */
export async function copySetPhotos(source: AccountSet, target: AccountSet): Promise<number> {
  let copiedCount = 0;
  for (const photo of await listPhotos(source.account.database, { setIds: [source.setId] })) {
    const jpeg = await findPhotoBytes(source.account.photos.files, photo.id);
    if (jpeg) {
      const id = target.setId === source.setId ? photo.id : undefined;
      await target.account.photos.create({ id, setId: target.setId, takenAt: photo.takenAt }, jpeg);
      copiedCount += 1;
    }
  }
  return copiedCount;
}
