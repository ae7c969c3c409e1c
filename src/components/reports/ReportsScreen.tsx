import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type RouteProps } from '../../hooks/app/useAppNavigation';
import { useRecord } from '../../hooks/records/useRecord';
import { useReportEntries } from '../../hooks/reports/useReports';
import { useSyncRefreshControl } from '../../hooks/sync/useSyncRefreshControl';
import { BLANK_DRAFT_ID } from '../../services/reports/reportDrafts';
import { SyncPausedBanner } from '../sync/SyncPausedBanner';
import { Button } from '../ui/Button';
import { CardList } from '../ui/CardList';
import { EmptyState } from '../ui/EmptyState';
import { loadNextPage } from '../ui/loadNextPage';
import { QueryContent } from '../ui/QueryContent';
import { Screen } from '../ui/Screen';
import { ReportCard } from './ReportCard';

export function ReportsScreen({ route }: RouteProps<'Reports'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { siteId } = route.params;
  const { data: site } = useRecord('site', siteId ?? null);
  const query = useReportEntries(siteId);
  const refreshControl = useSyncRefreshControl();

  return (
    <Screen
      title={t('reports.title')}
      subtitle={site?.name}
      isScrollable={false}
      footer={
        <Button
          icon="plus"
          label={t('reports.create')}
          onPress={() => navigation.navigate('ReportComposer', { draftId: siteId ?? BLANK_DRAFT_ID, siteId })}
        />
      }
    >
      <SyncPausedBanner />
      <QueryContent query={query}>
        {(entries) => (
          <CardList
            data={entries}
            keyExtractor={({ type, id }) => `${type}:${id}`}
            refreshControl={refreshControl}
            onEndReached={() => loadNextPage(query)}
            ListEmptyComponent={
              <EmptyState
                icon="file-document-outline"
                title={t('reports.list.emptyTitle')}
                message={t('reports.list.emptyMessage')}
              />
            }
            renderItem={({ item }) => <ReportCard entry={item} />}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
