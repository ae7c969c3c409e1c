import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { pushEntitySchema } from '../../../common/records/entities';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { discardIssue, retryIssue } from '../../services/sync/resolveIssues';
import { listIssues, type SyncIssue } from '../../services/sync/syncIssues';
import { useExclusiveMutation, type ExclusiveMutation } from '../forms/useExclusiveMutation';

export function useSyncIssues(): UseQueryResult<SyncIssue[]> {
  const { database } = useAccount();

  return useQuery({
    queryKey: ['syncIssues', ...pushEntitySchema.options],
    queryFn: () => listIssues(database),
  });
}

export function useResolveIssue(issue: SyncIssue): ExclusiveMutation<'retry' | 'discard', void> {
  const { createId } = useServices();
  const { database, notifySaved } = useAccount();

  return useExclusiveMutation(async (resolution) => {
    await database.runTransaction((transaction) =>
      resolution === 'retry' ? retryIssue(transaction, issue, createId) : discardIssue(transaction, issue),
    );
    notifySaved([issue.entity]);
  });
}
