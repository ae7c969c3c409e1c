import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { CurrentMember } from '../../../common/api/auth';
import type { Queryable } from '../database/database';
import { ApiError } from '../http/ApiError';
import { companies, members, users } from './tables';

export type MemberKey = Pick<CurrentMember, 'userId' | 'companyId'>;

export interface Membership extends CurrentMember {
  hasEnded: boolean;
}

/** The selection for a query that joins `members`, `users` and `companies`. */
export const MEMBERSHIP_COLUMNS = {
  userId: members.id,
  email: users.email,
  name: members.name,
  role: members.role,
  seatActive: members.seatActive,
  companyId: members.companyId,
  companyName: companies.name,
  hasEnded: members.deleted,
};

export function matchMember({ userId, companyId }: MemberKey): SQL | undefined {
  return and(eq(members.id, userId), eq(members.companyId, companyId));
}

/** Current memberships come first, then ended ones, the latest first. */
export function listMemberships(queryable: Queryable, condition: SQL | undefined): Promise<Membership[]> {
  return queryable
    .select(MEMBERSHIP_COLUMNS)
    .from(members)
    .innerJoin(users, eq(users.id, members.id))
    .innerJoin(companies, eq(companies.id, members.companyId))
    .where(condition)
    .orderBy(members.deleted, desc(members.updatedAt));
}

/** Returns the user's current membership or, without one, the membership that ended last. */
export async function findMembershipByEmail(
  queryable: Queryable,
  email: string,
): Promise<Membership | undefined> {
  const [membership] = await listMemberships(queryable, eq(users.email, email));
  return membership;
}

export function requireCurrentMember(membership: Membership | undefined): CurrentMember {
  if (!membership || membership.hasEnded) {
    throw new ApiError('membership_ended', 'The user is no longer a member of the company');
  }
  return membership;
}

export function requireActiveSeat(membership: Membership | undefined): CurrentMember {
  const member = requireCurrentMember(membership);
  if (!member.seatActive) {
    throw new ApiError('seat_inactive', 'The member has no active seat');
  }
  return member;
}
