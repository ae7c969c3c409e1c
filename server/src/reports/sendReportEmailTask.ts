import type { Report } from '../../../common/records/report';
import { listMemberships, matchMember } from '../companies/membership';
import type { Database } from '../database/database';
import { matchRecord, rowKeySchema, type RowKey } from '../records/recordLookups';
import { createUpdateFields, withCompanyLock } from '../sync/companyLock';
import type { Task } from '../tasks/task';
import { createReportEmail } from './createReportEmail';
import { requireReport } from './reportQueries';
import { reports } from './tables';

function setDeliveryState(
  database: Database,
  key: RowKey,
  deliveryState: Report['deliveryState'],
): Promise<void> {
  return withCompanyLock(database, key.companyId, async (lock) => {
    await lock.transaction
      .update(reports)
      .set({ ...createUpdateFields(lock), deliveryState })
      .where(matchRecord(reports, key));
  });
}

/** A failure between sending and recording it sends the email again, with the same link. */
export const sendReportEmailTask: Task<RowKey> = {
  name: 'send_report_email',
  payloadSchema: rowKeySchema,
  // The attempts span about 22 hours.
  maxAttempts: 13,
  async run(key, { database, mailer }, attempt) {
    const report = await requireReport(database, key);
    if (report.deliveryState !== 'queued') {
      return;
    }
    const [sender] = await listMemberships(database, matchMember({ ...key, userId: report.createdBy }));
    if (report.revokedAt || !report.recipient || !sender) {
      return setDeliveryState(database, key, 'failed');
    }

    const email = createReportEmail(report, report.recipient, sender);
    const outcome = await mailer.sendEmail(email).catch(async (error: unknown) => {
      if (attempt.isLast) {
        await setDeliveryState(database, key, 'failed');
      }
      throw error;
    });
    await setDeliveryState(database, key, outcome === 'sent' ? 'sent' : 'failed');
  },
};
