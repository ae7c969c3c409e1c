import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { listUnitTrends, type UnitTrend } from '../../services/equipment/unitTrends';

export function useUnitTrends(equipmentId: string): UseQueryResult<UnitTrend[]> {
  const { database } = useAccount();
  return useQuery({
    queryKey: ['reading_set', 'trends', equipmentId],
    queryFn: () => listUnitTrends(database, equipmentId),
  });
}
