import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Equipment } from '../../../common/records/equipment';
import { useAccount } from '../../contexts/AccountContext';
import { listEquipment } from '../../services/equipment/listEquipment';

export function useSiteEquipment(siteId: string): UseQueryResult<Equipment[]> {
  const { database } = useAccount();
  return useQuery({
    queryKey: ['equipment', 'list', siteId],
    queryFn: () => listEquipment(database, siteId),
  });
}
