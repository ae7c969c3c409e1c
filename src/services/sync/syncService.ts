import { createStore, type StoreApi } from 'zustand/vanilla';
import { countPendingRecords } from '../storage/outbox';
import { readCheckpoint, type Checkpoint } from './checkpoint';
import { coalesceCalls } from './coalesceCalls';
import { createRecordExchange } from './recordExchange';
import type { SyncContext } from './syncContext';
import { countIssues } from './syncIssues';
import { countPendingUploads, type UploadQueue } from './uploadQueue';

export interface SyncState extends Pick<Checkpoint, 'lastSyncedAt' | 'hasUnreadableRecords'> {
  isSyncing: boolean;
  /** Records with an Outbox item, plus the items of the upload queues. */
  pendingCount: number;
  issueCount: number;
  /** What ended the last attempt. null after a success. */
  error: unknown;
}

export interface SyncService {
  state: StoreApi<SyncState>;
  /** Reads the counts from the database. It makes no network call. */
  refreshState: () => Promise<void>;
  /** Sends everything that was saved before the call, and pulls. Rejects with the error that stopped it. */
  syncNow: () => Promise<void>;
  /** Like syncNow, but a failure shows only in `state`. */
  trySync: () => Promise<void>;
  /** Resolves when the current attempts have ended. */
  waitUntilIdle: () => Promise<void>;
}

interface SyncDependencies extends SyncContext {
  userId: string;
  uploadQueues: UploadQueue[];
  /** Rejects if the member may not sync, so that no batch is uploaded only to be refused. */
  requireAccess: () => Promise<void>;
}

export function createSyncService({
  userId,
  uploadQueues,
  requireAccess,
  ...context
}: SyncDependencies): SyncService {
  const { api, database } = context;
  const attempts = new Set<Promise<void>>();
  const state = createStore<SyncState>(() => ({
    isSyncing: false,
    pendingCount: 0,
    issueCount: 0,
    error: null,
    lastSyncedAt: null,
    hasUnreadableRecords: false,
  }));

  const refreshState = coalesceCalls(async () => {
    const { lastSyncedAt, hasUnreadableRecords } = await readCheckpoint(database);
    const pendingCount = (await countPendingRecords(database)) + (await countPendingUploads(uploadQueues));
    state.setState({
      lastSyncedAt,
      hasUnreadableRecords,
      pendingCount,
      issueCount: await countIssues(database),
    });
  });

  // Records and uploads are serialized separately, so a slow photo never delays a reading.
  const exchangeRecords = coalesceCalls(createRecordExchange(context, userId));
  const sendUploads = coalesceCalls(async () => {
    const hasUploads = (await countPendingUploads(uploadQueues)) > 0;
    for (const queue of uploadQueues) {
      await queue.sendPending(api);
    }
    if (hasUploads) {
      await exchangeRecords();
    }
  });

  async function runAttempt(): Promise<void> {
    await requireAccess();
    await exchangeRecords();
    await sendUploads();
  }

  async function syncNow(): Promise<void> {
    const attempt = runAttempt().finally(refreshState);
    let error: unknown = null;
    attempts.add(attempt);
    state.setState({ isSyncing: true });
    try {
      await attempt;
    } catch (attemptError) {
      error = attemptError;
      throw attemptError;
    } finally {
      attempts.delete(attempt);
      state.setState({ error, isSyncing: attempts.size > 0 });
    }
  }

  return {
    state,
    refreshState,
    syncNow,
    async trySync() {
      await Promise.allSettled([syncNow()]);
    },
    async waitUntilIdle() {
      await Promise.allSettled([...attempts, refreshState()]);
    },
  };
}
