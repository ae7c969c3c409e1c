import { z } from 'zod';
import { reportCompositionSchema } from '../reports/composition';
import { canEditReadingSet } from './permissions';
import { idSchema, recordFieldsSchema, timestampSchema } from './recordFields';

/** A sent report as it is listed. Its snapshot stays on the server. */
export const reportSchema = recordFieldsSchema.extend({
  siteId: idSchema.nullable(),
  subject: z.string().describe('The name of the site or job. It can be empty.'),
  composition: reportCompositionSchema,
  sentAt: timestampSchema,
  channel: z.enum(['link', 'email']),
  recipient: z.string().nullable(),
  publicToken: z.string(),
  link: z.string(),
  deliveryState: z
    .enum(['queued', 'sent', 'failed'])
    .describe('`sent`: the link was issued, or the SMTP server accepted the email'),
  revokedAt: timestampSchema.nullable(),
});
export type Report = z.infer<typeof reportSchema>;

/** As with a reading set: its sender, the office and an admin. */
export const canRevokeReport = canEditReadingSet;
