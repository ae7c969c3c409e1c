import { Mutex } from 'async-mutex';
import { photoSchema, type Photo } from '../../../common/records/photo';
import type { Bytes, FileDirectory } from '../device/documentFiles';
import type { Database } from '../storage/database';
import { putRecords } from '../storage/recordTables';
import { getPhotoFileName, listPhotoFileNames, removeUnreferencedFiles } from './photoFiles';
import { clearFailures, putOperation } from './photoOperations';

export type PhotoParent = { siteId: string } | { setId: string };

/** `id` and `takenAt` default to a new id and the current time. */
export type NewPhoto = PhotoParent & Partial<Pick<Photo, 'id' | 'takenAt'>>;

/** Writes one account's photos. Every method works offline. */
export interface PhotoStore {
  files: FileDirectory;
  create: (newPhoto: NewPhoto, jpeg: Bytes) => Promise<Photo>;
  remove: (photoId: string) => Promise<void>;
  retryFailedUploads: () => Promise<void>;
  removeUnreferencedFiles: () => Promise<void>;
}

interface PhotoStoreDependencies {
  database: Database;
  files: FileDirectory;
  userId: string;
  /** null for the signed-out account, which queues nothing. */
  companyId: string | null;
  createId: () => string;
  onCommit: () => void;
}

export function createPhotoStore(dependencies: PhotoStoreDependencies): PhotoStore {
  const { database, files, userId, companyId, createId, onCommit } = dependencies;
  /** A new file is unreferenced until its row is committed, so the cleanup must not run in between. */
  const fileMutex = new Mutex();

  function createRecord({ id = createId(), takenAt, ...parent }: NewPhoto): Photo {
    const now = new Date().toISOString();
    return photoSchema.parse({
      id,
      companyId,
      createdAt: now,
      createdBy: userId,
      updatedAt: now,
      version: 0,
      deleted: false,
      siteId: null,
      setId: null,
      mediaKey: null,
      takenAt: takenAt ?? now,
      ...parent,
    });
  }

  /** Writes the file first, so that no row points to a missing file. */
  async function savePhoto(photo: Photo, jpeg: Bytes): Promise<Photo> {
    await files.write(getPhotoFileName(photo.id, 'full'), jpeg);
    await database.runTransaction(async (transaction) => {
      await putRecords(transaction, 'photo', [photo]);
      if (companyId !== null) {
        await putOperation(transaction, { photoId: photo.id, op: 'upload' });
      }
    });
    onCommit();
    return photo;
  }

  return {
    files,
    create: (newPhoto, jpeg) => fileMutex.runExclusive(() => savePhoto(createRecord(newPhoto), jpeg)),
    async remove(photoId) {
      if (companyId === null) {
        await database.run('DELETE FROM photos WHERE id = ?', [photoId]);
      } else {
        // Also queued for a pending photo: its upload may have arrived although the response was lost.
        await putOperation(database, { photoId, op: 'delete' });
      }
      onCommit();
      await Promise.all(listPhotoFileNames(photoId).map(files.remove));
    },
    async retryFailedUploads() {
      await clearFailures(database);
      onCommit();
    },
    removeUnreferencedFiles: () => fileMutex.runExclusive(() => removeUnreferencedFiles(database, files)),
  };
}
