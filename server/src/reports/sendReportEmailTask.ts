import { z } from 'zod';
import type { Report } from '../../../common/records/report';
import { listMemberships, matchMember } from '../companies/membership';
import type { Database } from '../database/database';
import { matchRecord } from '../photos/photoQueries';
import { createUpdateFields, withCompanyLock } from '../sync/companyLock';
import type { Task } from '../tasks/task';
import { createReportEmail } from './createReportEmail';
import { reportKeySchema, requireReport, type ReportKey } from './reportQueries';
import { reports } from './tables';

/** nodemailer's error for a permanent refusal of the address, which no retry changes. */
const rejectedRecipientSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number().min(500),
});

function setDeliveryState(
  database: Database,
  key: ReportKey,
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
export const sendReportEmailTask: Task<ReportKey> = {
  name: 'send_report_email',
  payloadSchema: reportKeySchema,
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

    try {
      await mailer.sendEmail(createReportEmail(report, report.recipient, sender));
    } catch (error) {
      if (rejectedRecipientSchema.safeParse(error).success) {
        return setDeliveryState(database, key, 'failed');
      }
      if (attempt.isLast) {
        await setDeliveryState(database, key, 'failed');
      }
      throw error;
    }
    await setDeliveryState(database, key, 'sent');
  },
};
