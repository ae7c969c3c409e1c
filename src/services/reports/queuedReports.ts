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
  /** When the request last started. null if the server certainly does not have the report. */
  postedAt: string | null;
}

/** Returns the oldest first. */
export async function listQueuedReports(executor: SqlExecutor): Promise<QueuedReport[]> {
  const rows = await executor.getAll<Omit<QueuedReport, 'request'> & { request: string }>(
    'SELECT request, queued_at AS queuedAt, refusal, posted_at AS postedAt FROM queued_reports ORDER BY rowid',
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

/** Call before the request starts. Resolves to false if the report has been cancelled. */
export async function markPosted(executor: SqlExecutor, id: string): Promise<boolean> {
  const rows = await executor.getAll('UPDATE queued_reports SET posted_at = ? WHERE id = ? RETURNING id', [
    new Date().toISOString(),
    id,
  ]);
  return rows.length > 0;
}

export async function setRefusal(
  executor: SqlExecutor,
  id: string,
  refusal: ReportRefusal | null,
): Promise<void> {
  await executor.run('UPDATE queued_reports SET refusal = ?, posted_at = NULL WHERE id = ?', [refusal, id]);
}

export async function removeQueuedReport(executor: SqlExecutor, id: string): Promise<void> {
  await executor.run('DELETE FROM queued_reports WHERE id = ?', [id]);
}

export async function retryQueuedReport(account: AccountServices, id: string): Promise<void> {
  await setRefusal(account.database, id, null);
  account.notifySaved(['report']);
}

/**
 * Turns a queued report back into a draft, whose id is the report's. Resolves to false once its request has
 * started, because the server may then send the email.
 */
export async function cancelQueuedReport(account: AccountServices, request: ReportRequest): Promise<boolean> {
  const isCancelled = await account.database.runTransaction(async (transaction) => {
    const rows = await transaction.getAll(
      'DELETE FROM queued_reports WHERE id = ? AND posted_at IS NULL RETURNING id',
      [request.id],
    );
    if (rows.length > 0) {
      await saveReportDraft(transaction, request.id, createDraftFromReport(request));
    }
    return rows.length > 0;
  });
  account.notifySaved(['report']);
  return isCancelled;
}
