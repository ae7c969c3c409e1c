import { getApiFailure } from '../api/apiFailure';
import type { AppLifecycle } from '../device/appLifecycle';
import type { Connectivity } from '../device/connectivity';
import type { SyncService } from './syncService';

export const SYNC_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

interface SyncTriggers {
  appLifecycle: AppLifecycle;
  connectivity: Connectivity;
  subscribeToSaves: (listener: () => void) => () => void;
}

/** Doubles with each failure. The jitter keeps a crew's phones from returning to a restarted server together. */
function getRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  const jitteredMs = backoffMs * (0.5 + Math.random() / 2);
  const requestedMs = (getApiFailure(error)?.retryAfterSeconds ?? 0) * 1000;
  return Math.min(Math.max(jitteredMs, requestedMs), MAX_RETRY_DELAY_MS);
}

/** Syncs now, on each trigger and on a timer. There is no retry limit. Returns the function that stops it. */
export function startSyncScheduler(
  sync: Pick<SyncService, 'state' | 'trySync'>,
  { appLifecycle, connectivity, subscribeToSaves }: SyncTriggers,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  const requestSync = (): void => void sync.trySync();

  function scheduleNextSync(error: unknown): void {
    failureCount = error ? failureCount + 1 : 0;
    clearTimeout(timer);
    timer = setTimeout(requestSync, error ? getRetryDelayMs(failureCount, error) : SYNC_INTERVAL_MS);
  }

  function restartBackoff(isAvailable: boolean): void {
    if (isAvailable) {
      failureCount = 0;
      requestSync();
    }
  }

  const unsubscribeFunctions = [
    sync.state.subscribe(({ isSyncing, error }, previousState) => {
      if (previousState.isSyncing && !isSyncing) {
        scheduleNextSync(error);
      }
    }),
    subscribeToSaves(requestSync),
    appLifecycle.subscribe(restartBackoff),
    connectivity.subscribe(restartBackoff),
  ];
  requestSync();

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(timer);
  };
}
