import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useReadingSets } from '../../hooks/history/useReadingSets';
import { useSyncRefreshControl } from '../../hooks/sync/useSyncRefreshControl';
import { groupByDay } from '../../services/history/groupByDay';
import type { HistoryFilter } from '../../services/history/listReadingSets';
import { formatDay } from '../../services/i18n/formatDates';
import { CardList } from '../ui/CardList';
import { loadNextPage } from '../ui/loadNextPage';
import { QueryContent } from '../ui/QueryContent';
import { Section } from '../ui/Section';
import { ReadingSetCard } from './ReadingSetCard';

interface ReadingSetListProps {
  filter: HistoryFilter;
  emptyState: ReactElement;
  onSelect: (readingSet: ReadingSet) => void;
}

/** The sets that match `filter`, grouped by day. */
export function ReadingSetList({ filter, emptyState, onSelect }: ReadingSetListProps): ReactElement {
  const { t } = useTranslation();
  const query = useReadingSets(filter);
  const refreshControl = useSyncRefreshControl();

  return (
    <QueryContent query={query}>
      {(readingSets) => (
        <CardList
          data={groupByDay(readingSets)}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          ListEmptyComponent={emptyState}
          refreshControl={refreshControl}
          onEndReached={() => loadNextPage(query)}
          renderItem={({ item }) =>
            item.type === 'day' ? (
              <Section title={formatDay(t, item.timestamp)} />
            ) : (
              <ReadingSetCard readingSet={item.readingSet} onPress={() => onSelect(item.readingSet)} />
            )
          }
        />
      )}
    </QueryContent>
  );
}
