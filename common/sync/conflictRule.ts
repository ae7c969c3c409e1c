import type { RecordFields } from '../records/recordFields';

/** One side of a conflict: a write and the installation that made it. null: the server made it. */
interface Write extends Pick<RecordFields, 'updatedAt' | 'deleted'> {
  installationId: string | null;
}

export type ConflictDecision =
  /** The edit was made with knowledge of the stored version. */
  'no_conflict' | 'incoming_wins' | 'stored_wins';

/** Converts `updatedAt` from the phone's clock to the server's. The result is never after `receivedAt`. */
export function correctClockSkew(updatedAt: string, request: { sentAt: string; receivedAt: Date }): string {
  const editAgeMs = Math.max(0, Date.parse(request.sentAt) - Date.parse(updatedAt));
  return new Date(Math.max(0, request.receivedAt.getTime() - editAgeMs)).toISOString();
}

/** Last write wins, except that a deletion always wins. Both `updatedAt` values are on the server's clock. */
export function decideConflict(
  stored: Write & { version: number },
  incoming: Write & { baseVersion: number },
): ConflictDecision {
  if (stored.deleted) {
    return 'stored_wins';
  }
  if (incoming.baseVersion === stored.version || incoming.installationId === stored.installationId) {
    return 'no_conflict';
  }
  return incoming.deleted || incoming.updatedAt > stored.updatedAt ? 'incoming_wins' : 'stored_wins';
}
