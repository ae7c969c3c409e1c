import type { PushRecord } from '../../../common/sync/push';
import { listChangedFields } from './listChangedFields';
import type { AcknowledgedItem } from './sendItems';
import type { IssueReason, SyncIssue } from './syncIssues';

function createIssue(
  { id, entity, recordId }: AcknowledgedItem,
  reason: IssueReason,
  payload: PushRecord,
): SyncIssue {
  return { itemId: id, entity, recordId, reason, payload, isReverted: true };
}

function isUserEdit(item: AcknowledgedItem): boolean {
  return item.clock === 'phone';
}

/** After a server restore, such an item replaces the backup's older version of the same record. */
function isRequeuedRecord(item: AcknowledgedItem): boolean {
  return !isUserEdit(item) && item.baseVersion === 0;
}

/** Returns an issue if `item` replaced fields that another phone had edited concurrently. */
export function createOverwriteIssue(item: AcknowledgedItem): SyncIssue | undefined {
  const { result } = item;
  if (!('overwrittenRecord' in result && result.overwrittenRecord) || isRequeuedRecord(item)) {
    return undefined;
  }
  const hasLostFields = listChangedFields(result.overwrittenRecord, result.record).length > 0;
  return hasLostFields ? createIssue(item, 'overwrite', result.overwrittenRecord) : undefined;
}

/** Returns an issue if the server did not keep the content of `item`. */
export function createLostEditIssue(item: AcknowledgedItem): SyncIssue | undefined {
  const { result } = item;
  if (result.outcome === 'applied' || (result.record && !isUserEdit(item))) {
    return undefined;
  }
  const payload = JSON.parse(item.payloadJson) as PushRecord;
  if (result.outcome === 'rejected') {
    const isReverted = result.record !== null;
    const isAbsentOnBothSides = payload.deleted && payload.version === 0 && !isReverted;
    return isAbsentOnBothSides ? undefined : { ...createIssue(item, result.reason, payload), isReverted };
  }
  if (result.record.deleted) {
    return createIssue(item, 'deleted', payload);
  }
  const hasLostFields = listChangedFields(payload, result.record).length > 0;
  return hasLostFields ? createIssue(item, 'conflict', payload) : undefined;
}
