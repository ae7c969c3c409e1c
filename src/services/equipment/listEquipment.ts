import type { Equipment } from '../../../common/records/equipment';
import type { SqlExecutor } from '../storage/database';
import { selectRecords } from '../storage/recordTables';

/** Sorted by name, with "RTU-2" before "RTU-10". */
export async function listEquipment(executor: SqlExecutor, siteId: string): Promise<Equipment[]> {
  const units = await selectRecords(executor, 'equipment', 'WHERE site_id = ? AND deleted = 0', [siteId]);
  const collator = new Intl.Collator(undefined, { numeric: true });
  return units.sort((first, second) => collator.compare(first.name, second.name));
}
