import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CurrentMember } from '../../../common/api/auth';
import type { Entity } from '../../../common/records/entities';
import { createApiClient, type ApiClient } from '../api/apiClient';
import { ApiRequestError, type ApiFailure } from '../api/apiFailure';
import { fetchCurrentMember } from '../auth/authRequests';
import type { DeviceAdapters } from '../device/deviceAdapters';
import { findRecord } from '../storage/recordTables';
import { startSyncScheduler } from '../sync/syncScheduler';
import { createSyncService, type SyncService } from '../sync/syncService';
import type { AccountServices } from './accountServices';
import { createUploadQueues } from './uploadQueues';

export interface Membership {
  /** The last known state, which is also available offline. */
  member: CurrentMember;
  /** The token is missing or got a 401. The account's data stays, and sync waits for a sign-in. */
  isSignInRequired: boolean;
}

/** The services of a signed-in member. They are bound to one token and one account. */
export interface CrewServices {
  account: AccountServices;
  api: ApiClient;
  sync: SyncService;
  membership: StoreApi<Membership>;
  /** Starts syncing on every save, reconnection, return to the foreground and timer, until `close`. */
  startAutomaticSync: () => void;
  /** Aborts all requests and waits for the sync to end. `account` stays open. */
  close: () => Promise<void>;
}

interface CrewOptions {
  account: AccountServices;
  member: CurrentMember;
  token: string | undefined;
  installationId: string;
  onMembershipEnded: () => void;
}

export function createCrewServices(
  adapters: DeviceAdapters,
  { account, member, token, installationId, onMembershipEnded }: CrewOptions,
): CrewServices {
  const { database, userId, subscribeToSaves } = account;
  const abortController = new AbortController();
  const membership = createStore<Membership>(() => ({ member, isSignInRequired: token === undefined }));
  const api = createApiClient({
    ...adapters,
    token,
    signal: abortController.signal,
    onFailure: handleFailure,
  });
  let stopScheduler: (() => void) | undefined;

  function updateMember(changes: Partial<CurrentMember>): void {
    membership.setState((current) => ({ member: { ...current.member, ...changes } }));
  }

  /** Receives the failures of every route. Only these codes change the session; an HTTP status never does. */
  function handleFailure({ code }: ApiFailure): void {
    if (code === 'unauthorized') {
      membership.setState({ isSignInRequired: true });
    } else if (code === 'seat_inactive') {
      updateMember({ seatActive: false });
    } else if (code === 'membership_ended') {
      onMembershipEnded();
    }
  }

  async function requireAccess(): Promise<void> {
    const cachedMembership = membership.getState();
    if (cachedMembership.isSignInRequired || !cachedMembership.member.seatActive) {
      const currentMember = await fetchCurrentMember(api);
      membership.setState({ member: currentMember, isSignInRequired: false });
      if (!currentMember.seatActive) {
        throw new ApiRequestError({ code: 'seat_inactive', message: 'seatActive is still false' });
      }
    }
  }

  async function readPulledMember(): Promise<void> {
    const [pulledMember, company] = await Promise.all([
      findRecord(database, 'member', userId),
      findRecord(database, 'company', member.companyId),
    ]);
    if (pulledMember && company) {
      updateMember({ name: pulledMember.name, role: pulledMember.role, companyName: company.name });
    }
  }

  function handleSyncCommit(changedEntities: Entity[]): void {
    account.invalidateEntities(changedEntities);
    if (changedEntities.includes('member') || changedEntities.includes('company')) {
      readPulledMember().catch(console.error);
    }
  }

  const sync = createSyncService({
    api,
    database,
    installationId,
    userId,
    requireAccess,
    createId: adapters.createId,
    uploadQueues: createUploadQueues(account, adapters),
    onCommit: handleSyncCommit,
  });
  const unsubscribeFromSaves = subscribeToSaves(() => void sync.refreshState().catch(console.error));

  return {
    account,
    api,
    sync,
    membership,
    startAutomaticSync() {
      if (!abortController.signal.aborted) {
        stopScheduler ??= startSyncScheduler(sync, { ...adapters, subscribeToSaves });
      }
    },
    async close() {
      stopScheduler?.();
      unsubscribeFromSaves();
      abortController.abort();
      await sync.waitUntilIdle();
    },
  };
}
