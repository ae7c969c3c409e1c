import { z } from 'zod';
import { idSchema } from '../records/recordFields';
import { createTextSchema } from '../text';

export const MAX_REPORT_SET_COUNT = 50;
export const MAX_REPORT_PHOTO_COUNT = 30;
export const MAX_REPORT_TEXT_LENGTH = 2000;

const reportTextSchema = createTextSchema(MAX_REPORT_TEXT_LENGTH);

/** What the technician selected and wrote. The app builds the report's content from it. */
export const reportCompositionSchema = z.object({
  readingSetIds: z.array(idSchema).min(1).max(MAX_REPORT_SET_COUNT),
  photoIds: z.array(idSchema).max(MAX_REPORT_PHOTO_COUNT),
  message: reportTextSchema,
  recommendation: reportTextSchema.describe('Replaces the standard recommendations unless it is empty'),
  comparesSets: z
    .boolean()
    .nullable()
    .describe('Whether sets of the same system are a before and after. null: decided by their labels.'),
});
export type ReportComposition = z.infer<typeof reportCompositionSchema>;
