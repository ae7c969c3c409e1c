import { getApiFailure, isConnectivityError } from '../api/apiFailure';
import type { Membership } from '../session/crewServices';
import type { SyncState } from './syncService';

/** What keeps the phone from syncing. */
export type SyncBlocker = 'sign_in_required' | 'seat_inactive' | 'offline' | 'server_error' | 'storage_error';

export interface SyncStatus extends SyncState {
  blocker: SyncBlocker | null;
}

export function getSyncBlocker(
  { member, isSignInRequired }: Membership,
  { error }: SyncState,
): SyncBlocker | null {
  if (isSignInRequired) {
    return 'sign_in_required';
  }
  if (!member.seatActive) {
    return 'seat_inactive';
  }
  if (!error) {
    return null;
  }
  if (isConnectivityError(error)) {
    return 'offline';
  }
  return getApiFailure(error) ? 'server_error' : 'storage_error';
}
