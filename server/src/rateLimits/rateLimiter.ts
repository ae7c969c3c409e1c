import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { ApiError } from '../http/ApiError';
import { rateLimitCounters as counters } from './tables';

/** A fixed window that starts at its first use. Counters are in PostgreSQL, so all instances share them. */
export interface RateLimit {
  /** Identifies the counters and appears in the error message. */
  name: string;
  maxCount: number;
  windowSeconds: number;
  errorCode?: 'locked_out';
}

export const HOUR_SECONDS = 60 * 60;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

/** The key of a limit that counts all callers together. */
export const GLOBAL_KEY = 'global';

function matchCounter(limit: RateLimit, key: string): SQL | undefined {
  return and(eq(counters.limitName, limit.name), eq(counters.key, key));
}

/** Counts one use by `key`, and throws a 429 past the limit. One statement does both, so it has no race. */
export async function consumeRateLimit(queryable: Queryable, limit: RateLimit, key: string): Promise<void> {
  const { name, maxCount, windowSeconds, errorCode = 'rate_limited' } = limit;
  const isExpired = sql`${counters.expiresAt} <= now()`;
  const [counter] = await queryable
    .insert(counters)
    .values({
      limitName: name,
      key,
      count: 1,
      expiresAt: sql`now() + make_interval(secs => ${windowSeconds})`,
    })
    .onConflictDoUpdate({
      target: [counters.limitName, counters.key],
      set: {
        count: sql`case when ${isExpired} then 1 else ${counters.count} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${counters.expiresAt} end`,
      },
    })
    .returning({
      count: counters.count,
      remainingSeconds: sql<number>`ceil(extract(epoch from ${counters.expiresAt} - now()))::integer`,
    });
  if (counter && counter.count > maxCount) {
    const message = `${name} is limited to ${maxCount} in ${windowSeconds} seconds`;
    throw new ApiError(errorCode, message, counter.remainingSeconds);
  }
}

/** Decrements the counter. To limit failures, consume before the attempt and refund after a success. */
export async function refundRateLimit(queryable: Queryable, limit: RateLimit, key: string): Promise<void> {
  await queryable
    .update(counters)
    .set({ count: sql`greatest(${counters.count} - 1, 0)` })
    .where(matchCounter(limit, key));
}

export async function resetRateLimit(queryable: Queryable, limit: RateLimit, key: string): Promise<void> {
  await queryable.delete(counters).where(matchCounter(limit, key));
}
