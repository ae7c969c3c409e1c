import type { Entity, RecordByEntity } from '../../../common/records/entities';
import { normalizeSearchText } from '../../../common/text';
import type { SqlExecutor, SqlValue } from './database';

interface RecordTable<TRecord> {
  name: string;
  /** The columns that queries filter or sort by, each with the function that derives its value. */
  queryColumns: Record<string, (record: TRecord) => SqlValue>;
}

function createSearchText(...fields: string[]): string {
  return normalizeSearchText(fields.join('\n'));
}

export const RECORD_TABLES: { [TEntity in Entity]: RecordTable<RecordByEntity[TEntity]> } = {
  reading_set: {
    name: 'reading_sets',
    queryColumns: {
      created_at: (readingSet) => readingSet.createdAt,
      site_id: (readingSet) => readingSet.siteId,
      equipment_id: (readingSet) => readingSet.equipmentId,
      search_text: (readingSet) => createSearchText(readingSet.label, readingSet.coilName, readingSet.notes),
    },
  },
  site: { name: 'sites', queryColumns: { search_text: (site) => createSearchText(site.name, site.address) } },
  equipment: { name: 'equipment', queryColumns: { site_id: (equipment) => equipment.siteId } },
  job: {
    name: 'jobs',
    queryColumns: {
      site_id: (job) => job.siteId,
      scheduled_for: (job) => job.scheduledFor,
      assignee: (job) => job.assignee,
    },
  },
  photo: {
    name: 'photos',
    queryColumns: { site_id: (photo) => photo.siteId, set_id: (photo) => photo.setId },
  },
  report: {
    name: 'reports',
    queryColumns: { site_id: (report) => report.siteId, sent_at: (report) => report.sentAt },
  },
  member: { name: 'members', queryColumns: {} },
  company: { name: 'companies', queryColumns: {} },
};

/** Inserts or replaces `records` in one statement. SQLite's parameter limit allows about 4,000 records. */
export async function putRecords<TEntity extends Entity>(
  executor: SqlExecutor,
  entity: TEntity,
  records: readonly RecordByEntity[TEntity][],
): Promise<void> {
  if (records.length === 0) {
    return;
  }
  const table: RecordTable<RecordByEntity[TEntity]> = RECORD_TABLES[entity];
  const columnNames = ['id', 'deleted', 'record', ...Object.keys(table.queryColumns)];
  const rowPlaceholder = `(${columnNames.map(() => '?').join(', ')})`;
  const parameters = records.flatMap((record) => [
    record.id,
    Number(record.deleted),
    JSON.stringify(record),
    ...Object.values(table.queryColumns).map((getValue) => getValue(record)),
  ]);
  await executor.run(
    `INSERT OR REPLACE INTO ${table.name} (${columnNames.join(', ')})
     VALUES ${records.map(() => rowPlaceholder).join(', ')}`,
    parameters,
  );
}

/** `clauses` is the SQL that follows the table name, such as `WHERE deleted = 0 AND site_id = ?`. */
export async function selectRecords<TEntity extends Entity>(
  executor: SqlExecutor,
  entity: TEntity,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<RecordByEntity[TEntity][]> {
  const rows = await executor.getAll<{ record: string }>(
    `SELECT record FROM ${RECORD_TABLES[entity].name} ${clauses}`,
    parameters,
  );
  return rows.map((row) => JSON.parse(row.record) as RecordByEntity[TEntity]);
}

export interface FindOptions {
  includeDeleted?: boolean;
}

/** Returns null for a record that is unknown or, by default, deleted. */
export async function findRecord<TEntity extends Entity>(
  executor: SqlExecutor,
  entity: TEntity,
  id: string,
  { includeDeleted = false }: FindOptions = {},
): Promise<RecordByEntity[TEntity] | null> {
  const [record] = await selectRecords(executor, entity, 'WHERE id = ?', [id]);
  return record && (includeDeleted || !record.deleted) ? record : null;
}
