import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { listSitePins, type SitePin } from '../../services/sites/listSitePins';

export function useSitePins(): UseQueryResult<SitePin[]> {
  const { database } = useAccount();
  return useQuery({ queryKey: ['site', 'pins'], queryFn: () => listSitePins(database) });
}
