import type { PushEntity } from '../../../common/records/entities';
import type { RecordFields } from '../../../common/records/recordFields';
import type { PushItem } from '../../../common/sync/push';
import { getRecordKey, type RecordReference } from '../../../common/sync/references';
import type { SqlExecutor } from './database';

/**
 * The clock of an item's `updatedAt`. A user's edit has the phone's. An item that sync itself queues, after a
 * merge or a server restore, keeps the server's time of the edit that it repeats.
 */
type ItemClock = NonNullable<PushItem['clock']>;

export interface OutboxItem extends Required<Omit<PushItem, 'payload'>> {
  sequence: number;
  payloadJson: string;
}

/** Call in the transaction that writes `record`. */
export async function appendOutboxItem(
  transaction: SqlExecutor,
  itemId: string,
  entity: PushEntity,
  record: RecordFields,
  clock: ItemClock = 'phone',
): Promise<void> {
  const op = record.deleted ? 'delete' : 'upsert';
  await transaction.run(
    `INSERT INTO outbox (id, entity, record_id, op, base_version, updated_at, clock, payload)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [itemId, entity, record.id, op, record.version, record.updatedAt, clock, JSON.stringify(record)],
  );
}

/** Returns the items after `afterSequence` in insertion order. */
export function listOutboxItems(
  executor: SqlExecutor,
  afterSequence: number,
  maxCount: number,
): Promise<OutboxItem[]> {
  return executor.getAll(
    `SELECT sequence, id, entity, record_id AS recordId, op, base_version AS baseVersion,
       updated_at AS updatedAt, clock, payload AS payloadJson
     FROM outbox WHERE sequence > ? ORDER BY sequence LIMIT ?`,
    [afterSequence, maxCount],
  );
}

/** An item's sequence number is never reused, so an item that was appended during a push stays. */
export async function removeOutboxItems(transaction: SqlExecutor, items: OutboxItem[]): Promise<void> {
  await transaction.run('DELETE FROM outbox WHERE sequence IN (SELECT value FROM json_each(?))', [
    JSON.stringify(items.map(({ sequence }) => sequence)),
  ]);
}

/** Several edits of one record count once. */
export async function countPendingRecords(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.getAll<{ recordCount: number }>(
    'SELECT count(*) AS recordCount FROM (SELECT DISTINCT record_id, entity FROM outbox)',
  );
  return row?.recordCount ?? 0;
}

/** Returns the record keys (see getRecordKey) of those `recordIds` that have an Outbox item. */
export async function findPendingRecordKeys(
  executor: SqlExecutor,
  recordIds: string[],
): Promise<Set<string>> {
  const references = await executor.getAll<RecordReference>(
    'SELECT entity, record_id AS id FROM outbox WHERE record_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(recordIds)],
  );
  return new Set(references.map(getRecordKey));
}
