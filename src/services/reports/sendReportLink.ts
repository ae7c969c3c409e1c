import { dequal } from 'dequal';
import type { ReportRequest } from '../../../common/api/reports';
import type { Report } from '../../../common/records/report';
import type { CrewServices } from '../session/crewServices';
import type { SqlExecutor } from '../storage/database';
import { hasPendingSources } from './hasPendingSources';
import { removeReportDraft } from './reportDrafts';
import { postReport } from './reportRequests';
import { storeSentReport } from './sentReports';

/**
 * Returns the draft's previous request if only the id differs, and otherwise stores `request` with the draft.
 * The server may have processed the previous request although its response was lost.
 */
async function deduplicateRequest(
  executor: SqlExecutor,
  draftId: string,
  request: ReportRequest,
): Promise<ReportRequest> {
  const [row] = await executor.getAll<{ json: string }>(
    'SELECT link_request AS json FROM report_drafts WHERE id = ? AND link_request IS NOT NULL',
    [draftId],
  );
  const previousRequest = row && (JSON.parse(row.json) as ReportRequest);
  if (previousRequest && dequal(previousRequest, { ...request, id: previousRequest.id })) {
    return previousRequest;
  }
  await executor.run('UPDATE report_drafts SET link_request = ? WHERE id = ?', [
    JSON.stringify(request),
    draftId,
  ]);
  return request;
}

/** Needs connectivity, because the server issues the link. The stored draft stays until it succeeds. */
export async function sendReportLink(
  { account, api, sync }: Pick<CrewServices, 'account' | 'api' | 'sync'>,
  draftId: string,
  request: ReportRequest,
): Promise<Report> {
  const { database } = account;
  if (await hasPendingSources(database, request)) {
    await sync.syncNow();
  }
  const report = await postReport(api, await deduplicateRequest(database, draftId, request));
  await database.runTransaction(async (transaction) => {
    await storeSentReport(transaction, report);
    await removeReportDraft(transaction, draftId);
  });
  account.invalidateEntities(['report']);
  return report;
}
