import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

export interface ColumnValues {
  column: PgColumn;
  /** One value per row. */
  values: unknown[];
}

function buildArrayParameter({ column, values }: ColumnValues): SQL {
  const sqlType = column.getSQLType();
  if (sqlType !== 'json') {
    return sql`${sql.param(values)}::${sql.raw(sqlType)}[]`;
  }
  // An array literal would escape every quote. JSON text has no line break, so one line per row needs none.
  const lines = values.map((value) => JSON.stringify(value)).join('\n');
  return sql`string_to_array(${lines}, chr(10), 'null')::json[]`;
}

/** An INSERT with one array parameter per column. Building and planning it cost the same for any row count. */
export function buildBulkInsert(table: PgTable, columnValues: ColumnValues[]): SQL {
  const columnNames = columnValues.map(({ column }) => `"${column.name}"`);
  return sql`
    insert into ${table} (${sql.raw(columnNames.join(', '))})
    select * from unnest(${sql.join(columnValues.map(buildArrayParameter), sql`, `)})`;
}
