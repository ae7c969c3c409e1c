import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Job } from '../../../common/records/job';
import { useAccount } from '../../contexts/AccountContext';
import { listPlannedJobs } from '../../services/schedule/listJobs';

export function usePlannedJobs(siteId: string): UseQueryResult<Job[]> {
  const { database } = useAccount();
  return useQuery({ queryKey: ['job', 'planned', siteId], queryFn: () => listPlannedJobs(database, siteId) });
}
