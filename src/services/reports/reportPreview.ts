import { reportRequestSchema, type ReportRequest } from '../../../common/api/reports';
import type { SqlExecutor } from '../storage/database';
import { buildReportContent } from './content/buildReportContent';
import type { ReportLocale } from './content/reportLocale';
import type { ReportDraft } from './reportDrafts';
import { findSelectionError, loadReportSources } from './reportSources';

/** What the technician sees before sending, and what is then frozen. */
export type ReportPreview = Pick<ReportRequest, 'siteId' | 'composition' | 'content'>;

/** Resolves to null if the sets have been deleted or moved to different sites since they were selected. */
export async function createReportPreview(
  executor: SqlExecutor,
  locale: ReportLocale,
  composition: ReportDraft['composition'],
): Promise<ReportPreview | null> {
  const sources = await loadReportSources(executor, composition);
  if (findSelectionError(sources.readingSets)) {
    return null;
  }
  return {
    siteId: sources.site?.id ?? null,
    composition: sources.composition,
    content: buildReportContent(locale, sources),
  };
}

export function createReportRequest(
  id: string,
  preview: ReportPreview,
  { channel, recipient }: ReportDraft,
): ReportRequest {
  return reportRequestSchema.parse({
    ...preview,
    id,
    channel,
    recipient: channel === 'email' ? recipient : null,
  });
}
