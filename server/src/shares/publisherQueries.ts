import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import {
  SHARE_CODE_ALPHABET,
  SHARE_CODE_LENGTH,
  SHARE_LIFETIME_HOURS,
  type FrameUpdate,
} from '../../../common/api/shares';
import type { ShareFrame } from '../../../common/sharing/frame';
import { hashToken } from '../auth/sessions';
import type { Queryable } from '../database/database';
import { ApiError } from '../http/ApiError';
import { createPublicToken } from '../pages/publicToken';
import { shares } from './tables';

const MAX_INSERT_ATTEMPT_COUNT = 5;

function createShareCode(): string {
  const getRandomSymbol = (): string => SHARE_CODE_ALPHABET.charAt(randomInt(SHARE_CODE_ALPHABET.length));
  return Array.from({ length: SHARE_CODE_LENGTH }, getRandomSymbol).join('');
}

function matchOwnShare(bearerToken: string, id: string): SQL | undefined {
  return and(
    eq(shares.id, id),
    eq(shares.sessionTokenHash, hashToken(bearerToken)),
    gt(shares.expiresAt, sql`now()`),
  );
}

function createNotFoundError(id: string): ApiError {
  return new ApiError('not_found', `The bearer token has no active share with id ${id}`);
}

/** Replaces the previous share of `bearerToken`, so a repeated request leaves one share. */
export async function createShare(
  queryable: Queryable,
  bearerToken: string,
  frame: ShareFrame,
): Promise<typeof shares.$inferSelect> {
  const sessionTokenHash = hashToken(bearerToken);
  // An insert conflicts when its code is in use, or when a parallel request of the session inserted first.
  for (let attempt = 0; attempt < MAX_INSERT_ATTEMPT_COUNT; attempt += 1) {
    await queryable.delete(shares).where(eq(shares.sessionTokenHash, sessionTokenHash));
    const [share] = await queryable
      .insert(shares)
      .values({
        sessionTokenHash,
        frame,
        code: createShareCode(),
        publicToken: createPublicToken(),
        frameReceivedAt: sql`now()`,
        expiresAt: sql`now() + make_interval(hours => ${SHARE_LIFETIME_HOURS})`,
      })
      .onConflictDoNothing()
      .returning();
    if (share) {
      return share;
    }
  }
  throw new ApiError('unavailable', `The share conflicted in ${MAX_INSERT_ATTEMPT_COUNT} attempts`);
}

/** Stores `frame` unless a later one arrived first. Returns the stored sequence number. */
export async function storeFrame(
  queryable: Queryable,
  bearerToken: string,
  id: string,
  { sequence, frame }: FrameUpdate,
): Promise<number> {
  const isOwnShare = matchOwnShare(bearerToken, id);
  const { rowCount } = await queryable
    .update(shares)
    .set({ sequence, frame, frameReceivedAt: sql`now()` })
    .where(and(isOwnShare, lt(shares.sequence, sequence)));
  if (rowCount) {
    return sequence;
  }
  const [share] = await queryable.select({ sequence: shares.sequence }).from(shares).where(isOwnShare);
  if (!share) {
    throw createNotFoundError(id);
  }
  return share.sequence;
}

export async function deleteShare(queryable: Queryable, bearerToken: string, id: string): Promise<void> {
  const { rowCount } = await queryable.delete(shares).where(matchOwnShare(bearerToken, id));
  if (!rowCount) {
    throw createNotFoundError(id);
  }
}
