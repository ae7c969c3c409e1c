import { getTableName, sql, type SQL } from 'drizzle-orm';
import type { SyncedTable } from './syncedTables';

const ISO_8601_FORMAT = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

/** An expression that converts a row to the JSON of its record. PostgreSQL copies json columns unparsed. */
export function buildRecordJson({ table, fields }: SyncedTable): SQL {
  const properties = fields.map(({ name, column }) => {
    const value = `"${getTableName(table)}"."${column.name}"`;
    return column.getSQLType().startsWith('timestamp')
      ? `to_char(${value} at time zone 'UTC', ${ISO_8601_FORMAT}) as "${name}"`
      : `${value} as "${name}"`;
  });
  return sql.raw(`(select row_to_json(record) from (select ${properties.join(', ')}) as record)`);
}
