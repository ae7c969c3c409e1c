import { randomUUID } from 'node:crypto';
import { queueReport } from '../../src/services/reports/queuedReports';
import { buildComposition, buildUniformContent } from './buildReport';

/** Queues an email report of `readingSet` to a new address, and returns its request. */
export async function queueTestReport(phone, readingSet) {
  const request = {
    id: randomUUID(),
    siteId: readingSet.siteId,
    channel: 'email',
    recipient: `${randomUUID()}@home.example`,
    composition: buildComposition({ readingSetIds: [readingSet.id] }),
    content: { ...buildUniformContent(), photoCaptions: [] },
  };
  await queueReport(phone.account, request.id, request);
  return request;
}
