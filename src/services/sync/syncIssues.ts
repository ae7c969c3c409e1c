import type { PushEntity } from '../../../common/records/entities';
import type { PushRecord, RejectionReason } from '../../../common/sync/push';
import { getRecordKey } from '../../../common/sync/references';
import type { SqlExecutor } from '../storage/database';

export type IssueReason =
  | RejectionReason
  /** This phone's edit lost to a later edit. */
  | 'conflict'
  /** This phone's edit lost to a deletion. */
  | 'deleted'
  /** Another phone's edit lost to this phone's. */
  | 'overwrite';

/** An edit that is not in the company's record. It stays until the user retries or discards it. */
export interface SyncIssue {
  itemId: string;
  entity: PushEntity;
  recordId: string;
  reason: IssueReason;
  /** The record as the edit left it. */
  payload: PushRecord;
  /** False if the server returned no record, in which case the phone's record still holds the edit. */
  isReverted: boolean;
}

export function getItemRecordKey({ entity, recordId }: Pick<SyncIssue, 'entity' | 'recordId'>): string {
  return getRecordKey({ entity, id: recordId });
}

/** Oldest first. */
export async function listIssues(executor: SqlExecutor): Promise<SyncIssue[]> {
  const rows = await executor.getAll<{ issue: string }>('SELECT issue FROM sync_issues ORDER BY sequence');
  return rows.map((row) => JSON.parse(row.issue) as SyncIssue);
}

/** Without `recordId`, counts the issues of all records. */
export async function countIssues(executor: SqlExecutor, recordId: string | null = null): Promise<number> {
  const [row] = await executor.getAll<{ issueCount: number }>(
    'SELECT count(*) AS issueCount FROM sync_issues WHERE record_id = coalesce(?, record_id)',
    [recordId],
  );
  return row?.issueCount ?? 0;
}

export async function insertIssues(transaction: SqlExecutor, issues: SyncIssue[]): Promise<void> {
  await transaction.run(
    `INSERT INTO sync_issues (item_id, record_id, issue)
     SELECT value ->> 'itemId', value ->> 'recordId', value FROM json_each(?)`,
    [JSON.stringify(issues)],
  );
}

/** Returns false if the issue was already removed. */
export async function removeIssue(transaction: SqlExecutor, { itemId }: SyncIssue): Promise<boolean> {
  const rows = await transaction.getAll('DELETE FROM sync_issues WHERE item_id = ? RETURNING item_id', [
    itemId,
  ]);
  return rows.length > 0;
}
