import { z } from 'zod';
import { createTextSchema, MAX_DESCRIPTION_LENGTH } from '../text';
import { idSchema, recordFieldsSchema, timestampSchema } from './recordFields';

/** An entry of the crew's schedule. */
export const jobSchema = recordFieldsSchema.extend({
  siteId: idSchema,
  equipmentId: idSchema.nullable(),
  scheduledFor: timestampSchema,
  assignee: idSchema.nullable().describe('The user id of a member. null: unassigned.'),
  status: z.enum(['planned', 'done']),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
});
export type Job = z.infer<typeof jobSchema>;
