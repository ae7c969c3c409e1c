import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { listEquipmentTrends, type EquipmentTrend } from '../../services/equipment/equipmentTrends';

export function useEquipmentTrends(equipmentId: string): UseQueryResult<EquipmentTrend[]> {
  const { database } = useAccount();
  return useQuery({
    queryKey: ['reading_set', 'trends', equipmentId],
    queryFn: () => listEquipmentTrends(database, equipmentId),
  });
}
