import { z } from 'zod';
import { idSchema, recordFieldsSchema, timestampSchema } from './recordFields';

/** A sent report as it is listed. Its snapshot stays on the server. */
export const reportSchema = recordFieldsSchema.extend({
  siteId: idSchema.nullable(),
  title: z.string(),
  sentAt: timestampSchema,
  channel: z.enum(['link', 'email']),
  recipient: z.string().nullable(),
  publicToken: z.string(),
  deliveryState: z.enum(['queued', 'sent', 'failed']),
  revokedAt: timestampSchema.nullable(),
});
export type Report = z.infer<typeof reportSchema>;
