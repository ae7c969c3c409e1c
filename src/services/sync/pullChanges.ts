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
const responseSchema = pullResponseSchema.extend({ changes: z.array(z.unknown()) });

/** Compiled at its first use, which is after the launch. */
const compiledChangeSchema = z.lazy(() => z.compile(changeSchema));

type Page = z.infer<typeof responseSchema>;

function fetchPage({ api }: SyncContext, cursor: string | null, pageSize: number): Promise<Page> {
  const query = { limit: String(pageSize), ...(cursor !== null && { since: cursor }) };
  return api.requestJson('GET /sync/pull', responseSchema, { query, timeoutMs: TRANSFER_TIMEOUT_MS });
}

/** Commits the records and the cursor together. */
async function storePage({ database, onCommit }: SyncContext, page: Page): Promise<void> {
  const changedEntities = await database.runTransaction(async (transaction) => {
    // Validating after BEGIN lets the request for the next page leave first.
    const changes = page.changes.flatMap((change) => compiledChangeSchema.safeParse(change).data ?? []);
    const recordIds = changes.map(({ record }) => record.id);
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
    return listEntities(changes);
  });
  onCommit(changedEntities);
}

/** The next page downloads while the current one is validated and written. */
async function pullPages(context: SyncContext, cursor: string | null, pageSize: number): Promise<void> {
  let page = await fetchPage(context, cursor, pageSize);
  while (page.hasMore) {
    [page] = await Promise.all([fetchPage(context, page.cursor, pageSize), storePage(context, page)]);
  }
  await storePage(context, page);
}

/** Stores every change after the cursor. */
export async function pullChanges(context: SyncContext, pageSize: number): Promise<void> {
  const { cursor, schemaVersion } = await readCheckpoint(context.database);
  await pullPages(context, cursor, pageSize);

  // An older app dropped the fields that it did not know. Its cursor is used first, for the epoch check.
  if (schemaVersion !== SYNC_SCHEMA_VERSION) {
    await context.database.runTransaction(resetCursor);
    await pullPages(context, null, pageSize);
  }
}
