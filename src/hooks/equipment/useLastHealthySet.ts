import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useAccount } from '../../contexts/AccountContext';
import { findLastHealthySet } from '../../services/equipment/healthySets';

export function useLastHealthySet(readingSet: ReadingSet): UseQueryResult<ReadingSet | null> {
  const { database } = useAccount();
  return useQuery({
    queryKey: ['reading_set', 'last_healthy', readingSet],
    queryFn: () => findLastHealthySet(database, readingSet),
    placeholderData: keepPreviousData,
  });
}
