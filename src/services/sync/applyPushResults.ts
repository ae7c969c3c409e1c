import type { SqlExecutor } from '../storage/database';
import { appendOutboxItem, findPendingRecordKeys, removeOutboxItems } from '../storage/outbox';
import { RECORD_TABLES } from '../storage/recordTables';
import { updateCheckpoint } from './checkpoint';
import { createLostEditIssue, createOverwriteIssue } from './createIssues';
import { settleIssues } from './resolveIssues';
import type { AcknowledgedBatch, AcknowledgedItem } from './sendItems';
import { listEntities, putEntityRecords, refreshEvaluation, type EntityRecord } from './serverRecords';
import type { SyncContext } from './syncContext';
import { getItemRecordKey, insertIssues } from './syncIssues';

/** Sets the server's fields on the records that it stored as sent, without loading those records. */
async function stampRecords(transaction: SqlExecutor, items: AcknowledgedItem[]): Promise<void> {
  for (const entity of listEntities(items)) {
    const tableName = RECORD_TABLES[entity].name;
    const stamps = items.flatMap((item) =>
      item.entity === entity && 'serverFields' in item.result
        ? [[item.recordId, item.result.serverFields] as const]
        : [],
    );
    await transaction.run(
      `UPDATE ${tableName} SET record = json_patch(record, stamp.value)
       FROM json_each(?) AS stamp WHERE ${tableName}.id = stamp.key`,
      [JSON.stringify(Object.fromEntries(stamps))],
    );
  }
}

/** The server merges readings but does not grade, so the phone that caused a merge sends the new evaluation. */
async function storeReturnedRecords(
  transaction: SqlExecutor,
  items: AcknowledgedItem[],
  createId: () => string,
): Promise<void> {
  const entityRecords: EntityRecord[] = [];
  for (const { entity, result } of items) {
    if ('record' in result && result.record) {
      const record = refreshEvaluation(result.record);
      entityRecords.push({ entity, record });
      if (record !== result.record && result.outcome !== 'rejected') {
        await appendOutboxItem(transaction, createId(), entity, record, 'server');
      }
    }
  }
  await putEntityRecords(transaction, entityRecords);
}

/** Removes the items from the Outbox and stores their results, in one transaction. */
export async function applyPushResults(
  { database, createId, onCommit }: SyncContext,
  { items, cursor }: AcknowledgedBatch,
): Promise<void> {
  // A payload is the whole record, so the last item of a record supersedes its earlier items.
  const lastItems = [...new Map(items.map((item) => [getItemRecordKey(item), item])).values()];
  const recordIds = lastItems.map(({ recordId }) => recordId);

  await database.runTransaction(async (transaction) => {
    await removeOutboxItems(transaction, items);
    const pendingKeys = await findPendingRecordKeys(transaction, recordIds);
    const finalItems = lastItems.filter((item) => !pendingKeys.has(getItemRecordKey(item)));

    await stampRecords(transaction, lastItems);
    await storeReturnedRecords(transaction, finalItems, createId);
    await insertIssues(transaction, [
      ...items.flatMap((item) => createOverwriteIssue(item) ?? []),
      ...finalItems.flatMap((item) => createLostEditIssue(item) ?? []),
    ]);
    await settleIssues(transaction, lastItems, createId);
    await updateCheckpoint(transaction, { cursor });
  });
  onCommit(listEntities(items));
}
