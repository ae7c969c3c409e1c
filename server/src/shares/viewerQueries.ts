import { and, eq, gt, not, sql } from 'drizzle-orm';
import type { LatestFrame } from '../../../common/api/shares';
import { sessions } from '../auth/tables';
import { companies, members } from '../companies/tables';
import type { Queryable } from '../database/database';
import { memoizeByObject } from '../database/memoizeByObject';
import { ApiError } from '../http/ApiError';
import { isPublicToken } from '../pages/publicToken';
import {
  consumeRateLimit,
  GLOBAL_KEY,
  HOUR_SECONDS,
  refundRateLimit,
  type RateLimit,
} from '../rateLimits/rateLimiter';
import { shares } from './tables';

export const WRONG_CODES_PER_ADDRESS: RateLimit = {
  name: 'wrong_share_codes_per_address',
  maxCount: 20,
  windowSeconds: HOUR_SECONDS,
};

/** With 1,000 active shares among 27^6 codes, guessing at this rate finds one in about 16 days. */
export const WRONG_CODES_IN_TOTAL: RateLimit = {
  name: 'wrong_share_codes_in_total',
  maxCount: 1000,
  windowSeconds: HOUR_SECONDS,
};

/** A share is active until it expires or its publisher loses the membership or seat. */
function createShareFinder(
  keyName: 'publicToken' | 'code',
): (queryable: Queryable, key: string) => Promise<(LatestFrame & { token: string }) | undefined> {
  const getQuery = memoizeByObject((queryable: Queryable) =>
    queryable
      .select({
        token: shares.publicToken,
        companyName: companies.name,
        frame: shares.frame,
        ageMs: sql<number>`greatest(extract(epoch from now() - ${shares.frameReceivedAt}) * 1000, 0)::integer`,
      })
      .from(shares)
      .innerJoin(sessions, eq(sessions.tokenHash, shares.sessionTokenHash))
      .innerJoin(members, and(eq(members.id, sessions.userId), eq(members.companyId, sessions.companyId)))
      .innerJoin(companies, eq(companies.id, sessions.companyId))
      .where(
        and(
          eq(shares[keyName], sql.placeholder('key')),
          gt(shares.expiresAt, sql`now()`),
          members.seatActive,
          not(members.deleted),
        ),
      )
      .prepare(`find_share_by_${keyName}`),
  );
  return async (queryable, key) => (await getQuery(queryable).execute({ key }))[0];
}

const findShareByToken = createShareFinder('publicToken');
const findShareByCode = createShareFinder('code');

export async function findLatestFrame(queryable: Queryable, token: string): Promise<LatestFrame | undefined> {
  return isPublicToken(token) ? findShareByToken(queryable, token) : undefined;
}

/** Exchanges a code for the token of the share's link. Only wrong codes count against the limits. */
export async function exchangeShareCode(
  queryable: Queryable,
  code: string,
  clientAddress: string,
): Promise<string> {
  // The address comes first, so that one blocked client cannot exhaust the global limit.
  await consumeRateLimit(queryable, WRONG_CODES_PER_ADDRESS, clientAddress);
  await consumeRateLimit(queryable, WRONG_CODES_IN_TOTAL, GLOBAL_KEY);
  const share = await findShareByCode(queryable, code);
  if (!share) {
    throw new ApiError('not_found', 'No active share has this code');
  }
  await refundRateLimit(queryable, WRONG_CODES_PER_ADDRESS, clientAddress);
  await refundRateLimit(queryable, WRONG_CODES_IN_TOTAL, GLOBAL_KEY);
  return share.token;
}
