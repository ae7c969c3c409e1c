import { PHOTO_CONTENT_TYPE } from '../../../common/api/photos';
import type { ReportRequest } from '../../../common/api/reports';
import { reportSchema, type Report } from '../../../common/records/report';
import { reportSnapshotSchema } from '../../../common/reports/snapshot';
import { TRANSFER_TIMEOUT_MS, type ApiClient } from '../api/apiClient';
import { getApiFailure, type ApiFailure } from '../api/apiFailure';
import { createPhotoDataUrl, type ReportDocument } from './reportPdf';

/** Why the server refused a report. Repeating the request at once would not help. */
export type ReportRefusal = 'not_synced' | 'rate_limited' | 'refused';

const REFUSALS: Partial<Record<ApiFailure['code'], ReportRefusal>> = {
  not_found: 'not_synced',
  rate_limited: 'rate_limited',
  id_conflict: 'refused',
  invalid_request: 'refused',
  payload_too_large: 'refused',
};

export function getReportRefusal(error: unknown): ReportRefusal | undefined {
  const code = getApiFailure(error)?.code;
  return code && REFUSALS[code];
}

export function postReport(api: ApiClient, request: ReportRequest): Promise<Report> {
  return api.requestJson('POST /reports', reportSchema, { json: request });
}

export function requestRevocation(api: ApiClient, reportId: string): Promise<Report> {
  return api.requestJson(`POST /reports/${reportId}/revoke`, reportSchema);
}

/** The photos come through the public link, which also serves deleted ones. A revoked report has none. */
export async function fetchSentDocument(api: ApiClient, report: Report): Promise<ReportDocument> {
  const photoIds = report.revokedAt ? [] : report.composition.photoIds;
  const options = { query: { variant: 'thumbnail' }, timeoutMs: TRANSFER_TIMEOUT_MS };
  const [snapshot, ...photos] = await Promise.all([
    api.requestJson(`GET /reports/${report.id}/snapshot`, reportSnapshotSchema),
    ...photoIds.map((_photoId, index) =>
      api.requestBytes(`GET /r/${report.publicToken}/photos/${index}`, PHOTO_CONTENT_TYPE, options),
    ),
  ]);
  return { snapshot, photoDataUrls: photos.map(createPhotoDataUrl) };
}
