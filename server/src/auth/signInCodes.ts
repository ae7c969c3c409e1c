import { createHmac, randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type VerifyRequest,
} from '../../../common/api/auth';
import type { ServerDependencies } from '../dependencies';
import { signInCodes } from './tables';

const MAX_ATTEMPTS_PER_CODE = 5;

/** A plain hash of six digits is reversed by trying them all, so the digest depends on a secret. */
function calculateCodeHmac(secret: string, { email, code }: VerifyRequest): string {
  return createHmac('sha256', secret).update(`${email}:${code}`).digest('base64url');
}

/** Returns a new code, which replaces the user's previous one. */
export async function createSignInCode(
  { database, config }: ServerDependencies,
  email: string,
): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const values = {
    codeHmac: calculateCodeHmac(config.SIGN_IN_CODE_SECRET, { email, code }),
    attemptCount: 0,
    expiresAt: sql`now() + make_interval(mins => ${SIGN_IN_CODE_LIFETIME_MINUTES})`,
  };
  await database
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });
  return code;
}

/** Returns true once for a correct code. The attempt commits first, so parallel guesses share the limit. */
export async function redeemSignInCode(
  { database, config }: ServerDependencies,
  request: VerifyRequest,
): Promise<boolean> {
  const isUserCode = eq(signInCodes.email, request.email);
  const attempt = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        isUserCode,
        lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
        gt(signInCodes.expiresAt, sql`now()`),
      ),
    );
  if (attempt.rowCount === 0) {
    return false;
  }
  const redemption = await database
    .delete(signInCodes)
    .where(and(isUserCode, eq(signInCodes.codeHmac, calculateCodeHmac(config.SIGN_IN_CODE_SECRET, request))));
  return redemption.rowCount === 1;
}
