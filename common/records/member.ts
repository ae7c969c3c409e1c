import { z } from 'zod';
import { createTextSchema, MAX_NAME_LENGTH } from '../text';
import { recordFieldsSchema } from './recordFields';

export const roleSchema = z.enum(['tech', 'office', 'admin']);
export type Role = z.infer<typeof roleSchema>;

/** `id` is the user id. A removed member is `deleted` and keeps the name that their records show. */
export const memberSchema = recordFieldsSchema.extend({
  name: createTextSchema(MAX_NAME_LENGTH).min(1),
  role: roleSchema,
  seatActive: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;
