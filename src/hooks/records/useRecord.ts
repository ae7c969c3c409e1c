import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Entity, RecordByEntity } from '../../../common/records/entities';
import { useAccount } from '../../contexts/AccountContext';
import { findRecord, type FindOptions } from '../../services/storage/recordTables';

/** The data is null when `id` is null, or when the record is deleted or has not been pulled yet. */
export function useRecord<TEntity extends Entity>(
  entity: TEntity,
  id: string | null,
  options?: FindOptions,
): UseQueryResult<RecordByEntity[TEntity] | null> {
  const { database } = useAccount();

  return useQuery({
    queryKey: [entity, id, options],
    queryFn: () => (id === null ? null : findRecord(database, entity, id, options)),
  });
}
