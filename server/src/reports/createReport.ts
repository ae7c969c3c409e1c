import type { CurrentMember } from '../../../common/api/auth';
import { getReportPath, type ReportRequest } from '../../../common/api/reports';
import type { Report } from '../../../common/records/report';
import { withActiveSeatLock } from '../auth/withActiveSeatLock';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { createPublicToken } from '../pages/publicToken';
import { createInsertFields } from '../sync/companyLock';
import { enqueueTask } from '../tasks/task';
import { consumeReportLimits } from './reportLimits';
import { findReport } from './reportQueries';
import { getBranding, getMediaKeys, requireSyncedSources } from './reportSources';
import { sendReportEmailTask } from './sendReportEmailTask';
import { reports, type ReportRow } from './tables';

function requireSameRequest(report: ReportRow, { id, recipient, composition, content }: ReportRequest): void {
  const storedFields = [report.recipient, report.composition, report.snapshot.content];
  // The request schema ordered the keys of both, so equal values serialize equally.
  if (JSON.stringify(storedFields) !== JSON.stringify([recipient, composition, content])) {
    throw new ApiError('id_conflict', `id: the report ${id} was sent with another recipient or content`);
  }
}

/** Freezes the report and queues its email in one transaction. A retry returns the stored report. */
export function createReport(
  { database, config }: ServerDependencies,
  caller: CurrentMember,
  request: ReportRequest,
): Promise<Report> {
  const { id, siteId, channel, recipient, composition, content } = request;
  const key = { companyId: caller.companyId, id };

  return withActiveSeatLock(database, caller, async (lock) => {
    const earlierReport = await findReport(lock.transaction, key);
    if (earlierReport) {
      requireSameRequest(earlierReport, request);
      return earlierReport;
    }
    await consumeReportLimits(lock.transaction, caller, channel);
    await requireSyncedSources(lock, request);

    const recordFields = createInsertFields(lock, { id, createdBy: caller.userId });
    const publicToken = createPublicToken();
    const report = {
      ...recordFields,
      siteId,
      subject: content.subject,
      composition,
      sentAt: recordFields.createdAt,
      channel,
      recipient,
      publicToken,
      link: config.PUBLIC_URL + getReportPath(publicToken),
      deliveryState: channel === 'email' ? 'queued' : 'sent',
      revokedAt: null,
    } satisfies Report;
    await lock.transaction.insert(reports).values({
      ...report,
      snapshot: { content, branding: await getBranding(lock) },
      mediaKeys: await getMediaKeys(lock, composition.photoIds),
    });
    if (channel === 'email') {
      await enqueueTask(lock.transaction, sendReportEmailTask, key);
    }
    return report;
  });
}
