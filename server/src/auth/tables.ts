import { index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { members, users } from '../companies/tables';
import { isoTimestamp } from '../database/columns';
import { createRecordReference } from '../sync/recordColumns';

/** A user has one code at a time. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text('email')
    .primaryKey()
    .references(() => users.email),
  codeHmac: text('code_hmac').notNull(),
  attemptCount: smallint('attempt_count').notNull(),
  expiresAt: isoTimestamp('expires_at').notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    userId: uuid('user_id').notNull(),
    companyId: uuid('company_id').notNull(),
    expiresAt: isoTimestamp('expires_at').notNull(),
  },
  (table) => [
    createRecordReference('sessions_member_fk', [table.userId, table.companyId], members),
    index().on(table.userId),
  ],
);
