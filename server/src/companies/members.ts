import { v5 as uuidV5 } from 'uuid';
import type { Member } from '../../../common/records/member';
import type { RecordContent } from '../../../common/records/recordFields';
import { revokeMemberSessions } from '../auth/sessions';
import type { Database } from '../database/database';
import { ApiError } from '../http/ApiError';
import { createInsertFields, createUpdateFields, withCompanyLock } from '../sync/companyLock';
import { OPERATOR_ID } from './companies';
import { findMembershipByEmail, matchMember, type MemberKey } from './membership';
import { members, users } from './tables';

export interface NewMember extends RecordContent<Member> {
  companyId: string;
  email: string;
}

/** A user who is added again after a restore gets the same id, under which their phone holds their work. */
export function deriveUserId(email: string): string {
  return uuidV5(`mailto:${email}`, uuidV5.URL);
}

/** Adds a new or previously removed member. A user belongs to one company at a time. */
export function addMember(
  database: Database,
  { companyId, email, ...content }: NewMember,
): Promise<MemberKey> {
  return withCompanyLock(database, companyId, async (lock) => {
    const { transaction } = lock;
    const previous = await findMembershipByEmail(transaction, email);
    if (previous && !previous.hasEnded) {
      throw new ApiError('invalid_request', `${email} is already a member of ${previous.companyName}`);
    }
    const userId = previous?.userId ?? deriveUserId(email);
    if (!previous) {
      await transaction.insert(users).values({ id: userId, email });
    }

    const row = { ...createInsertFields(lock, { id: userId, createdBy: OPERATOR_ID }), ...content };
    await transaction
      .insert(members)
      .values(row)
      .onConflictDoUpdate({ target: [members.id, members.companyId], set: { ...row, deletedBy: null } });
    // Tokens from an earlier membership, such as the one on a lost phone, must not work again.
    await revokeMemberSessions(transaction, { userId, companyId });
    return { userId, companyId };
  });
}

export async function updateMember(
  database: Database,
  member: MemberKey,
  changes: Partial<
    Pick<typeof members.$inferInsert, 'name' | 'role' | 'seatActive' | 'deleted' | 'deletedBy'>
  >,
): Promise<void> {
  await withCompanyLock(database, member.companyId, (lock) =>
    lock.transaction
      .update(members)
      .set({ ...changes, ...createUpdateFields(lock) })
      .where(matchMember(member)),
  );
}

/** The member's tokens stay, so that each phone gets `membership_ended` and erases the company's data. */
export function removeMember(database: Database, member: MemberKey, deletedBy = OPERATOR_ID): Promise<void> {
  return updateMember(database, member, { deleted: true, deletedBy, seatActive: false });
}
