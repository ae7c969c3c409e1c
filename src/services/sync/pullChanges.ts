import { z } from 'zod';
import { SYNC_SCHEMA_VERSION } from '../../../common/sync/limits';
import { changeSchema, pullResponseSchema } from '../../../common/sync/pull';
import { getRecordKey } from '../../../common/sync/references';
import { TRANSFER_TIMEOUT_MS } from '../api/apiClient';
import { findPendingRecordKeys } from '../storage/outbox';
import { readCheckpoint, resetCursor, updateCheckpoint } from './checkpoint';
import { listEntities, putEntityRecords, refreshEvaluation } from './serverRecords';
import type { SyncContext } from './syncContext';

/** Each change is validated separately, so that a record from a newer app does not block the others. */
const pageSchema = pullResponseSchema.extend({ changes: z.array(z.unknown()) });
type Page = z.infer<typeof pageSchema>;

function fetchPage({ api }: SyncContext, cursor: string | null): Promise<Page> {
  const query = cursor === null ? undefined : { since: cursor };
  return api.requestJson('GET /sync/pull', pageSchema, { query, timeoutMs: TRANSFER_TIMEOUT_MS });
}

/** Commits the records and the cursor together. */
async function applyPage({ database, onCommit }: SyncContext, page: Page): Promise<void> {
  const changes = page.changes.flatMap((change) => changeSchema.safeParse(change).data ?? []);
  const recordIds = changes.map(({ record }) => record.id);

  await database.runTransaction(async (transaction) => {
    // The push of a pending record returns the server's record, so skipping it here loses nothing.
    const pendingKeys = await findPendingRecordKeys(transaction, recordIds);
    const entityRecords = changes
      .filter(({ entity, record }) => !pendingKeys.has(getRecordKey({ entity, id: record.id })))
      .map(({ entity, record }) => ({ entity, record: refreshEvaluation(record) }));
    await putEntityRecords(transaction, entityRecords);
    await updateCheckpoint(transaction, {
      cursor: page.cursor,
      ...(changes.length < page.changes.length && { hasUnreadableRecords: true }),
      ...(!page.hasMore && { lastSyncedAt: new Date().toISOString() }),
    });
  });
  onCommit(listEntities(changes));
}

async function pullPages(context: SyncContext, cursor: string | null): Promise<void> {
  let page = await fetchPage(context, cursor);
  while (page.hasMore) {
    [page] = await Promise.all([fetchPage(context, page.cursor), applyPage(context, page)]);
  }
  await applyPage(context, page);
}

/** Stores every change after the cursor. The next page downloads while the current one is written. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { cursor, schemaVersion } = await readCheckpoint(context.database);
  await pullPages(context, cursor);

  // An older app dropped the fields that it did not know. Its cursor is used first, for the epoch check.
  if (schemaVersion !== SYNC_SCHEMA_VERSION) {
    await context.database.runTransaction(resetCursor);
    await pullPages(context, null);
  }
}
