import { MAX_PUSH_BODY_BYTES } from '../../../common/sync/limits';
import type { SqlExecutor } from '../storage/database';
import { listOutboxItems, type OutboxItem } from '../storage/outbox';
import { applyPushResults } from './applyPushResults';
import { readCheckpoint } from './checkpoint';
import { sendItems, type AcknowledgedBatch } from './sendItems';
import type { SyncContext } from './syncContext';

/** In UTF-16 code units, each of which takes at most three bytes in UTF-8. The rest is for the envelope. */
const MAX_BATCH_LENGTH = MAX_PUSH_BODY_BYTES / 4;

async function readBatch(
  executor: SqlExecutor,
  maxItemCount: number,
  previousItem?: OutboxItem,
): Promise<OutboxItem[]> {
  const items = await listOutboxItems(executor, previousItem?.sequence ?? 0, maxItemCount);
  let batchLength = 0;
  return items.filter(({ payloadJson }, index) => {
    batchLength += payloadJson.length;
    return index === 0 || batchLength <= MAX_BATCH_LENGTH;
  });
}

/**
 * Sends the Outbox in insertion order until it is empty. One request runs at a time. Meanwhile the results of
 * the previous batch are stored and the next batch is read.
 */
export async function pushOutbox(context: SyncContext, maxItemCount: number): Promise<void> {
  const { database } = context;
  const { cursor } = await readCheckpoint(database);
  let items = await readBatch(database, maxItemCount);
  let previousBatch: AcknowledgedBatch | undefined;

  while (items.length > 0) {
    [previousBatch, items] = await Promise.all([
      sendItems(context, items, previousBatch?.cursor ?? cursor),
      readBatch(database, maxItemCount, items.at(-1)),
      previousBatch && applyPushResults(context, previousBatch),
    ]);
  }
  if (previousBatch) {
    await applyPushResults(context, previousBatch);
    // Storing results can append items: a new evaluation, or the children of a parent that now exists.
    await pushOutbox(context, maxItemCount);
  }
}
