import { pushEntitySchema, type PushEntity } from '../../../common/records/entities';
import { requeuePhotos } from '../photos/photoOperations';
import type { SqlExecutor } from '../storage/database';
import { RECORD_TABLES } from '../storage/recordTables';
import { resetCursor } from './checkpoint';

const OUTBOX_COLUMNS = 'id, entity, record_id, op, base_version, updated_at, clock, payload';

/**
 * The server makes a technician the author of a set that it lacks, so the technician ?2 leaves the sets of current
 * colleagues to their phones.
 */
const EXCLUDED_AUTHOR_IDS = `
  SELECT colleague.id FROM members AS colleague JOIN members AS sender ON sender.id = ?2
  WHERE sender.record ->> 'role' = 'tech' AND colleague.id <> sender.id AND colleague.deleted = 0`;

interface RequeueOptions {
  userId: string;
  createId: () => string;
}

async function appendSyncedRecords(
  transaction: SqlExecutor,
  entity: PushEntity,
  { userId, createId }: RequeueOptions,
): Promise<void> {
  const tableName = RECORD_TABLES[entity].name;
  const rows = await transaction.getAll<{ id: string }>(
    `SELECT id FROM ${tableName}
     WHERE record ->> 'version' > 0
       AND (?1 <> 'reading_set' OR record ->> 'createdBy' NOT IN (${EXCLUDED_AUTHOR_IDS}))
       AND id NOT IN (SELECT record_id FROM outbox)`,
    [entity, userId],
  );
  const recordIdsByItemId = Object.fromEntries(rows.map(({ id }) => [createId(), id]));
  await transaction.run(
    `INSERT INTO outbox (${OUTBOX_COLUMNS})
     SELECT item.key, ?, stored.id, iif(deleted, 'delete', 'upsert'), 0, record ->> 'updatedAt', 'server', record
     FROM json_each(?) AS item JOIN ${tableName} AS stored ON stored.id = item.value`,
    [entity, JSON.stringify(recordIdsByItemId)],
  );
}

/** Queues the phone's records after a server restore, parents before children, and resets the cursor. */
export async function requeueRecords(transaction: SqlExecutor, options: RequeueOptions): Promise<void> {
  const [row] = await transaction.getAll<{ sequence: number | null }>(
    'SELECT max(sequence) AS sequence FROM outbox',
  );
  const lastSequence = row?.sequence ?? 0;

  for (const entity of pushEntitySchema.options) {
    await appendSyncedRecords(transaction, entity, options);
    // A pending edit moves behind the parents that the server may now lack.
    await transaction.run(
      `INSERT INTO outbox (${OUTBOX_COLUMNS})
       SELECT ${OUTBOX_COLUMNS} FROM outbox WHERE entity = ? AND sequence <= ? ORDER BY sequence`,
      [entity, lastSequence],
    );
  }
  await transaction.run('DELETE FROM outbox WHERE sequence <= ?', [lastSequence]);
  await requeuePhotos(transaction, options.userId);
  await resetCursor(transaction);
}
