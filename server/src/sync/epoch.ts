import { sql } from 'drizzle-orm';
import { getCursorVersion, type SyncPosition } from '../../../common/sync/cursor';
import type { Database } from '../database/database';
import { ApiError } from '../http/ApiError';
import { companyCounters } from './tables';

/** Returns the version of `cursor`, and throws if the database was restored since the cursor was issued. */
export function requireCurrentEpoch(cursor: string | null, counter: SyncPosition): number {
  const version = getCursorVersion(cursor, counter);
  if (version === undefined) {
    throw new ApiError('epoch_changed', 'The cursor predates a restore. Requeue all records and discard it.');
  }
  return version;
}

/** Makes every phone upload its records and pull from the start. Returns the company count. */
export async function startNewEpoch(database: Database): Promise<number> {
  const counters = await database
    .update(companyCounters)
    .set({
      epoch: sql`gen_random_uuid()`,
      // Phones hold versions that the backup lacks. Continuing from the clock never issues those again.
      version: sql`greatest(${companyCounters.version}, ${Date.now()})`,
    })
    .returning({ companyId: companyCounters.companyId });
  return counters.length;
}
