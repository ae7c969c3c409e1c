import type { SqlExecutor } from '../storage/database';

/** Why an upload stopped. It is not repeated until the user asks. */
export type UploadFailure = 'quota_exceeded' | 'too_large' | 'not_an_image' | 'file_missing' | 'refused';

/** What the server still has to do for a photo. A photo has at most one operation. */
export interface PhotoOperation {
  photoId: string;
  op: 'upload' | 'delete';
}

/** A condition on the photos table: the photo's site or reading set is on the phone and is not deleted. */
export const HAS_PARENT = `(
  EXISTS (SELECT 1 FROM sites WHERE sites.id = photos.site_id AND sites.deleted = 0) OR
  EXISTS (SELECT 1 FROM reading_sets WHERE reading_sets.id = photos.set_id AND reading_sets.deleted = 0))`;

export async function putOperation(transaction: SqlExecutor, { photoId, op }: PhotoOperation): Promise<void> {
  await transaction.run('INSERT OR REPLACE INTO photo_operations (photo_id, op) VALUES (?, ?)', [
    photoId,
    op,
  ]);
}

/** Returns the oldest operation that can be sent. An upload waits for the first sync of its site or set. */
export async function findNextOperation(executor: SqlExecutor): Promise<PhotoOperation | undefined> {
  const [operation] = await executor.getAll<PhotoOperation>(
    `SELECT photo_id AS photoId, op
     FROM photo_operations
     JOIN photos ON photos.id = photo_id
     LEFT JOIN sites ON sites.id = photos.site_id
     LEFT JOIN reading_sets ON reading_sets.id = photos.set_id
     WHERE failure IS NULL
       AND (op = 'delete' OR coalesce(sites.record, reading_sets.record) ->> 'version' IS NOT 0)
     ORDER BY sequence LIMIT 1`,
  );
  return operation;
}

/** Matches `op` too, so that a deletion that was queued during the upload stays. */
export async function removeOperation(executor: SqlExecutor, { photoId, op }: PhotoOperation): Promise<void> {
  await executor.run('DELETE FROM photo_operations WHERE photo_id = ? AND op = ?', [photoId, op]);
}

export async function markUploadFailed(
  executor: SqlExecutor,
  photoId: string,
  failure: UploadFailure,
): Promise<void> {
  await executor.run(`UPDATE photo_operations SET failure = ? WHERE photo_id = ? AND op = 'upload'`, [
    failure,
    photoId,
  ]);
}

export async function clearFailures(executor: SqlExecutor): Promise<void> {
  await executor.run('UPDATE photo_operations SET failure = NULL');
}

/** A failed upload whose site or set is gone has no screen, so it would count as pending forever. */
export async function removeOrphanedFailures(executor: SqlExecutor): Promise<void> {
  await executor.run(
    `DELETE FROM photo_operations
     WHERE failure IS NOT NULL AND NOT EXISTS (SELECT 1 FROM photos WHERE id = photo_id AND ${HAS_PARENT})`,
  );
}

/** Includes failed uploads, because those photos exist only on this phone. */
export async function countOperations(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.getAll<{ operationCount: number }>(
    'SELECT count(*) AS operationCount FROM photo_operations',
  );
  return row?.operationCount ?? 0;
}

/** Queues every deletion and the uploads of `userId` again, after the server was restored from a backup. */
export async function requeuePhotos(transaction: SqlExecutor, userId: string): Promise<void> {
  await transaction.run(
    `INSERT OR IGNORE INTO photo_operations (photo_id, op)
     SELECT id, iif(deleted, 'delete', 'upload') FROM photos
     WHERE record ->> 'version' > 0 AND (deleted OR record ->> 'createdBy' = ?)`,
    [userId],
  );
}
