import type { ReportRequest } from '../../../common/api/reports';
import type { ApiClient } from '../api/apiClient';
import type { DeviceAdapters } from '../device/deviceAdapters';
import type { AccountServices } from '../session/accountServices';
import type { UploadQueue } from '../sync/uploadQueue';
import { hasPendingSources } from './hasPendingSources';
import { listQueuedReports, markPosted, removeQueuedReport, setRefusal } from './queuedReports';
import { getReportRefusal, postReport } from './reportRequests';
import { storeSentReport } from './sentReports';

export function createReportUploadQueue(
  { database, invalidateEntities }: AccountServices,
  { pdfExporter }: Pick<DeviceAdapters, 'pdfExporter'>,
): UploadQueue {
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
  }

  return {
    async sendPending(api) {
      for (const { request, refusal } of await listQueuedReports(database)) {
        const isReady = !refusal && !(await hasPendingSources(database, request));
        if (isReady && (await markPosted(database, request.id))) {
          await sendRequest(api, request).finally(() => invalidateEntities(['report']));
        }
      }
    },
    countPending: async () => (await database.getAll('SELECT id FROM queued_reports')).length,
    eraseFiles: () => Promise.resolve(pdfExporter.deleteFiles()),
  };
}
