export const VIEWER_POLL_INTERVAL_MS = 1000;
export const STALE_FRAME_AGE_MS = 5000;

/** A frame that takes longer to transfer is stale on arrival. */
export const FRAME_TIMEOUT_MS = STALE_FRAME_AGE_MS - VIEWER_POLL_INTERVAL_MS;

/** The age varies below this while frames arrive on time, and a number would flicker. */
const MIN_DISPLAYED_AGE_SECONDS = 3;

export function isFrameStale(ageMs: number): boolean {
  return ageMs >= STALE_FRAME_AGE_MS;
}

export function formatFrameAge(ageMs: number): string {
  const seconds = Math.floor(ageMs / 1000);
  if (seconds < MIN_DISPLAYED_AGE_SECONDS) {
    return 'Updated just now';
  }
  return seconds < 60 ? `Updated ${seconds} s ago` : `Updated ${Math.floor(seconds / 60)} min ago`;
}
