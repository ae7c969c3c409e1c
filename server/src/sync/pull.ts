import { eq, sql, type SQL } from 'drizzle-orm';
import { formatCursor } from '../../../common/sync/cursor';
import type { PullQuery } from '../../../common/sync/pull';
import type { Database } from '../database/database';
import { ApiError } from '../http/ApiError';
import { requireCurrentEpoch } from './preconditions';
import { buildRecordJson } from './recordJson';
import { SYNCED_TABLES } from './syncedTables';
import { companyCounters } from './tables';

type ChangeRow = { entity: string; version: string; recordJson: string };

/** One statement reads all tables in one snapshot, so no commit can fall between two of them. */
function buildPageQuery(companyId: string, sinceVersion: number, limit: number): SQL {
  const tableQueries = Object.entries(SYNCED_TABLES).map(([entity, syncedTable]) => {
    const { table } = syncedTable;
    // With the limit in a subquery, the planner always reads the index in order. With a constant and outdated
    // statistics, as after a large push, it sorts all remaining rows for every page.
    return sql`(
      select ${entity}::text as entity, ${table.version}, ${buildRecordJson(syncedTable)}::text as "recordJson"
      from ${table}
      where ${table.companyId} = ${companyId} and ${table.version} > ${sinceVersion}
      order by version limit (select ${limit}::integer)
    )`;
  });
  return sql`${sql.join(tableQueries, sql` union all `)} order by version limit ${limit}`;
}

/** Returns a PullResponse as JSON text. Records were validated when written, so they are not parsed again. */
export async function pullChanges(
  database: Database,
  companyId: string,
  { since, limit }: PullQuery,
): Promise<string> {
  const [counter] = await database
    .select()
    .from(companyCounters)
    .where(eq(companyCounters.companyId, companyId));
  if (!counter) {
    throw new ApiError('not_found', `No company has the id ${companyId}`);
  }
  const sinceVersion = requireCurrentEpoch(since ?? null, counter);
  const rows =
    sinceVersion < counter.version
      ? (await database.execute<ChangeRow>(buildPageQuery(companyId, sinceVersion, limit))).rows
      : [];

  const hasMore = rows.length === limit;
  const lastVersion = Number(rows.at(-1)?.version ?? sinceVersion);
  // The counter was read first, so the last page covers every version up to it, unused ones included.
  const version = hasMore ? lastVersion : Math.max(lastVersion, counter.version);
  const cursor = formatCursor({ epoch: counter.epoch, version });
  const changes = rows.map(({ entity, recordJson }) => `{"entity":"${entity}","record":${recordJson}}`);
  return `{"changes":[${changes.join(',')}],"cursor":"${cursor}","hasMore":${hasMore}}`;
}
