import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useAccount } from '../../contexts/AccountContext';
import {
  HISTORY_PAGE_SIZE,
  listReadingSets,
  type HistoryFilter,
  type PageCursor,
} from '../../services/history/listReadingSets';

/** The sets that match `filter`, newest first, loaded page by page. */
export function useReadingSets(filter: HistoryFilter): UseInfiniteQueryResult<ReadingSet[]> {
  const { database } = useAccount();

  return useInfiniteQuery({
    queryKey: ['reading_set', 'list', filter],
    queryFn: ({ pageParam }) => listReadingSets(database, filter, pageParam),
    initialPageParam: undefined as PageCursor | undefined,
    getNextPageParam: (lastPage) => lastPage[HISTORY_PAGE_SIZE - 1],
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
  });
}
