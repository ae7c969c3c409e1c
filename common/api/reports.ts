import { z } from 'zod';
import { idSchema } from '../records/recordFields';
import { reportSchema } from '../records/report';
import { reportCompositionSchema } from '../reports/composition';
import { reportContentSchema } from '../reports/snapshot';
import { emailSchema } from './auth';
import type { PhotoVariant } from './photos';

/** A report of the most sets that the app allows is less than half of this. */
export const MAX_REPORT_BODY_BYTES = 1024 * 1024;

/** The body of POST /reports. The server adds the branding, so that no caller can name another company. */
export const reportRequestSchema = z
  .object({
    id: idSchema.describe('Chosen by the client. Repeating a request returns the stored record.'),
    siteId: idSchema.nullable(),
    channel: reportSchema.shape.channel,
    recipient: emailSchema.nullable(),
    composition: reportCompositionSchema,
    content: reportContentSchema,
  })
  .refine(({ channel, recipient }) => (channel === 'email') === (recipient !== null), {
    path: ['recipient'],
    error: 'must be an address for the channel email, and null for the channel link',
  })
  .refine(({ composition, content }) => composition.photoIds.length === content.photoCaptions.length, {
    path: ['content', 'photoCaptions'],
    error: 'must have one caption for each of composition.photoIds',
  });
export type ReportRequest = z.infer<typeof reportRequestSchema>;

export function getReportPath(publicToken: string): string {
  return `/r/${publicToken}`;
}

/** `reportUrl` is the link of a report, or its path. */
export function getReportPhotoUrl(reportUrl: string, photoIndex: number, variant: PhotoVariant): string {
  return `${reportUrl}/photos/${photoIndex}?variant=${variant}`;
}
