import type { Report } from '../../../common/records/report';
import type { SqlExecutor } from '../storage/database';
import { findRecord } from '../storage/recordTables';
import { getReportSubject } from './content/reportSystems';
import { listQueuedReports, type QueuedReport } from './queuedReports';
import { listReportDrafts, type StoredDraft } from './reportDrafts';
import { loadReportSources } from './reportSources';
import { getSentReportStatus, type SentReportStatus } from './sentReports';

export type FrozenReportEntry =
  { type: 'queued'; id: string; queuedReport: QueuedReport } | { type: 'sent'; id: string; report: Report };

/** A report at any stage. */
export type ReportEntry = FrozenReportEntry | ({ type: 'draft'; subject: string } & StoredDraft);

export type ReportStatus = 'draft' | 'pending' | 'rejected' | SentReportStatus;

interface ReportSummary {
  subject: string;
  status: ReportStatus;
  timestamp: string;
  recipient: string | null;
}

export function summarizeReport(entry: ReportEntry): ReportSummary {
  switch (entry.type) {
    case 'draft':
      return { subject: entry.subject, status: 'draft', timestamp: entry.updatedAt, recipient: null };
    case 'queued': {
      const { request, refusal, queuedAt } = entry.queuedReport;
      const status = refusal ? 'rejected' : 'pending';
      return { subject: request.content.subject, status, timestamp: queuedAt, recipient: request.recipient };
    }
    case 'sent': {
      const { subject, sentAt, recipient } = entry.report;
      return { subject, status: getSentReportStatus(entry.report), timestamp: sentAt, recipient };
    }
  }
}

/** The queue is read first, so a report that is sent between the two reads is still found. */
export async function findReportEntry(executor: SqlExecutor, id: string): Promise<FrozenReportEntry | null> {
  const queuedReport = (await listQueuedReports(executor)).find(({ request }) => request.id === id);
  const report = await findRecord(executor, 'report', id);
  if (report) {
    return { type: 'sent', id, report };
  }
  return queuedReport ? { type: 'queued', id, queuedReport } : null;
}

/** The queued reports and drafts of `siteId`, or of every site without it. */
export async function listUnsentEntries(executor: SqlExecutor, siteId?: string): Promise<ReportEntry[]> {
  const entries: ReportEntry[] = [];
  for (const queuedReport of await listQueuedReports(executor)) {
    const { request } = queuedReport;
    // After a lost response, a pull can bring the sent report before the queue repeats its request.
    if ((!siteId || request.siteId === siteId) && !(await findRecord(executor, 'report', request.id))) {
      entries.push({ type: 'queued', id: request.id, queuedReport });
    }
  }
  for (const storedDraft of await listReportDrafts(executor)) {
    const sources = await loadReportSources(executor, storedDraft.draft.composition);
    if (!siteId || sources.site?.id === siteId) {
      entries.push({ type: 'draft', subject: getReportSubject(sources), ...storedDraft });
    }
  }
  return entries;
}
