import type { CurrentMember } from '../../../common/api/auth';
import { canRevokeReport, type Report } from '../../../common/records/report';
import type { Database } from '../database/database';
import { ApiError } from '../http/ApiError';
import { matchRecord } from '../records/recordLookups';
import { createUpdateFields, withCompanyLock } from '../sync/companyLock';
import { requireReport } from './reportQueries';
import { reports } from './tables';

/** Needs no seat: links stay readable after a seat lapses, so it must stay possible to revoke them. */
export function revokeReport(database: Database, caller: CurrentMember, id: string): Promise<Report> {
  const key = { companyId: caller.companyId, id };
  return withCompanyLock(database, caller.companyId, async (lock) => {
    const report = await requireReport(lock.transaction, key);
    if (!canRevokeReport(caller, report)) {
      throw new ApiError('forbidden', 'Only its sender, the office or an admin can revoke a report');
    }
    if (report.revokedAt) {
      return report;
    }
    const updateFields = createUpdateFields(lock);
    const changes = { ...updateFields, revokedAt: updateFields.updatedAt };
    await lock.transaction.update(reports).set(changes).where(matchRecord(reports, key));
    return { ...report, ...changes };
  });
}
