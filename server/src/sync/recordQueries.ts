import { sql, type SQL } from 'drizzle-orm';
import { pushEntitySchema } from '../../../common/records/entities';
import type { StoredRecord } from '../../../common/sync/pushContext';
import { getRecordKey, type RecordReference } from '../../../common/sync/references';
import { buildBulkInsert } from '../database/bulkInsert';
import type { CompanyLock } from './companyLock';
import { buildRecordJson } from './recordJson';
import { SYNCED_TABLES, type SyncedTable } from './syncedTables';

/** Returns the company's records among `references` by record key, with one statement for all entities. */
export async function findRecords(
  { transaction, companyId }: CompanyLock,
  references: RecordReference[],
): Promise<Map<string, StoredRecord>> {
  const tableQueries = Object.entries(SYNCED_TABLES).flatMap(([entity, syncedTable]) => {
    const { table } = syncedTable;
    const ids = new Set(references.filter((reference) => reference.entity === entity).map(({ id }) => id));
    // LIMIT forces one primary key lookup per id. With outdated statistics, a join scans the whole company.
    const query = sql`
      select found.* from unnest(${sql.param([...ids])}::uuid[]) as requested(id), lateral (
        select ${entity}::text as entity, ${buildRecordJson(syncedTable)} as record,
          ${table.installationId} as "installationId"
        from ${table} where ${table.id} = requested.id and ${table.companyId} = ${companyId} limit 1
      ) as found`;
    return ids.size > 0 ? [query] : [];
  });
  if (tableQueries.length === 0) {
    return new Map();
  }
  const { rows } = await transaction.execute<Readonly<StoredRecord>>(
    sql.join(tableQueries, sql` union all `),
  );
  return new Map(rows.map((row) => [getRecordKey({ entity: row.entity, id: row.record.id }), row]));
}

/** One statement for each entity in `writes`. `userId` is recorded as the member who deleted a record. */
export function buildRecordUpserts(writes: StoredRecord[], userId: string): SQL[] {
  return pushEntitySchema.options.flatMap((entity) => {
    const entityWrites = writes.filter((write) => write.entity === entity);
    return entityWrites.length > 0 ? [buildUpsert(SYNCED_TABLES[entity], entityWrites, userId)] : [];
  });
}

function buildUpsert({ table, fields }: SyncedTable, writes: StoredRecord[], userId: string): SQL {
  const records: Record<string, unknown>[] = writes.map(({ record }) => record);
  const replacedValues = [
    ...fields.map(({ name, column }) => ({ column, values: records.map((record) => record[name]) })),
    { column: table.installationId, values: writes.map(({ installationId }) => installationId) },
  ];
  const deletedBy = {
    column: table.deletedBy,
    values: records.map(({ deleted }) => (deleted ? userId : null)),
  };
  const assignments = replacedValues.map(({ column }) => `"${column.name}" = excluded."${column.name}"`);

  return sql`
    ${buildBulkInsert(table, [...replacedValues, deletedBy])}
    on conflict (id, company_id) do update
    set ${sql.raw(assignments.join(', '))},
      deleted_by = coalesce(${table.deletedBy}, excluded.deleted_by)`;
}
