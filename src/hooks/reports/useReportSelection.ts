import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Photo } from '../../../common/records/photo';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useAccount } from '../../contexts/AccountContext';
import { listSelectableSets } from '../../services/reports/listSelectableSets';
import {
  findSelectionError,
  listSelectablePhotos,
  listSelectedSets,
  type SelectionError,
} from '../../services/reports/reportSources';

export interface ReportSelection {
  readingSets: ReadingSet[];
  selectablePhotos: Photo[];
  error: SelectionError | undefined;
}

export function useReportSelection(readingSetIds: string[]): UseQueryResult<ReportSelection> {
  const { database } = useAccount();

  return useQuery({
    queryKey: ['reading_set', 'photo', 'reportSelection', readingSetIds],
    async queryFn() {
      const readingSets = await listSelectedSets(database, readingSetIds);
      const selectablePhotos = await listSelectablePhotos(database, readingSets);
      return { readingSets, selectablePhotos, error: findSelectionError(readingSets) };
    },
    placeholderData: keepPreviousData,
  });
}

export function useSelectableSets(
  pinnedIds: string[],
  siteId: string | undefined,
): UseQueryResult<ReadingSet[]> {
  const { database } = useAccount();

  return useQuery({
    queryKey: ['reading_set', 'selectable', pinnedIds, siteId],
    queryFn: () => listSelectableSets(database, pinnedIds, siteId),
    placeholderData: keepPreviousData,
  });
}
