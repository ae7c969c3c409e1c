import type { ReportRequest } from '../../../common/api/reports';
import type { AccountServices } from '../session/accountServices';
import type { SqlExecutor } from '../storage/database';
import { createDraftFromReport, removeReportDraft, saveReportDraft } from './reportDrafts';
import type { ReportRefusal } from './reportRequests';

/** An email report whose content is frozen on the phone until the server has it. */
export interface QueuedReport {
  request: ReportRequest;
  queuedAt: string;
  /** A refused report is not sent again until the user asks. */
  refusal: ReportRefusal | null;
}

/** Returns the oldest first. */
export async function listQueuedReports(executor: SqlExecutor): Promise<QueuedReport[]> {
  const rows = await executor.getAll<Omit<QueuedReport, 'request'> & { request: string }>(
    'SELECT request, queued_at AS queuedAt, refusal FROM queued_reports ORDER BY rowid',
  );
  return rows.map((row) => ({ ...row, request: JSON.parse(row.request) as ReportRequest }));
}

/** Replaces the draft with a queued report. It works offline. */
export async function queueReport(
  account: AccountServices,
  draftId: string,
  request: ReportRequest,
): Promise<void> {
  await account.database.runTransaction(async (transaction) => {
    await transaction.run('INSERT INTO queued_reports (id, queued_at, request) VALUES (?, ?, ?)', [
      request.id,
      new Date().toISOString(),
      JSON.stringify(request),
    ]);
    await removeReportDraft(transaction, draftId);
  });
  account.notifySaved(['report']);
}

export async function setRefusal(
  executor: SqlExecutor,
  id: string,
  refusal: ReportRefusal | null,
): Promise<void> {
  await executor.run('UPDATE queued_reports SET refusal = ? WHERE id = ?', [refusal, id]);
}

export async function removeQueuedReport(executor: SqlExecutor, id: string): Promise<void> {
  await executor.run('DELETE FROM queued_reports WHERE id = ?', [id]);
}

export async function retryQueuedReport(account: AccountServices, id: string): Promise<void> {
  await setRefusal(account.database, id, null);
  account.notifySaved(['report']);
}

/** Turns a queued report back into a draft, whose id is the report's. */
export async function cancelQueuedReport(account: AccountServices, request: ReportRequest): Promise<void> {
  await account.database.runTransaction(async (transaction) => {
    await removeQueuedReport(transaction, request.id);
    await saveReportDraft(transaction, request.id, createDraftFromReport(request));
  });
  account.notifySaved(['report']);
}
