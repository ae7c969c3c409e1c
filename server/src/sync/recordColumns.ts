import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  foreignKey,
  primaryKey,
  unique,
  uuid,
  text,
  type AnyPgColumn,
  type ForeignKeyBuilder,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns';

/** The columns of every synced table. The last three are not part of the record. */
export const recordColumns = {
  companyId: uuid('company_id').notNull(),
  id: uuid('id').notNull(),
  version: bigint('version', { mode: 'number' }).notNull(),
  createdAt: isoTimestamp('created_at').notNull(),
  createdBy: text('created_by').notNull(),
  updatedAt: isoTimestamp('updated_at').notNull(),
  deleted: boolean('deleted').notNull(),
  deletedBy: text('deleted_by'),
  receivedAt: isoTimestamp('received_at')
    .notNull()
    .default(sql`now()`),
  installationId: uuid('installation_id'),
};

export type RecordColumns = Record<keyof typeof recordColumns, AnyPgColumn>;

/** The primary key includes the company, so equal ids in two companies are two rows. Pull uses the index. */
export function createRecordKeys(table: RecordColumns): PgTableExtraConfigValue[] {
  return [primaryKey({ columns: [table.id, table.companyId] }), unique().on(table.companyId, table.version)];
}

/** A foreign key that can only point to a record of the same company. */
export function createRecordReference(
  name: string,
  columns: [parentId: AnyPgColumn, companyId: AnyPgColumn],
  parent: RecordColumns,
): ForeignKeyBuilder {
  return foreignKey({ name, columns, foreignColumns: [parent.id, parent.companyId] });
}
