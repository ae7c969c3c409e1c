import { z } from 'zod';
import { pushEntitySchema, type PushEntity, type RecordByEntity } from '../records/entities';
import { equipmentSchema } from '../records/equipment';
import { jobSchema } from '../records/job';
import { readingSetSchema } from '../records/readingSet';
import { idSchema, recordFieldsSchema, timestampSchema } from '../records/recordFields';
import { siteSchema } from '../records/site';
import { cursorSchema } from './cursor';
import { MAX_PUSH_ITEM_COUNT } from './limits';

export type PushRecord = RecordByEntity[PushEntity];

export const pushRecordSchema = z.union([readingSetSchema, equipmentSchema, jobSchema, siteSchema]);

/** PostgreSQL ignores the case of a UUID and JavaScript does not, so only one spelling is accepted. */
const lowercaseIdSchema = idSchema.lowercase();

/** An Outbox item. It is immutable: the retry of a rejected or conflicting item needs a new `id`. */
export const pushItemSchema = z.object({
  id: lowercaseIdSchema,
  entity: pushEntitySchema,
  recordId: lowercaseIdSchema,
  op: z.enum(['upsert', 'delete']),
  baseVersion: z.int().min(0).describe('The version that was edited. 0: new, or requeued in a new epoch.'),
  updatedAt: timestampSchema.describe('The time of the edit'),
  clock: z.enum(['phone', 'server']).optional().describe('The clock of updatedAt. The default is phone.'),
  payload: z.looseObject({}).describe('The whole record. A delete is the record with `deleted: true`.'),
});
export type PushItem = z.infer<typeof pushItemSchema>;

/** Validates the envelope only, so that an invalid item is rejected without its batch. */
export const pushRequestSchema = z.object({
  installationId: lowercaseIdSchema,
  sentAt: timestampSchema.describe("The time of this attempt on the phone's clock"),
  schemaVersion: z.int().min(1),
  cursor: cursorSchema.nullable().describe("The phone's cursor, for the epoch check. null: it has none."),
  items: z.array(z.looseObject({ id: lowercaseIdSchema }).describe('A PushItem')).max(MAX_PUSH_ITEM_COUNT),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

const serverFieldsSchema = recordFieldsSchema.omit({ id: true, deleted: true });

const rejectionReasonSchema = z.enum(['invalid', 'forbidden', 'missing_parent', 'item_id_reused']);
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;

const pushResultSchema = z.union([
  z
    .object({ itemId: idSchema, outcome: z.literal('applied'), serverFields: serverFieldsSchema })
    .describe('Stored as sent. The current record is the payload with serverFields.'),
  z
    .object({
      itemId: idSchema,
      outcome: z.literal('applied'),
      record: pushRecordSchema,
      overwrittenRecord: pushRecordSchema.optional().describe('The concurrent edit that lost to this item'),
    })
    .describe('Accepted, but the current record can differ from the payload'),
  z
    .object({ itemId: idSchema, outcome: z.literal('conflict'), record: pushRecordSchema })
    .describe('The item lost to a later edit or a deletion. Its new readings are in the record.'),
  z.object({
    itemId: idSchema,
    outcome: z.literal('rejected'),
    reason: rejectionReasonSchema,
    message: z.string(),
    record: pushRecordSchema.nullable().describe('null: the server has no such record'),
  }),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

export const pushResponseSchema = z.object({
  results: z.array(pushResultSchema).describe('One per item, in the order of the request'),
  cursor: cursorSchema.describe(
    "Store it with the results. If the phone was up to date, it is past this push's changes.",
  ),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;
