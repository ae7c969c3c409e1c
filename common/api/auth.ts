import { z } from 'zod';
import { roleSchema } from '../records/member';
import { idSchema } from '../records/recordFields';
import { typedCodeSchema } from './typedCode';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

/** RFC 5321 limits a path to 256 characters, including its angle brackets. */
const MAX_EMAIL_LENGTH = 254;

/** Parsing normalizes the address: " Sam@Shop.com " becomes "sam@shop.com". */
export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).check(z.email());

export const signInCodeSchema = typedCodeSchema.regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`));

/** The body of POST /auth/code. */
export const codeRequestSchema = z.object({ email: emailSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** The body of POST /auth/verify. */
export const verifyRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

/** The response of GET /auth/member. POST /auth/sign-out and POST /auth/leave have no body. */
export const currentMemberSchema = z.object({
  userId: idSchema,
  email: z.string(),
  name: z.string(),
  role: roleSchema,
  seatActive: z.boolean(),
  companyId: idSchema,
  companyName: z.string(),
});
export type CurrentMember = z.infer<typeof currentMemberSchema>;

export const verifyResponseSchema = z.object({
  token: z.string().describe('Send it as `Authorization: Bearer <token>`'),
  member: currentMemberSchema,
});
export type VerifyResponse = z.infer<typeof verifyResponseSchema>;
