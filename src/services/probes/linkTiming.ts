/** A value older than this is not live. */
export const STALE_TIMEOUT_MS = 5000;
export const LOST_TIMEOUT_MS = 120_000;
/** Covers connecting, the handshake and the first value. Fluke meters advertise up to 10 s apart. */
export const CONNECTION_TIMEOUT_MS = 15_000;

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** 1, 2, 4, 8 and 16 s for `retryIndex` 0 to 4, then 30 s. */
export function getRetryDelayMs(retryIndex: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryIndex, MAX_RETRY_DELAY_MS);
}
