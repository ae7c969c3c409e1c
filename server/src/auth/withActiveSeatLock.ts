import type { CurrentMember } from '../../../common/api/auth';
import { listMemberships, matchMember, requireActiveSeat, type MemberKey } from '../companies/membership';
import type { Database } from '../database/database';
import { withCompanyLock, type CompanyLock } from '../sync/companyLock';

/**
 * `withCompanyLock` for a write on behalf of `caller`. The membership is read again under the lock, because
 * the member can be removed, or lose the seat or role, while the request uploads or waits.
 */
export function withActiveSeatLock<TResult>(
  database: Database,
  caller: MemberKey,
  write: (lock: CompanyLock, member: CurrentMember) => Promise<TResult>,
): Promise<TResult> {
  return withCompanyLock(database, caller.companyId, async (lock) => {
    const [membership] = await listMemberships(lock.transaction, matchMember(caller));
    return write(lock, requireActiveSeat(membership));
  });
}
