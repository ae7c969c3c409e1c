import type { UnitBaseline } from '../../../common/measurement/diagnosis';
import type { ReadingSet } from '../../../common/records/readingSet';
import { calculateUnitBaseline } from '../diagnosis/calculateUnitBaseline';
import type { SqlExecutor } from '../storage/database';
import { selectRecords } from '../storage/recordTables';
import { canBeHealthy, hasValidSignal, isComparable } from './healthySets';

/** The comparable sets of one unit: one coil in one operating mode. */
export interface EquipmentTrend {
  /** Newest first. */
  readingSets: [ReadingSet, ...ReadingSet[]];
  healthySetCount: number;
  baseline: UnitBaseline | null;
}

/** The most recently measured trend is first. Sets with invalid readings are left out. */
export async function listEquipmentTrends(
  executor: SqlExecutor,
  equipmentId: string,
): Promise<EquipmentTrend[]> {
  const unitSets = await selectRecords(
    executor,
    'reading_set',
    'WHERE equipment_id = ? AND deleted = 0 ORDER BY created_at DESC, id DESC',
    [equipmentId],
  );
  return groupComparableSets(unitSets.filter(hasValidSignal)).map((readingSets) => {
    const healthySets = readingSets.filter((readingSet) => readingSet.isHealthy && canBeHealthy(readingSet));
    return { readingSets, healthySetCount: healthySets.length, baseline: calculateUnitBaseline(healthySets) };
  });
}

function groupComparableSets(readingSets: ReadingSet[]): EquipmentTrend['readingSets'][] {
  const groups: EquipmentTrend['readingSets'][] = [];
  for (const readingSet of readingSets) {
    const group = groups.find(([newestSet]) => isComparable(newestSet, readingSet));
    if (group) {
      group.push(readingSet);
    } else {
      groups.push([readingSet]);
    }
  }
  return groups;
}
