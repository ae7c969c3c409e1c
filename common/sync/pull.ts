import { z } from 'zod';
import { RECORD_SCHEMAS, type Entity, type RecordByEntity } from '../records/entities';
import { cursorSchema } from './cursor';
import { PULL_PAGE_SIZE } from './limits';

export const pullQuerySchema = z.object({
  since: cursorSchema.optional().describe('The cursor of the previous response. Omit it to pull everything.'),
  limit: z.coerce.number().int().min(1).max(PULL_PAGE_SIZE).default(PULL_PAGE_SIZE).describe('The page size'),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

function createChangeSchema<TEntity extends Entity>(
  entity: TEntity,
): z.ZodObject<{ entity: z.ZodLiteral<TEntity>; record: z.ZodType<RecordByEntity[TEntity]> }> {
  return z.object({ entity: z.literal(entity), record: RECORD_SCHEMAS[entity] });
}

export const changeSchema = z.discriminatedUnion('entity', [
  createChangeSchema('site'),
  createChangeSchema('equipment'),
  createChangeSchema('job'),
  createChangeSchema('reading_set'),
  createChangeSchema('photo'),
  createChangeSchema('report'),
  createChangeSchema('member'),
  createChangeSchema('company'),
]);
export type Change = z.infer<typeof changeSchema>;

export const pullResponseSchema = z.object({
  changes: z.array(changeSchema).describe('Current records, tombstones included, in version order'),
  cursor: cursorSchema,
  hasMore: z.boolean(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;
