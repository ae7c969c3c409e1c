import { z } from 'zod';

/** `<epoch>.<version>`. Only a server reads the parts; the app stores the string. */
export const cursorSchema = z.string().regex(/^[0-9a-f-]{36}\.\d{1,15}$/, 'must be a cursor from the server');

/** The state of a company's change counter. */
export interface SyncPosition {
  epoch: string;
  version: number;
}

export function formatCursor({ epoch, version }: SyncPosition): string {
  return `${epoch}.${version}`;
}

/**
 * Returns the last version that the holder of `cursor` has pulled. Returns undefined if `cursor` is from
 * another epoch or ahead of `counter`: both mean that the database was restored from a backup.
 */
export function getCursorVersion(cursor: string | null, counter: SyncPosition): number | undefined {
  if (cursor === null) {
    return 0;
  }
  const [epoch, versionText] = cursor.split('.');
  const version = Number(versionText);
  return epoch === counter.epoch && version <= counter.version ? version : undefined;
}
