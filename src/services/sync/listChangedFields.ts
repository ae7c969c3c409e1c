import { dequal } from 'dequal';
import { recordFieldsSchema } from '../../../common/records/recordFields';

/** No edit is lost in these: the server sets them, readings are merged, and the evaluation is derived. */
const IGNORED_FIELDS = new Set<string>([...recordFieldsSchema.keyof().options, 'readings', 'evaluation']);

/** Returns the names of the user's fields in which two versions of a record differ. */
export function listChangedFields(record: Record<string, unknown>, other: Record<string, unknown>): string[] {
  return Object.keys(record).filter(
    (field) => !IGNORED_FIELDS.has(field) && !dequal(record[field], other[field]),
  );
}
