import type { ApiClient } from '../api/apiClient';

/** Work that waits for the server outside the Outbox. Its rows are in the account's database. */
export interface UploadQueue {
  /**
   * Runs after each successful push. Calls never overlap, and records keep syncing meanwhile. A rejection skips
   * the later queues and is retried with backoff, so mark an item that can never succeed instead of rejecting.
   */
  sendPending: (api: ApiClient) => Promise<void>;
  countPending: () => Promise<number>;
  /** Deletes the account's files when the user leaves the company. */
  eraseFiles?: () => Promise<void>;
}

export async function countPendingUploads(queues: UploadQueue[]): Promise<number> {
  const counts = await Promise.all(queues.map((queue) => queue.countPending()));
  return counts.reduce((total, count) => total + count, 0);
}
