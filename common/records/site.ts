import { z } from 'zod';
import { createTextSchema, MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '../text';
import { recordFieldsSchema } from './recordFields';

export const siteSchema = recordFieldsSchema.extend({
  name: createTextSchema(MAX_NAME_LENGTH).min(1),
  address: createTextSchema(MAX_DESCRIPTION_LENGTH),
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
});
export type Site = z.infer<typeof siteSchema>;
