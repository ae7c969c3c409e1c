import { z } from 'zod';
import { createTextSchema, MAX_NAME_LENGTH } from '../text';
import { recordFieldsSchema } from './recordFields';

export const companySchema = recordFieldsSchema.extend({
  name: createTextSchema(MAX_NAME_LENGTH).min(1),
  logoUrl: z
    .string()
    .nullable()
    .describe('A data: URL of a small PNG image, so that it is available offline'),
});
export type Company = z.infer<typeof companySchema>;
