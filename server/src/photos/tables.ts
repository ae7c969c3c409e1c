import { sql } from 'drizzle-orm';
import { bigint, check, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns';
import { readingSets, sites } from '../records/tables';
import { createRecordKeys, createRecordReference, recordColumns } from '../sync/recordColumns';

export const photos = pgTable(
  'photos',
  {
    ...recordColumns,
    siteId: uuid('site_id'),
    setId: uuid('set_id'),
    mediaKey: text('media_key').notNull(),
    takenAt: isoTimestamp('taken_at').notNull(),
    /** The SHA-256 digest of the upload, which distinguishes a retry from a reused id. */
    checksum: text('checksum').notNull(),
  },
  (table) => [
    ...createRecordKeys(table),
    createRecordReference('photos_site_fk', [table.siteId, table.companyId], sites),
    createRecordReference('photos_reading_set_fk', [table.setId, table.companyId], readingSets),
    check('photos_one_parent', sql`num_nonnulls(${table.siteId}, ${table.setId}) = 1`),
  ],
);
export type PhotoRow = typeof photos.$inferSelect;

/** A running total, so that the quota check does not slow down as photos accumulate. Deleted photos count. */
export const photoUsage = pgTable('photo_usage', {
  companyId: uuid('company_id').primaryKey(),
  byteCount: bigint('byte_count', { mode: 'number' }).notNull(),
});
