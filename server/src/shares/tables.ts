import { integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { ShareFrame } from '../../../common/sharing/frame';
import { sessions } from '../auth/tables';
import { isoTimestamp } from '../database/columns';

/** One row holds a share's latest frame. A session has one share at a time, and signing out deletes it. */
export const shares = pgTable('shares', {
  id: uuid('id').primaryKey().defaultRandom(),
  sessionTokenHash: text('session_token_hash')
    .notNull()
    .unique()
    .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
  code: text('code').notNull().unique(),
  publicToken: text('public_token').notNull().unique(),
  sequence: integer('sequence').notNull().default(0),
  frame: json('frame').$type<ShareFrame>().notNull(),
  frameReceivedAt: isoTimestamp('frame_received_at').notNull(),
  expiresAt: isoTimestamp('expires_at').notNull(),
});
