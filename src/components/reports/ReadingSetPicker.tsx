import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReadingSets } from '../../hooks/history/useReadingSets';
import { CardList } from '../ui/CardList';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { loadNextPage } from '../ui/loadNextPage';
import { ModalScreen } from '../ui/ModalScreen';
import { QueryContent } from '../ui/QueryContent';
import { SearchField } from '../ui/SearchField';
import { ReadingSetCheckbox, type SetSelectionProps } from './ReadingSetCheckbox';

export function ReadingSetPicker({
  onClose,
  ...selectionProps
}: SetSelectionProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useReadingSets({ searchText });

  return (
    <ModalScreen title={t('reports.composer.readings')} closeLabel={t('common.done')} onClose={onClose}>
      <SearchField label={t('history.search')} value={searchText} onChange={setSearchText} />
      <QueryContent query={query}>
        {(readingSets) => (
          <CardList
            data={readingSets}
            keyExtractor={({ id }) => id}
            onEndReached={() => loadNextPage(query)}
            ListEmptyComponent={
              <EmptyState
                icon="magnify"
                title={t('reports.composer.noReadingsTitle')}
                message={t('reports.composer.noReadingsMessage')}
              />
            }
            renderItem={({ item }) => (
              <ListGroup>
                <ReadingSetCheckbox readingSet={item} {...selectionProps} />
              </ListGroup>
            )}
          />
        )}
      </QueryContent>
    </ModalScreen>
  );
}
