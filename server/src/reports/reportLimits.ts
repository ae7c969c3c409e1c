import type { CurrentMember } from '../../../common/api/auth';
import type { Report } from '../../../common/records/report';
import type { Queryable } from '../database/database';
import { consumeRateLimit, DAY_SECONDS, type RateLimit } from '../rateLimits/rateLimiter';

export const REPORT_LIMITS = {
  reportsPerMember: { name: 'reports_per_member', maxCount: 500, windowSeconds: DAY_SECONDS },
  emailsPerMember: { name: 'report_emails_per_member', maxCount: 100, windowSeconds: DAY_SECONDS },
  emailsPerCompany: { name: 'report_emails_per_company', maxCount: 2000, windowSeconds: DAY_SECONDS },
} satisfies Record<string, RateLimit>;

/** Call in the transaction that inserts the report, so that a refused report does not count. */
export async function consumeReportLimits(
  transaction: Queryable,
  { userId, companyId }: CurrentMember,
  channel: Report['channel'],
): Promise<void> {
  await consumeRateLimit(transaction, REPORT_LIMITS.reportsPerMember, userId);
  if (channel === 'email') {
    await consumeRateLimit(transaction, REPORT_LIMITS.emailsPerMember, userId);
    await consumeRateLimit(transaction, REPORT_LIMITS.emailsPerCompany, companyId);
  }
}
