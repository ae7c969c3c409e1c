import { z } from 'zod';
import { idSchema, recordFieldsSchema, timestampSchema } from './recordFields';

/** The metadata of an uploaded photo. `createdBy` is the member who took it. */
export const photoSchema = recordFieldsSchema.extend({
  siteId: idSchema.nullable(),
  setId: idSchema.nullable(),
  mediaKey: z.string(),
  takenAt: timestampSchema,
});
export type Photo = z.infer<typeof photoSchema>;
