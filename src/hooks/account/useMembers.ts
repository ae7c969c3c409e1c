import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Member } from '../../../common/records/member';
import { useAccount } from '../../contexts/AccountContext';
import { listMembers } from '../../services/schedule/listMembers';

export function useMembers(): UseQueryResult<Member[]> {
  const { database } = useAccount();
  return useQuery({ queryKey: ['member', 'list'], queryFn: () => listMembers(database) });
}
