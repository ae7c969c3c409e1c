import type { VerifyRequest, VerifyResponse } from '../../../common/api/auth';
import { findMembershipByEmail, requireCurrentMember } from '../companies/membership';
import type { Database } from '../database/database';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import {
  consumeRateLimit,
  DAY_SECONDS,
  GLOBAL_KEY,
  HOUR_SECONDS,
  refundRateLimit,
  resetRateLimit,
  type RateLimit,
} from '../rateLimits/rateLimiter';
import { enqueueTask } from '../tasks/task';
import { sendSignInCodeTask } from './sendSignInCodeTask';
import { createSession } from './sessions';
import { redeemSignInCode } from './signInCodes';

const CODES_PER_EMAIL: RateLimit = { name: 'codes_per_email', maxCount: 5, windowSeconds: HOUR_SECONDS };
const CODES_PER_IP: RateLimit = { name: 'codes_per_ip', maxCount: 100, windowSeconds: HOUR_SECONDS };
const CODES_IN_TOTAL: RateLimit = { name: 'codes_in_total', maxCount: 10_000, windowSeconds: HOUR_SECONDS };
const ATTEMPTS_PER_IP: RateLimit = { name: 'sign_ins_per_ip', maxCount: 300, windowSeconds: HOUR_SECONDS };

/** Holds the chance of guessing one account's code to about 0.4 % a year. */
const FAILURES_PER_EMAIL: RateLimit = {
  name: 'failed_sign_ins_per_email',
  maxCount: 10,
  windowSeconds: DAY_SECONDS,
  errorCode: 'locked_out',
};

export async function requestSignInCode(database: Database, email: string, ipAddress: string): Promise<void> {
  await consumeRateLimit(database, CODES_PER_IP, ipAddress);
  await consumeRateLimit(database, CODES_PER_EMAIL, email);
  await consumeRateLimit(database, CODES_IN_TOTAL, GLOBAL_KEY);
  await enqueueTask(database, sendSignInCodeTask, { email }, email);
}

/** An unknown address fails and locks out exactly as a known one does. */
export async function signIn(
  dependencies: ServerDependencies,
  request: VerifyRequest,
  ipAddress: string,
): Promise<VerifyResponse> {
  const { database } = dependencies;
  await consumeRateLimit(database, ATTEMPTS_PER_IP, ipAddress);
  await consumeRateLimit(database, FAILURES_PER_EMAIL, request.email);
  if (!(await redeemSignInCode(dependencies, request))) {
    throw new ApiError('invalid_code', 'The code is wrong, expired or already used');
  }
  await refundRateLimit(database, FAILURES_PER_EMAIL, request.email);
  await resetRateLimit(database, CODES_PER_EMAIL, request.email);

  const member = requireCurrentMember(await findMembershipByEmail(database, request.email));
  return { token: await createSession(database, member), member };
}

export async function clearLockout(database: Database, email: string): Promise<void> {
  await resetRateLimit(database, FAILURES_PER_EMAIL, email);
  await resetRateLimit(database, CODES_PER_EMAIL, email);
}
