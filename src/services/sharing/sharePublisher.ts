import dayjs from 'dayjs';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { SHARE_LIFETIME_HOURS, shareSchema } from '../../../common/api/shares';
import type { ShareFrame } from '../../../common/sharing/frame';
import type { ApiClient } from '../api/apiClient';
import type { MeasurementDraft } from '../measurement/measurementDraft';
import type { MeasurementStore } from '../measurement/measurementStore';
import type { ProbeManager } from '../probes/probeManager';
import { createStoredValue, type KeyValueStorage } from '../storage/storedValue';
import { createShareFrame } from './createShareFrame';
import { repeatRequest } from './repeatRequest';
import { createShare, isShareEndedError, revokeShare, sendFrame } from './shareRequests';

/** With the viewer's poll interval of 1 s, this leaves 0.5 s of the 2 s target for the network. */
export const FRAME_DELAY_MS = 500;
const REVOCATION_RETRY_DELAY_MS = 3000;

const activeShareSchema = shareSchema.extend({ draftCreatedAt: z.string() });
export type ActiveShare = z.infer<typeof activeShareSchema>;

/** It is stored, because the system can end the process while the technician sends the link in another app. */
const storedStateSchema = z.object({
  activeShare: activeShareSchema.nullable(),
  /** A stopped share whose revocation the server has not confirmed. */
  unrevokedShareId: z.string().nullable(),
});
type StoredState = z.infer<typeof storedStateSchema>;

const IDLE_STATE: StoredState = { activeShare: null, unrevokedShareId: null };

export interface SharingState extends StoredState {
  hasLastRequestFailed: boolean;
  /** The last share ended without a tap on Stop. */
  hasEndNotice: boolean;
}

export interface SharePublisher {
  state: StoreApi<SharingState>;
  /** Resumes a stored share or revocation. The draft and the session must be loaded first. */
  load: () => Promise<void>;
  /** Shares the current draft. Starting another draft ends the share. */
  startSharing: () => Promise<void>;
  /** Works offline: no further frame is sent, and the revocation is retried. */
  stopSharing: () => void;
  dismissEndNotice: () => void;
  close: () => void;
}

/** The part of the session store's state that sharing reads. */
interface SessionApiState {
  session: { crew: { api: ApiClient } | null } | null;
}

interface SharePublisherDependencies {
  keyValueStorage: KeyValueStorage;
  measurementStore: Pick<MeasurementStore, 'state'>;
  probeManager: Pick<ProbeManager, 'state'>;
  sessionStore: { state: Pick<StoreApi<SessionApiState>, 'getState' | 'subscribe'> };
}

export function createSharePublisher({
  keyValueStorage,
  measurementStore,
  probeManager,
  sessionStore,
}: SharePublisherDependencies): SharePublisher {
  const storedState = createStoredValue(keyValueStorage, 'liveShare', storedStateSchema);
  const state = createStore<SharingState>(() => ({
    ...IDLE_STATE,
    hasLastRequestFailed: false,
    hasEndNotice: false,
  }));
  const getApi = (): ApiClient | undefined => sessionStore.state.getState().session?.crew?.api;
  const createFrame = (draft: MeasurementDraft): ShareFrame =>
    createShareFrame(draft, probeManager.state.getState().readings, Date.now());
  let cancelRequests: (() => void) | undefined;

  function publishFrames(api: ApiClient, share: ActiveShare): () => void {
    let sequence = 0;
    return repeatRequest({
      delayMs: FRAME_DELAY_MS,
      async sendRequest() {
        const { draft } = measurementStore.state.getState();
        if (draft?.createdAt !== share.draftCreatedAt || dayjs().isAfter(share.expiresAt)) {
          stopWithNotice();
          return;
        }
        sequence += 1;
        // After a restart the server's sequence number is ahead, and the count continues from it.
        sequence = await sendFrame(api, share.id, { sequence, frame: createFrame(draft) });
      },
      onSettled: (error) =>
        isShareEndedError(error)
          ? stopWithNotice()
          : state.setState({ hasLastRequestFailed: error !== null }),
    });
  }

  function retryRevocation(api: ApiClient, shareId: string): () => void {
    return repeatRequest({
      delayMs: REVOCATION_RETRY_DELAY_MS,
      sendRequest: () => revokeShare(api, shareId),
      onSettled: (error) =>
        error === null || isShareEndedError(error)
          ? enterState(IDLE_STATE)
          : state.setState({ hasLastRequestFailed: true }),
    });
  }

  function enterState(nextState: StoredState): void {
    cancelRequests?.();
    state.setState({ ...nextState, hasLastRequestFailed: false });
    storedState.write(nextState).catch(console.error);
    const api = getApi();
    if (api && nextState.activeShare) {
      cancelRequests = publishFrames(api, nextState.activeShare);
    } else if (api && nextState.unrevokedShareId) {
      cancelRequests = retryRevocation(api, nextState.unrevokedShareId);
    }
  }

  async function startSharing(): Promise<void> {
    const api = getApi();
    const { draft } = measurementStore.state.getState();
    if (!api || !draft) {
      throw new Error('startSharing requires a signed-in session and a draft');
    }
    const share = await createShare(api, createFrame(draft));
    // The phone's clock can differ from the server's, so the expiry is restated in the phone's time.
    const expiresAt = dayjs().add(SHARE_LIFETIME_HOURS, 'hour').toISOString();
    state.setState({ hasEndNotice: false });
    // The server has replaced the previous share, so no revocation remains.
    enterState({ ...IDLE_STATE, activeShare: { ...share, expiresAt, draftCreatedAt: draft.createdAt } });
  }

  function stopSharing(): void {
    const { activeShare } = state.getState();
    if (activeShare) {
      enterState({ ...IDLE_STATE, unrevokedShareId: activeShare.id });
    }
  }

  function stopWithNotice(): void {
    stopSharing();
    state.setState({ hasEndNotice: true });
  }

  // A share belongs to one bearer token, and the server deletes it with that token.
  sessionStore.state.subscribe(({ session }, { session: previousSession }) => {
    if (previousSession?.crew && previousSession.crew !== session?.crew) {
      enterState(IDLE_STATE);
    }
  });

  return {
    state,
    startSharing,
    stopSharing,
    dismissEndNotice: () => state.setState({ hasEndNotice: false }),
    close: () => cancelRequests?.(),
    async load() {
      const restoredState = await storedState.read();
      if (restoredState && getApi()) {
        enterState(restoredState);
      }
    },
  };
}
