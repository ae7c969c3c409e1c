import type { SqlExecutor } from '../storage/database';
import { findPendingRecordKeys } from '../storage/outbox';
import { countIssues } from './syncIssues';

/** `conflict`: the record has a SyncIssue that waits for the user. */
export type RecordSyncState = 'pending' | 'conflict' | 'synced';

export async function getRecordSyncState(executor: SqlExecutor, recordId: string): Promise<RecordSyncState> {
  if ((await findPendingRecordKeys(executor, [recordId])).size > 0) {
    return 'pending';
  }
  return (await countIssues(executor, recordId)) > 0 ? 'conflict' : 'synced';
}
