import { not } from 'drizzle-orm';
import { boolean, foreignKey, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { Role } from '../../../common/records/member';
import { createRecordKeys, recordColumns } from '../sync/recordColumns';

/** A company syncs as a record of itself, so `id` equals `companyId`. */
export const companies = pgTable(
  'companies',
  { ...recordColumns, name: text('name').notNull(), logoUrl: text('logo_url') },
  (table) => [...createRecordKeys(table), unique().on(table.id)],
);

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
});

/** `id` is the user id. A removed member stays as a tombstone. */
export const members = pgTable(
  'members',
  {
    ...recordColumns,
    name: text('name').notNull(),
    role: text('role').$type<Role>().notNull(),
    seatActive: boolean('seat_active').notNull(),
  },
  (table) => [
    ...createRecordKeys(table),
    foreignKey({ columns: [table.id], foreignColumns: [users.id] }),
    foreignKey({ columns: [table.companyId], foreignColumns: [companies.id] }),
    uniqueIndex('members_one_company_per_user').on(table.id).where(not(table.deleted)),
  ],
);
