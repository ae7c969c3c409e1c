import type { Photo } from '../../../common/records/photo';
import type { SqlExecutor } from '../storage/database';
import type { SqlCondition } from '../storage/sqlConditions';
import type { PhotoOperation, UploadFailure } from './photoOperations';

/** `local` is a photo of the signed-out account, which stays on the phone. */
export type UploadState = 'local' | 'pending' | 'uploaded' | 'failed';

export interface ListedPhoto extends Photo {
  uploadState: UploadState;
  uploadFailure: UploadFailure | null;
}

/** `siteId` selects the photos of the site and of its reading sets. */
export type PhotoFilter = { siteId: string } | { setIds: string[] } | { ids: string[] } | { hasFailed: true };

interface PhotoRow {
  record: string;
  op: PhotoOperation['op'] | null;
  failure: UploadFailure | null;
}

function createCondition(filter: PhotoFilter): SqlCondition {
  if ('siteId' in filter) {
    return {
      sql: 'site_id = ?1 OR set_id IN (SELECT id FROM reading_sets WHERE site_id = ?1 AND deleted = 0)',
      parameters: [filter.siteId],
    };
  }
  if ('setIds' in filter) {
    return { sql: 'set_id IN (SELECT value FROM json_each(?))', parameters: [JSON.stringify(filter.setIds)] };
  }
  if ('ids' in filter) {
    return { sql: 'id IN (SELECT value FROM json_each(?))', parameters: [JSON.stringify(filter.ids)] };
  }
  return { sql: 'failure IS NOT NULL', parameters: [] };
}

function getUploadState(photo: Photo, { op, failure }: PhotoRow): UploadState {
  if (op === 'upload') {
    return failure ? 'failed' : 'pending';
  }
  return photo.mediaKey === null ? 'local' : 'uploaded';
}

/** Returns the newest first. A photo is omitted as soon as its deletion is queued. */
export async function listPhotos(executor: SqlExecutor, filter: PhotoFilter): Promise<ListedPhoto[]> {
  const { sql, parameters } = createCondition(filter);
  const rows = await executor.getAll<PhotoRow>(
    `SELECT record, op, failure FROM photos LEFT JOIN photo_operations ON photo_id = id
     WHERE deleted = 0 AND op IS NOT 'delete' AND (${sql})
     ORDER BY record ->> 'takenAt' DESC, id`,
    parameters,
  );
  return rows.map((row) => {
    const photo = JSON.parse(row.record) as Photo;
    return { ...photo, uploadState: getUploadState(photo, row), uploadFailure: row.failure };
  });
}
