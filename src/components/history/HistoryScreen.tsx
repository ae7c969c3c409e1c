import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useCsvExport } from '../../hooks/history/useCsvExport';
import { useReadingSets } from '../../hooks/history/useReadingSets';
import type { HistoryFilter } from '../../services/history/listReadingSets';
import { HistoryScopeControl } from '../account/HistoryScopeControl';
import { ReportsButton } from '../reports/ReportsButton';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { HistoryEmptyState } from './HistoryEmptyState';
import { HistoryFilters } from './HistoryFilters';
import { ReadingSetList } from './ReadingSetList';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<HistoryFilter>({});
  const hasReadingSets = Boolean(useReadingSets(filter).data?.length);
  const csvExport = useCsvExport();

  return (
    <Screen
      title={t('history.title')}
      isScrollable={false}
      headerActions={
        <>
          <ReportsButton />
          {hasReadingSets && (
            <IconButton
              icon="export-variant"
              label={t('history.csv.action')}
              isDisabled={csvExport.isPending}
              onPress={() => csvExport.mutate(filter)}
            />
          )}
        </>
      }
    >
      {csvExport.isError && <Banner tone="danger" message={t('history.csv.failed')} />}
      <HistoryScopeControl />
      <HistoryFilters filter={filter} onChange={setFilter} />
      <ReadingSetList
        filter={filter}
        emptyState={<HistoryEmptyState filter={filter} onChange={setFilter} />}
        onSelect={({ id }) => navigation.navigate('ReadingSetDetail', { readingSetId: id })}
      />
    </Screen>
  );
}
