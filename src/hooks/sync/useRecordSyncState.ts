import { useQuery } from '@tanstack/react-query';
import type { PushEntity } from '../../../common/records/entities';
import { useAccount } from '../../contexts/AccountContext';
import { getRecordSyncState, type RecordSyncState } from '../../services/sync/recordSyncState';

/** undefined while it loads, and in the signed-out account, which never syncs. */
export function useRecordSyncState(entity: PushEntity, id: string): RecordSyncState | undefined {
  const { database, companyId } = useAccount();
  const { data } = useQuery({
    queryKey: [entity, id, 'syncState'],
    queryFn: () => getRecordSyncState(database, id),
  });

  return companyId === null ? undefined : data;
}
