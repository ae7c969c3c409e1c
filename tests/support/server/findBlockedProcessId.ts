import { sql } from 'drizzle-orm';
import type { Database } from '../../../server/src/database/database';

/** Returns the process id of a connection to `database` that waits for a lock, if there is one. */
export async function findBlockedProcessId(database: Database) {
  const { rows } = await database.execute<{ pid: number }>(
    sql`select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rows[0]?.pid;
}
