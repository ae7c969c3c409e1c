import { listEquipment } from '../equipment/listEquipment';
import type { RecordStore } from '../storage/recordStore';
import { selectRecords } from '../storage/recordTables';

/** Also deletes the site's equipment and planned jobs. Reading sets and completed jobs are history, and stay. */
export function deleteSite(records: RecordStore, siteId: string): Promise<void> {
  return records.runTransaction(async (writer, transaction) => {
    const jobs = await selectRecords(transaction, 'job', 'WHERE site_id = ? AND deleted = 0', [siteId]);
    for (const job of jobs.filter(({ status }) => status === 'planned')) {
      await writer.remove('job', job.id);
    }
    for (const equipment of await listEquipment(transaction, siteId)) {
      await writer.remove('equipment', equipment.id);
    }
    await writer.remove('site', siteId);
  });
}
