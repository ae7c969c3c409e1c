import { randomUUID } from 'node:crypto';
import type { ReportRequest } from '../../../common/api/reports';
import { reportSchema } from '../../../common/records/report';
import { buildReadingSet } from '../buildReadingSet';
import { buildComposition, buildUniformContent } from '../buildReport';
import { createProtocolClient } from './createProtocolClient';
import type { TestServer } from './startTestServer';

interface ReportOptions extends Partial<ReportRequest> {
  /** The value of every text field of the content. */
  text?: string;
  photoIds?: string[];
}

/** Syncs a reading set and returns a valid request for a report of it. A `recipient` makes it an email. */
export async function arrangeReportRequest(
  server: TestServer,
  token: string,
  { text, photoIds = [], ...overrides }: ReportOptions = {},
): Promise<ReportRequest> {
  const readingSet = await createProtocolClient(server, token).save('reading_set', buildReadingSet());
  return {
    id: randomUUID(),
    siteId: null,
    channel: overrides.recipient ? 'email' : 'link',
    recipient: null,
    composition: buildComposition({ readingSetIds: [readingSet.id], photoIds }),
    content: { ...buildUniformContent(text), photoCaptions: photoIds.map(() => 'Photo') },
    ...overrides,
  };
}

/** Sends a report, expects it to be accepted, and returns its record. */
export async function sendTestReport(server: TestServer, token: string, options?: ReportOptions) {
  const body = await arrangeReportRequest(server, token, options);
  return reportSchema.parse(await createProtocolClient(server, token).sendRequest('/reports', body));
}
