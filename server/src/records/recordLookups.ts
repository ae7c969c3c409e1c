import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { idSchema } from '../../../common/records/recordFields';
import type { Queryable } from '../database/database';
import { ApiError } from '../http/ApiError';
import type { RecordColumns } from '../sync/recordColumns';

/** The primary key of every synced table. */
export const rowKeySchema = z.object({ companyId: idSchema, id: idSchema });
export type RowKey = z.infer<typeof rowKeySchema>;

export function matchRecord(table: RecordColumns, { companyId, id }: RowKey): SQL | undefined {
  return and(eq(table.id, id), eq(table.companyId, companyId));
}

export function matchRecords(table: RecordColumns, companyId: string, ids: string[]): SQL | undefined {
  return and(inArray(table.id, ids), eq(table.companyId, companyId));
}

/** Returns the row of each id, in the order of `ids`. `fieldName` is the request field that holds them. */
export function requireRows<TRow extends { id: unknown }>(
  rows: TRow[],
  ids: string[],
  fieldName: string,
): TRow[] {
  return ids.map((id) => {
    const row = rows.find((candidate) => candidate.id === id.toLowerCase());
    if (!row) {
      throw new ApiError('not_found', `${fieldName}: the company has no record with the id ${id}`);
    }
    return row;
  });
}

/** A tombstone counts, so that a photo or report that was queued offline survives the deletion of its site. */
export async function requireRecords(
  queryable: Queryable,
  companyId: string,
  references: { fieldName: string; table: PgTable & RecordColumns; ids: string[] }[],
): Promise<void> {
  for (const { fieldName, table, ids } of references.filter((reference) => reference.ids.length > 0)) {
    const rows = await queryable
      .select({ id: table.id })
      .from(table)
      .where(matchRecords(table, companyId, ids));
    requireRows(rows, ids, fieldName);
  }
}
