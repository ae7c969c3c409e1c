import type { ReadingSet } from '../../../common/records/readingSet';
import type { MeasurementSetup } from '../measurement/measurementDraft';
import type { SqlExecutor } from '../storage/database';
import { findRecord } from '../storage/recordTables';
import { findUnitBaseline } from './healthySets';

export type EquipmentFields = Pick<ReadingSet, 'siteId' | 'equipmentId' | 'unitBaseline'>;

/**
 * The site, equipment and baseline of a set that is about to be saved. A draft outlives a change of account,
 * so its site can be unknown here. The server would refuse that set, so it is saved unattached.
 */
export async function resolveEquipmentFields(
  executor: SqlExecutor,
  setup: MeasurementSetup,
  coilIndex: number,
): Promise<EquipmentFields> {
  const { siteId, equipmentId } = setup;
  const site = siteId && (await findRecord(executor, 'site', siteId, { includeDeleted: true }));
  if (!site) {
    return { siteId: null, equipmentId: null, unitBaseline: null };
  }
  return { siteId, equipmentId, unitBaseline: await findUnitBaseline(executor, { ...setup, coilIndex }) };
}
