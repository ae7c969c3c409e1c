import { hash, randomBytes } from 'node:crypto';
import { and, eq, gt, sql } from 'drizzle-orm';
import { MEMBERSHIP_COLUMNS, type MemberKey, type Membership } from '../companies/membership';
import { companies, members, users } from '../companies/tables';
import type { Queryable } from '../database/database';
import { memoizeByObject } from '../database/memoizeByObject';
import { sessions } from './tables';

const TOKEN_BYTES = 32;
const IDLE_EXPIRY = sql`now() + interval '90 days'`;

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(queryable: Queryable, { userId, companyId }: MemberKey): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await queryable
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId, companyId, expiresAt: IDLE_EXPIRY });
  return token;
}

const getSessionQuery = memoizeByObject((queryable: Queryable) =>
  queryable
    .select({
      membership: MEMBERSHIP_COLUMNS,
      // Extending once a day keeps almost every request read-only.
      needsExtension: sql<boolean>`${sessions.expiresAt} < ${IDLE_EXPIRY} - interval '1 day'`,
    })
    .from(sessions)
    .innerJoin(members, and(eq(members.id, sessions.userId), eq(members.companyId, sessions.companyId)))
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(companies, eq(companies.id, sessions.companyId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), gt(sessions.expiresAt, sql`now()`)))
    .prepare('find_session'),
);

/** Returns the present state of the token's membership, or undefined if the token is unknown or expired. */
export async function authenticateToken(
  queryable: Queryable,
  token: string,
): Promise<Membership | undefined> {
  const tokenHash = hashToken(token);
  const [session] = await getSessionQuery(queryable).execute({ tokenHash });
  if (session?.needsExtension) {
    await queryable.update(sessions).set({ expiresAt: IDLE_EXPIRY }).where(eq(sessions.tokenHash, tokenHash));
  }
  return session?.membership;
}

export async function revokeSession(queryable: Queryable, token: string): Promise<void> {
  await queryable.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}

export async function revokeMemberSessions(queryable: Queryable, member: MemberKey): Promise<void> {
  await queryable
    .delete(sessions)
    .where(and(eq(sessions.userId, member.userId), eq(sessions.companyId, member.companyId)));
}
