import { MAX_PUSH_ITEM_COUNT, PULL_PAGE_SIZE } from '../../../common/sync/limits';
import { getApiFailure } from '../api/apiFailure';
import { repeatRevocations } from '../reports/repeatRevocations';
import { pullChanges } from './pullChanges';
import { pushOutbox } from './pushOutbox';
import { requeueRecords } from './requeueRecords';
import type { SyncContext } from './syncContext';

/** About 60 kB, which a connection that timed out on a full batch can still transfer. */
const SLOW_CONNECTION_ITEM_COUNT = 20;

/** Returns a function that pushes and then pulls. Its calls must not overlap. */
export function createRecordExchange(context: SyncContext, userId: string): () => Promise<void> {
  const { api, database, createId } = context;
  let hasTimedOut = false;

  async function pushAndPull(): Promise<void> {
    await pushOutbox(context, hasTimedOut ? SLOW_CONNECTION_ITEM_COUNT : MAX_PUSH_ITEM_COUNT);
    await pullChanges(context, hasTimedOut ? SLOW_CONNECTION_ITEM_COUNT : PULL_PAGE_SIZE);
    hasTimedOut = false;
  }

  return async function exchangeRecords() {
    try {
      await pushAndPull();
    } catch (error) {
      const code = getApiFailure(error)?.code;
      hasTimedOut ||= code === 'timeout';
      if (code !== 'epoch_changed') {
        throw error;
      }
      await repeatRevocations(api, database);
      await database.runTransaction((transaction) => requeueRecords(transaction, { userId, createId }));
      await pushAndPull();
    }
  };
}
