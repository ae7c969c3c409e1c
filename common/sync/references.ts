import type { Entity } from '../records/entities';

export interface RecordReference {
  entity: Entity;
  id: string;
}

const REFERENCE_FIELDS = [
  { field: 'siteId', entity: 'site' },
  { field: 'equipmentId', entity: 'equipment' },
  { field: 'assignee', entity: 'member' },
] as const;

/** The records that `record` points to. Each must exist in the same company, if only as a tombstone. */
export function listReferences(record: Record<string, unknown>): (RecordReference & { field: string })[] {
  return REFERENCE_FIELDS.flatMap(({ field, entity }) => {
    const id = record[field];
    return typeof id === 'string' ? [{ field, entity, id }] : [];
  });
}

export function getRecordKey({ entity, id }: RecordReference): string {
  return `${entity}/${id}`;
}
