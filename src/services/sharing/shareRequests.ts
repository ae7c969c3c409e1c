import {
  frameUpdateResponseSchema,
  latestFrameSchema,
  shareSchema,
  stopShareResponseSchema,
  viewerTokenSchema,
  type CodeLookup,
  type FrameUpdate,
  type LatestFrame,
  type Share,
} from '../../../common/api/shares';
import type { ShareFrame } from '../../../common/sharing/frame';
import { FRAME_TIMEOUT_MS } from '../../../common/sharing/frameAge';
import { getSharePath } from '../../../common/sharing/links';
import type { ApiClient } from '../api/apiClient';
import { getApiFailure, type ApiFailure } from '../api/apiFailure';

const ENDED_SHARE_CODES: ApiFailure['code'][] = [
  'not_found',
  'unauthorized',
  'seat_inactive',
  'membership_ended',
];

/** The server no longer serves the share, so a retry would fail too. */
export function isShareEndedError(error: unknown): boolean {
  return ENDED_SHARE_CODES.some((code) => code === getApiFailure(error)?.code);
}

export function createShare(api: ApiClient, frame: ShareFrame): Promise<Share> {
  return api.requestJson('POST /shares', shareSchema, { json: { frame } });
}

/** Resolves to the sequence number of the frame that the server now holds. */
export async function sendFrame(api: ApiClient, shareId: string, update: FrameUpdate): Promise<number> {
  const options = { json: update, timeoutMs: FRAME_TIMEOUT_MS };
  const response = await api.requestJson(`PUT /shares/${shareId}/frame`, frameUpdateResponseSchema, options);
  return response.storedSequence;
}

export async function revokeShare(api: ApiClient, shareId: string): Promise<void> {
  await api.requestJson(`DELETE /shares/${shareId}`, stopShareResponseSchema);
}

export function exchangeShareCode(api: ApiClient, lookup: CodeLookup): Promise<{ token: string }> {
  return api.requestJson('POST /shares/lookup', viewerTokenSchema, { json: lookup });
}

/** Resolves to null when the share has ended. */
export async function fetchLatestFrame(
  api: ApiClient,
  token: string,
  signal?: AbortSignal,
): Promise<LatestFrame | null> {
  const options = { signal, timeoutMs: FRAME_TIMEOUT_MS };
  try {
    return await api.requestJson(`GET ${getSharePath(token)}/frame`, latestFrameSchema, options);
  } catch (error) {
    if (isShareEndedError(error)) {
      return null;
    }
    throw error;
  }
}
