import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Site } from '../../../common/records/site';
import { useIsSeatActive } from '../../hooks/account/useCrew';
import { useSites } from '../../hooks/sites/useSites';
import { useSyncRefreshControl } from '../../hooks/sync/useSyncRefreshControl';
import { CardList } from '../ui/CardList';
import { EmptyState } from '../ui/EmptyState';
import { loadNextPage } from '../ui/loadNextPage';
import { QueryContent } from '../ui/QueryContent';
import { SearchField } from '../ui/SearchField';
import { SiteCard } from './SiteCard';

interface SiteListProps {
  selectedSiteId?: string | null;
  onSelect: (site: Site) => void;
}

/** The company's sites below a search field. */
export function SiteList({ selectedSiteId, onSelect }: SiteListProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useSites(searchText);
  const canEdit = useIsSeatActive();
  const refreshControl = useSyncRefreshControl();
  const emptyReason = searchText.trim() === '' ? 'empty' : 'noMatch';

  return (
    <>
      <SearchField label={t('sites.search')} value={searchText} onChange={setSearchText} />
      <QueryContent query={query}>
        {(sites) => (
          <CardList
            data={sites}
            keyExtractor={(site) => site.id}
            refreshControl={refreshControl}
            onEndReached={() => loadNextPage(query)}
            renderItem={({ item: site }) => (
              <SiteCard site={site} isSelected={site.id === selectedSiteId} onPress={() => onSelect(site)} />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="office-building-marker-outline"
                title={t(`sites.${emptyReason}.title`)}
                message={t(
                  emptyReason === 'empty' && !canEdit ? 'work.readOnlyEmpty' : `sites.${emptyReason}.message`,
                )}
              />
            }
          />
        )}
      </QueryContent>
    </>
  );
}
