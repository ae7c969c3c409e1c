import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns';

export const rateLimitCounters = pgTable(
  'rate_limit_counters',
  {
    limitName: text('limit_name').notNull(),
    key: text('key').notNull(),
    count: integer('count').notNull(),
    expiresAt: isoTimestamp('expires_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.limitName, table.key] })],
);
