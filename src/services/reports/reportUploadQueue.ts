import type { ReportRequest } from '../../../common/api/reports';
import type { ApiClient } from '../api/apiClient';
import type { DeviceAdapters } from '../device/deviceAdapters';
import type { AccountServices } from '../session/accountServices';
import type { UploadQueue } from '../sync/uploadQueue';
import { hasPendingSources } from './hasPendingSources';
import { listQueuedReports, removeQueuedReport, setRefusal } from './queuedReports';
import { getReportRefusal, postReport } from './reportRequests';
import { storeSentReport } from './sentReports';

export function createReportUploadQueue(
  { database, invalidateEntities }: AccountServices,
  { pdfExporter }: Pick<DeviceAdapters, 'pdfExporter'>,
): UploadQueue {
  /** Reads the queue again for each report, so that one which the user has just cancelled is not sent. */
  async function findNextRequest(): Promise<ReportRequest | undefined> {
    for (const { request, refusal } of await listQueuedReports(database)) {
      if (!refusal && !(await hasPendingSources(database, request))) {
        return request;
      }
    }
    return undefined;
  }

  async function sendRequest(api: ApiClient, request: ReportRequest): Promise<void> {
    try {
      const report = await postReport(api, request);
      await database.runTransaction(async (transaction) => {
        await storeSentReport(transaction, report);
        await removeQueuedReport(transaction, request.id);
      });
    } catch (error) {
      const refusal = getReportRefusal(error);
      if (!refusal) {
        throw error;
      }
      await setRefusal(database, request.id, refusal);
    }
    invalidateEntities(['report']);
  }

  return {
    async sendPending(api) {
      for (let request = await findNextRequest(); request; request = await findNextRequest()) {
        await sendRequest(api, request);
      }
    },
    countPending: async () => (await database.getAll('SELECT id FROM queued_reports')).length,
    eraseFiles: () => Promise.resolve(pdfExporter.deleteFiles()),
  };
}
