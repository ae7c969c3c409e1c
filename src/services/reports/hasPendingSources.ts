import type { ReportRequest } from '../../../common/api/reports';
import { listPhotos } from '../photos/listPhotos';
import type { SqlExecutor } from '../storage/database';
import { findPendingRecordKeys } from '../storage/outbox';

/** Whether the report's site, one of its sets or one of its photos still waits to be sent. */
export async function hasPendingSources(
  executor: SqlExecutor,
  { siteId, composition }: ReportRequest,
): Promise<boolean> {
  const pendingKeys = await findPendingRecordKeys(executor, composition.readingSetIds.concat(siteId ?? []));
  const photos = await listPhotos(executor, { ids: composition.photoIds });
  return pendingKeys.size > 0 || photos.some(({ uploadState }) => uploadState === 'pending');
}
