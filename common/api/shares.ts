import { z } from 'zod';
import { idSchema, timestampSchema } from '../records/recordFields';
import { shareFrameSchema } from '../sharing/frame';
import { typedCodeSchema } from './typedCode';

export const SHARE_LIFETIME_HOURS = 2;
export const SHARE_CODE_LENGTH = 6;

/** Omits 0, O, 1, I and L, and the letters that resemble another symbol: B (8), S (5), U (V) and Z (2). */
export const SHARE_CODE_ALPHABET = '23456789ACDEFGHJKMNPQRTVWXY';

/** Parsing normalizes case and removes separators: "k7m 4xq" becomes "K7M4XQ". */
export const shareCodeSchema = typedCodeSchema
  .toUpperCase()
  .regex(new RegExp(`^[${SHARE_CODE_ALPHABET}]{${SHARE_CODE_LENGTH}}$`));

/** The body of POST /shares. */
export const shareRequestSchema = z.object({ frame: shareFrameSchema });

export const shareSchema = z.object({
  id: idSchema,
  code: z.string(),
  link: z.url(),
  qrPayload: z.string(),
  expiresAt: timestampSchema,
});
export type Share = z.infer<typeof shareSchema>;

/** The body of PUT /shares/:id/frame. */
export const frameUpdateSchema = shareRequestSchema.extend({
  sequence: z.int32().min(1).describe('A frame is ignored unless this is above the stored sequence number'),
});
export type FrameUpdate = z.infer<typeof frameUpdateSchema>;

export const frameUpdateResponseSchema = z.object({ storedSequence: z.int() });

export const stopShareResponseSchema = z.object({ isStopped: z.literal(true) });

/** The body of POST /shares/lookup. */
export const codeLookupSchema = z.object({ code: shareCodeSchema });
export type CodeLookup = z.infer<typeof codeLookupSchema>;

/** The response of POST /shares/lookup, and the parameters of a viewer's routes. */
export const viewerTokenSchema = z.object({
  token: z.string().describe("The last segment of the share's link"),
});

/** The response of GET /s/:token/frame. */
export const latestFrameSchema = z.object({
  companyName: z.string(),
  frame: shareFrameSchema,
  ageMs: z.int().describe('The time since the server received the frame'),
});
export type LatestFrame = z.infer<typeof latestFrameSchema>;
