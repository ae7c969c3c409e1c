import { eq, sql } from 'drizzle-orm';
import { formatCursor } from '../../../common/sync/cursor';
import type { PullQuery } from '../../../common/sync/pull';
import type { Database } from '../database/database';
import { memoizeByObject } from '../database/memoizeByObject';
import { ApiError } from '../http/ApiError';
import { requireCurrentEpoch } from './preconditions';
import { buildRecordJson } from './recordJson';
import { SYNCED_TABLES } from './syncedTables';
import { companyCounters } from './tables';

const getCounterQuery = memoizeByObject((database: Database) =>
  database
    .select()
    .from(companyCounters)
    .where(eq(companyCounters.companyId, sql.placeholder('companyId')))
    .prepare('find_counter'),
);

/** One statement reads all tables in one snapshot, so no commit can fall between two of them. */
const getPageQuery = memoizeByObject((database: Database) => {
  const companyId = sql.placeholder('companyId');
  const sinceVersion = sql.placeholder('sinceVersion');
  const limit = sql.placeholder('limit');
  const tableQueries = Object.entries(SYNCED_TABLES).map(([entity, syncedTable]) => {
    const { table } = syncedTable;
    // With the limit in a subquery, the planner always reads the index in order. With a constant and outdated
    // statistics, as after a large push, it sorts all remaining rows for every page.
    return sql`(
      select ${entity}::text as entity, ${table.version}, ${buildRecordJson(syncedTable)}::text as record_json
      from ${table}
      where ${table.companyId} = ${companyId} and ${table.version} > ${sinceVersion}
      order by version limit (select ${limit}::integer)
    )`;
  });
  return database
    .select({
      entity: sql<string>`entity`,
      version: sql<string>`version`,
      recordJson: sql<string>`record_json`,
    })
    .from(sql`(${sql.join(tableQueries, sql` union all `)}) as changes`)
    .orderBy(sql`version`)
    .limit(limit)
    .prepare('pull_page');
});

/** Returns a PullResponse as JSON text. Records were validated when written, so they are not parsed again. */
export async function pullChanges(
  database: Database,
  companyId: string,
  { since, limit }: PullQuery,
): Promise<string> {
  const [counter] = await getCounterQuery(database).execute({ companyId });
  if (!counter) {
    throw new ApiError('not_found', `No company has the id ${companyId}`);
  }
  const sinceVersion = requireCurrentEpoch(since ?? null, counter);
  const rows =
    sinceVersion < counter.version
      ? await getPageQuery(database).execute({ companyId, sinceVersion, limit })
      : [];

  const hasMore = rows.length === limit;
  const lastVersion = Number(rows.at(-1)?.version ?? sinceVersion);
  // The counter was read first, so the last page covers every version up to it, unused ones included.
  const version = hasMore ? lastVersion : Math.max(lastVersion, counter.version);
  const cursor = formatCursor({ epoch: counter.epoch, version });
  const changes = rows.map(({ entity, recordJson }) => `{"entity":"${entity}","record":${recordJson}}`);
  return `{"changes":[${changes.join(',')}],"cursor":"${cursor}","hasMore":${hasMore}}`;
}
