import type { Entity, RecordByEntity } from '../../../common/records/entities';
import { isEvaluationCurrent } from '../../../common/sync/mergeReadingSets';
import { evaluateReadingSet } from '../grading/evaluateReadingSet';
import type { SqlExecutor } from '../storage/database';
import { putRecords } from '../storage/recordTables';

export interface EntityRecord {
  entity: Entity;
  record: RecordByEntity[Entity];
}

export function listEntities<TEntity extends Entity>(items: { entity: TEntity }[]): TEntity[] {
  return [...new Set(items.map(({ entity }) => entity))];
}

/** Returns `record` itself, unless it is a reading set whose current readings changed in a merge. */
export function refreshEvaluation(record: EntityRecord['record']): EntityRecord['record'] {
  return 'readings' in record && !record.deleted && !isEvaluationCurrent(record)
    ? { ...record, evaluation: evaluateReadingSet(record) }
    : record;
}

/** Runs one statement per entity. */
export async function putEntityRecords(
  transaction: SqlExecutor,
  entityRecords: EntityRecord[],
): Promise<void> {
  for (const entity of listEntities(entityRecords)) {
    const records = entityRecords.filter((item) => item.entity === entity).map(({ record }) => record);
    await putRecords(transaction, entity, records);
  }
}
