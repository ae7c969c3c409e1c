import { sql } from 'drizzle-orm';
import type { Database } from '../database/database';
import { companyCounters } from './tables';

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
