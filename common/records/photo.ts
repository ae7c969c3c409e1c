import { z } from 'zod';
import { canEditReadingSet } from './permissions';
import { idSchema, recordFieldsSchema, timestampSchema } from './recordFields';

/** A photo's metadata. It has either a `siteId` or a `setId`, and `createdBy` is the member who took it. */
export const photoSchema = recordFieldsSchema.extend({
  siteId: idSchema.nullable().describe("Null for a reading set's photo, which follows its set to any site"),
  setId: idSchema.nullable(),
  mediaKey: z.string().nullable().describe('Null on the phone until the photo is uploaded'),
  takenAt: timestampSchema,
});
export type Photo = z.infer<typeof photoSchema>;

/** As with a reading set: its author, the office and an admin. */
export const canDeletePhoto = canEditReadingSet;
