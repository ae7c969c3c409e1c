import { z } from 'zod';

const errorCodeSchema = z.enum([
  'invalid_request',
  'invalid_code',
  'unsupported_schema_version',
  'checksum_mismatch',
  'unauthorized',
  'forbidden',
  'seat_inactive',
  'membership_ended',
  'quota_exceeded',
  'not_found',
  'epoch_changed',
  'id_conflict',
  'payload_too_large',
  'unsupported_media_type',
  'rate_limited',
  'locked_out',
  'internal_error',
  'unavailable',
  'geocoder_unavailable',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const HTTP_STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 400,
  unsupported_schema_version: 400,
  checksum_mismatch: 400,
  unauthorized: 401,
  forbidden: 403,
  seat_inactive: 403,
  membership_ended: 403,
  quota_exceeded: 403,
  not_found: 404,
  epoch_changed: 409,
  id_conflict: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  locked_out: 429,
  internal_error: 500,
  unavailable: 503,
  geocoder_unavailable: 503,
};

/** The body of every 4xx and 5xx response. A proxy can send any status, so clients act on `code`. */
export const errorBodySchema = z.object({
  code: errorCodeSchema,
  message: z.string().describe('Names the field or limit. It is written for developers.'),
  retryAfterSeconds: z.int().optional().describe('Present with rate_limited and locked_out'),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
