import type { UnitBaseline } from '../../../common/measurement/diagnosis';
import { getOperatingMode } from '../../../common/measurement/systemSetup';
import type { ReadingSet } from '../../../common/records/readingSet';
import { calculateUnitBaseline } from '../diagnosis/calculateUnitBaseline';
import type { SqlExecutor } from '../storage/database';
import { selectRecords } from '../storage/recordTables';

/** The fields that decide which sets a measurement is compared with. `id` is absent before it is saved. */
type Measurement = Pick<
  ReadingSet,
  'equipmentId' | 'coilIndex' | 'systemType' | 'refrigerantId' | 'metering'
> &
  Partial<Pick<ReadingSet, 'id'>>;

export function hasValidSignal({ evaluation: { signals, inputErrors } }: ReadingSet): boolean {
  return inputErrors.length === 0 && (signals.superheatK !== null || signals.subcoolingK !== null);
}

/** Invalid readings and an inverter at part load say nothing about the unit's normal values. */
export function canBeHealthy(readingSet: ReadingSet): boolean {
  return hasValidSignal(readingSet) && !readingSet.isInverterOutsideTestMode;
}

/** Each coil of a unit has its own normal values, and a retrofit of refrigerant or metering changes them. */
export function isComparable(first: Measurement, second: Measurement): boolean {
  return (
    first.coilIndex === second.coilIndex &&
    first.refrigerantId === second.refrigerantId &&
    first.metering === second.metering &&
    getOperatingMode(first.systemType) === getOperatingMode(second.systemType)
  );
}

/** The unit's comparable healthy sets, newest first. `measurement` itself is never among them. */
async function listHealthySets(executor: SqlExecutor, measurement: Measurement): Promise<ReadingSet[]> {
  if (measurement.equipmentId === null) {
    return [];
  }
  const markedSets = await selectRecords(
    executor,
    'reading_set',
    `WHERE equipment_id = ? AND deleted = 0 AND record ->> 'isHealthy' ORDER BY created_at DESC, id DESC`,
    [measurement.equipmentId],
  );
  return markedSets.filter(
    (readingSet) =>
      readingSet.id !== measurement.id && canBeHealthy(readingSet) && isComparable(readingSet, measurement),
  );
}

export async function findUnitBaseline(
  executor: SqlExecutor,
  measurement: Measurement,
): Promise<UnitBaseline | null> {
  return calculateUnitBaseline(await listHealthySets(executor, measurement));
}

/** The newest comparable healthy set that was measured before `readingSet`. */
export async function findLastHealthySet(
  executor: SqlExecutor,
  readingSet: ReadingSet,
): Promise<ReadingSet | null> {
  const healthySets = await listHealthySets(executor, readingSet);
  return healthySets.find(({ createdAt }) => createdAt < readingSet.createdAt) ?? null;
}
