import type { Report } from '../../../common/records/report';
import type { CrewServices } from '../session/crewServices';
import type { SqlExecutor } from '../storage/database';
import { findRecord, putRecords, selectRecords } from '../storage/recordTables';
import { combineConditions, createEqualityCondition, NOT_DELETED } from '../storage/sqlConditions';
import { requestRevocation } from './reportRequests';

export const REPORT_PAGE_SIZE = 30;

export type SentReportStatus = Report['deliveryState'] | 'shared' | 'revoked';

export function getSentReportStatus({ revokedAt, channel, deliveryState }: Report): SentReportStatus {
  if (revokedAt) {
    return 'revoked';
  }
  return channel === 'link' ? 'shared' : deliveryState;
}

/** Returns the page after `previousReport`, newest first. */
export function listSentReports(
  executor: SqlExecutor,
  siteId?: string,
  previousReport?: Report,
): Promise<Report[]> {
  const { sql, parameters } = combineConditions([
    NOT_DELETED,
    createEqualityCondition('site_id', siteId),
    previousReport && {
      sql: '(sent_at, id) < (?, ?)',
      parameters: [previousReport.sentAt, previousReport.id],
    },
  ]);
  const clauses = `WHERE ${sql} ORDER BY sent_at DESC, id DESC LIMIT ${REPORT_PAGE_SIZE}`;
  return selectRecords(executor, 'report', clauses, parameters);
}

/** Stores a response, unless a pull during the request has stored a later version. */
export async function storeSentReport(transaction: SqlExecutor, report: Report): Promise<void> {
  const storedReport = await findRecord(transaction, 'report', report.id);
  if (!storedReport || storedReport.version < report.version) {
    await putRecords(transaction, 'report', [report]);
  }
}

/** Needs connectivity. It is not queued, so that a link never looks revoked while it still opens. */
export async function revokeReport({ api, account }: CrewServices, reportId: string): Promise<void> {
  const report = await requestRevocation(api, reportId);
  await account.database.runTransaction((transaction) => storeSentReport(transaction, report));
  account.invalidateEntities(['report']);
}
