import { sql } from 'drizzle-orm';
import type { Database } from '../../../server/src/database/database';

/** Returns the company's rows as text, from every table that has a company_id column. */
export async function readCompanyRows(database: Database, companyId: string) {
  const tables = await database.execute<{ name: string }>(sql`
    select table_name as name from information_schema.columns
    where table_schema = 'public' and column_name = 'company_id'`);
  const queries = tables.rows.map(
    ({ name }) =>
      sql`select stored::text from ${sql.identifier(name)} as stored where company_id = ${companyId}`,
  );
  const { rows } = await database.execute(sql`${sql.join(queries, sql` union all `)} order by 1`);
  return rows;
}
