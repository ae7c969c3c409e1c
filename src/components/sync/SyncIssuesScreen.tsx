import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useSyncIssues } from '../../hooks/sync/useSyncIssues';
import { CardList } from '../ui/CardList';
import { EmptyState } from '../ui/EmptyState';
import { QueryContent } from '../ui/QueryContent';
import { Screen } from '../ui/Screen';
import { SyncIssueCard } from './SyncIssueCard';

export function SyncIssuesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useSyncIssues();

  return (
    <Screen title={t('sync.issues.title')} isScrollable={false}>
      <QueryContent query={query}>
        {(issues) => (
          <CardList
            data={issues}
            keyExtractor={({ itemId }) => itemId}
            // The key keeps a recycled card from confirming the discard of another issue.
            renderItem={({ item }) => <SyncIssueCard key={item.itemId} issue={item} />}
            ListEmptyComponent={
              <EmptyState
                icon="cloud-check-outline"
                title={t('sync.issues.empty.title')}
                message={t('sync.issues.empty.message')}
                action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
