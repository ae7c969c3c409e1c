import { useTranslation } from 'react-i18next';
import { useRecord } from './useRecord';

/** Also names a deleted record. Returns undefined when `id` is null or the record is not loaded. */
export function useRecordName(
  entity: 'site' | 'equipment' | 'member',
  id: string | null,
): string | undefined {
  const { t } = useTranslation();
  const { data: record } = useRecord(entity, id, { includeDeleted: true });
  return record?.deleted ? t('work.removedName', { name: record.name }) : record?.name;
}
