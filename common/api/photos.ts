import { z } from 'zod';
import { idSchema, timestampSchema } from '../records/recordFields';

export const PHOTO_CONTENT_TYPE = 'image/jpeg';
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;

export const photoVariantSchema = z.enum(['full', 'thumbnail']);
export type PhotoVariant = z.infer<typeof photoVariantSchema>;

/** The longer side of each variant. `full` keeps a nameplate legible; `thumbnail` fills a tile at 3x density. */
export const MAX_PHOTO_SIDE_PX: Record<PhotoVariant, number> = { full: 2048, thumbnail: 480 };
export const PHOTO_JPEG_QUALITY_PERCENT = 80;

export const photoUploadQuerySchema = z
  .object({
    id: idSchema.describe('Chosen by the client. Repeating an upload returns the stored record.'),
    siteId: idSchema.optional(),
    setId: idSchema.optional(),
    takenAt: timestampSchema.refine((time) => Date.parse(time) >= 0, 'must be in 1970 or later'),
    checksum: z.hash('sha256').toLowerCase().describe('The SHA-256 digest of the body, in hexadecimal'),
  })
  .refine(
    ({ siteId, setId }) => (siteId === undefined) !== (setId === undefined),
    'Exactly one of siteId and setId is required',
  );
export type PhotoUploadQuery = z.infer<typeof photoUploadQuerySchema>;

export const photoDownloadQuerySchema = z.object({ variant: photoVariantSchema.default('full') });
