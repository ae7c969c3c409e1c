import { json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Report } from '../../../common/records/report';
import type { ReportBranding, ReportContent } from '../../../common/reports/snapshot';
import { isoTimestamp } from '../database/columns';
import { sites } from '../records/tables';
import { createRecordKeys, createRecordReference, recordColumns } from '../sync/recordColumns';

/** The trigger `reports_are_frozen` allows only the delivery state to change, and one revocation. */
export const reports = pgTable(
  'reports',
  {
    ...recordColumns,
    siteId: uuid('site_id'),
    subject: text('subject').notNull(),
    composition: json('composition').$type<Report['composition']>().notNull(),
    sentAt: isoTimestamp('sent_at').notNull(),
    channel: text('channel').$type<Report['channel']>().notNull(),
    recipient: text('recipient'),
    publicToken: text('public_token').notNull().unique(),
    link: text('link').notNull(),
    deliveryState: text('delivery_state').$type<Report['deliveryState']>().notNull(),
    revokedAt: isoTimestamp('revoked_at'),
    snapshot: json('snapshot').$type<{ content: ReportContent; branding: ReportBranding }>().notNull(),
    /** In the order of the snapshot's photo captions. */
    mediaKeys: text('media_keys').array().notNull(),
  },
  (table) => [
    ...createRecordKeys(table),
    createRecordReference('reports_site_fk', [table.siteId, table.companyId], sites),
  ],
);
export type ReportRow = typeof reports.$inferSelect;
