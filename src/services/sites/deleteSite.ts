import { listEquipment } from '../equipment/listEquipment';
import { listPlannedJobs } from '../schedule/listJobs';
import type { RecordStore } from '../storage/recordStore';

/** Also deletes the site's equipment and planned jobs. Reading sets and completed jobs are history, and stay. */
export function deleteSite(records: RecordStore, siteId: string): Promise<void> {
  return records.runTransaction(async (writer, transaction) => {
    for (const job of await listPlannedJobs(transaction, siteId)) {
      await writer.remove('job', job.id);
    }
    for (const equipment of await listEquipment(transaction, siteId)) {
      await writer.remove('equipment', equipment.id);
    }
    await writer.remove('site', siteId);
  });
}
