import { mergeReadings } from '../../../common/sync/mergeReadingSets';
import type { PushRecord } from '../../../common/sync/push';
import { getRecordKey, listReferences } from '../../../common/sync/references';
import { evaluateReadingSet } from '../grading/evaluateReadingSet';
import type { SqlExecutor } from '../storage/database';
import { appendOutboxItem, findPendingRecordKeys } from '../storage/outbox';
import { findRecord, putRecords, RECORD_TABLES } from '../storage/recordTables';
import { resetCursor } from './checkpoint';
import type { AcknowledgedItem } from './sendItems';
import { getItemRecordKey, listIssues, removeIssue, type SyncIssue } from './syncIssues';

/** Returns the edit of `payload` as an edit of `current`. Readings that were added since then stay. */
function rebaseEdit(payload: PushRecord, current: PushRecord): PushRecord {
  const record = { ...payload, version: current.version };
  if (!('readings' in record && 'readings' in current)) {
    return record;
  }
  const readings = mergeReadings(current.readings, record.readings);
  return { ...record, readings, evaluation: evaluateReadingSet({ ...record, readings }) };
}

/** Lets a reading set sync after the user discarded its site or equipment. */
async function removeDiscardedReferences(executor: SqlExecutor, record: PushRecord): Promise<PushRecord> {
  const clearedFields: Record<string, null> = {};
  for (const { field, entity, id } of 'readings' in record ? listReferences(record) : []) {
    if (!(await findRecord(executor, entity, id, { includeDeleted: true }))) {
      clearedFields[field] = null;
    }
  }
  return { ...record, ...clearedFields };
}

async function createRetryRecord(
  executor: SqlExecutor,
  { entity, recordId, payload, isReverted }: SyncIssue,
  createId: () => string,
): Promise<PushRecord> {
  const current = await findRecord(executor, entity, recordId, { includeDeleted: !isReverted });
  if (!current) {
    // A deletion is final, so the edit becomes a new record.
    return { ...payload, id: createId(), version: 0 };
  }
  return isReverted ? rebaseEdit(payload, current) : current;
}

/** Saves the issue's edit again, as a new Outbox item. */
export async function retryIssue(
  transaction: SqlExecutor,
  issue: SyncIssue,
  createId: () => string,
): Promise<void> {
  if (await removeIssue(transaction, issue)) {
    const retryRecord = await createRetryRecord(transaction, issue, createId);
    const record = {
      ...(await removeDiscardedReferences(transaction, retryRecord)),
      updatedAt: new Date().toISOString(),
    };
    await putRecords(transaction, issue.entity, [record]);
    await appendOutboxItem(transaction, createId(), issue.entity, record);
  }
}

/** Drops the issue's edit, which leaves the phone with what the server has. */
export async function discardIssue(transaction: SqlExecutor, issue: SyncIssue): Promise<void> {
  const wasOpen = await removeIssue(transaction, issue);
  const hasLaterEdit = (await findPendingRecordKeys(transaction, [issue.recordId])).size > 0;
  if (wasOpen && !issue.isReverted && !hasLaterEdit) {
    await transaction.run(`DELETE FROM ${RECORD_TABLES[issue.entity].name} WHERE id = ?`, [issue.recordId]);
    if (issue.payload.version > 0) {
      // The server can hold an earlier version, which only a full pull returns.
      await resetCursor(transaction);
    }
  }
}

/** Removes the rejections that `items` supersede, and requeues the children of the parents that they created. */
export async function settleIssues(
  transaction: SqlExecutor,
  items: AcknowledgedItem[],
  createId: () => string,
): Promise<void> {
  const itemsByRecordKey = new Map(items.map((item) => [getItemRecordKey(item), item]));
  const hasAppliedParent = ({ payload }: SyncIssue): boolean =>
    listReferences(payload).some(
      (parent) => itemsByRecordKey.get(getRecordKey(parent))?.result.outcome === 'applied',
    );

  for (const issue of await listIssues(transaction)) {
    const item = itemsByRecordKey.get(getItemRecordKey(issue));
    if (item && item.id !== issue.itemId && !issue.isReverted) {
      await removeIssue(transaction, issue);
    } else if (issue.reason === 'missing_parent' && hasAppliedParent(issue)) {
      await retryIssue(transaction, issue, createId);
    }
  }
}
