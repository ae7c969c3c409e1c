import { z } from 'zod';

export const idSchema = z.uuid();

/** UTC with milliseconds, as Date.toISOString writes it, so that timestamps sort as text. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

/** The author of records that are saved while signed out. */
export const LOCAL_USER_ID = 'local';

/** The fields of every synced record. The server overwrites companyId, createdBy and version. */
export const recordFieldsSchema = z.object({
  id: idSchema,
  companyId: idSchema.nullable(),
  createdAt: timestampSchema,
  createdBy: z.string().max(36),
  updatedAt: timestampSchema,
  version: z
    .int()
    .min(0)
    .describe("The company's change counter at the last write. 0 before the first sync."),
  deleted: z.boolean(),
});
export type RecordFields = z.infer<typeof recordFieldsSchema>;

/** The part of a record that its author supplies. */
export type RecordContent<TRecord> = Omit<TRecord, keyof RecordFields>;
