import { SYNC_SCHEMA_VERSION } from '../../../common/sync/limits';
import type { SqlExecutor } from '../storage/database';

/** How far this phone has pulled. */
export interface Checkpoint {
  /** null: the next pull starts from the beginning. */
  cursor: string | null;
  /** The SYNC_SCHEMA_VERSION of the app that pulled up to `cursor`. */
  schemaVersion: number;
  /** A pull skipped a record that only a newer app can read. */
  hasUnreadableRecords: boolean;
  lastSyncedAt: string | null;
}

const START_POSITION = { cursor: null, schemaVersion: SYNC_SCHEMA_VERSION, hasUnreadableRecords: false };

export async function readCheckpoint(executor: SqlExecutor): Promise<Checkpoint> {
  const [row] = await executor.getAll<{ checkpoint: string }>('SELECT checkpoint FROM sync_checkpoint');
  return row ? (JSON.parse(row.checkpoint) as Checkpoint) : { ...START_POSITION, lastSyncedAt: null };
}

export async function updateCheckpoint(
  transaction: SqlExecutor,
  changes: Partial<Checkpoint>,
): Promise<void> {
  const checkpoint = { ...(await readCheckpoint(transaction)), ...changes };
  await transaction.run('INSERT OR REPLACE INTO sync_checkpoint (id, checkpoint) VALUES (1, ?)', [
    JSON.stringify(checkpoint),
  ]);
}

export function resetCursor(transaction: SqlExecutor): Promise<void> {
  return updateCheckpoint(transaction, START_POSITION);
}
