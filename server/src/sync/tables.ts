import { sql } from 'drizzle-orm';
import { bigint, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { ItemOutcome } from '../../../common/sync/pushContext';
import { companies } from '../companies/tables';
import { isoTimestamp } from '../database/columns';

/** `version` is the last version that was given to a record of the company. */
export const companyCounters = pgTable('company_counters', {
  companyId: uuid('company_id')
    .primaryKey()
    .references(() => companies.id),
  epoch: uuid('epoch').notNull().defaultRandom(),
  version: bigint('version', { mode: 'number' }).notNull(),
});

/** The item log: one row for each Outbox item that a push has processed. */
export const pushedItems = pgTable(
  'pushed_items',
  {
    companyId: uuid('company_id').notNull(),
    itemId: uuid('item_id').notNull(),
    userId: uuid('user_id').notNull(),
    receivedAt: isoTimestamp('received_at')
      .notNull()
      .default(sql`now()`),
    payloadHash: text('payload_hash').notNull(),
    result: json('result').$type<ItemOutcome>().notNull(),
    losingPayload: json('losing_payload'),
  },
  (table) => [primaryKey({ columns: [table.itemId, table.companyId] })],
);
