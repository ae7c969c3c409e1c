import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { SyncedTable } from './syncedTables';

function buildFieldValue(column: PgColumn): SQL {
  return column.getSQLType().startsWith('timestamp')
    ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql`${column}`;
}

/** An expression that converts a row to the JSON of its record. PostgreSQL copies json columns unparsed. */
export function buildRecordJson({ fields }: SyncedTable): SQL {
  const properties = fields.map(
    ({ name, column }) => sql`${buildFieldValue(column)} as ${sql.identifier(name)}`,
  );
  return sql`(select row_to_json(record) from (select ${sql.join(properties, sql`, `)}) as record)`;
}
