import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { HistoryFilter } from '../../services/history/listReadingSets';
import { Screen } from '../ui/Screen';
import { HistoryEmptyState } from './HistoryEmptyState';
import { HistoryFilters } from './HistoryFilters';
import { ReadingSetList } from './ReadingSetList';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<HistoryFilter>({});

  return (
    <Screen title={t('history.title')} isScrollable={false}>
      <HistoryFilters filter={filter} onChange={setFilter} />
      <ReadingSetList
        filter={filter}
        emptyState={<HistoryEmptyState filter={filter} onChange={setFilter} />}
        onSelect={({ id }) => navigation.navigate('ReadingSetDetail', { readingSetId: id })}
      />
    </Screen>
  );
}
