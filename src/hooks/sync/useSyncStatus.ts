import { getSyncBlocker, type SyncStatus } from '../../services/sync/syncStatus';
import { useCrew } from '../account/useCrew';
import { useOptionalStore } from '../app/useOptionalStore';

/** null for the signed-out account. */
export function useSyncStatus(): SyncStatus | null {
  const crew = useCrew();
  const syncState = useOptionalStore(crew?.sync.state);

  return crew && syncState && { ...syncState, blocker: getSyncBlocker(crew, syncState) };
}

/** True while some work cannot reach the company until the user acts. */
export function useNeedsSyncAttention(): boolean {
  const status = useSyncStatus();

  return status !== null && (status.issueCount > 0 || status.blocker === 'sign_in_required');
}
