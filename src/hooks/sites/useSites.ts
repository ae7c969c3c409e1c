import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Site } from '../../../common/records/site';
import { useAccount } from '../../contexts/AccountContext';
import { listSites, SITE_PAGE_SIZE } from '../../services/sites/listSites';

/** The sites that match `searchText`, by name, loaded page by page. */
export function useSites(searchText: string): UseInfiniteQueryResult<Site[]> {
  const { database } = useAccount();
  return useInfiniteQuery({
    queryKey: ['site', 'list', { searchText }],
    queryFn: ({ pageParam }) => listSites(database, searchText, pageParam),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) => (lastPage.length === SITE_PAGE_SIZE ? pages.length : undefined),
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
  });
}
