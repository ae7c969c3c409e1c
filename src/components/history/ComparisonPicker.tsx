import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import type { HistoryFilter } from '../../services/history/listReadingSets';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { HistoryFilters } from './HistoryFilters';
import { ReadingSetList } from './ReadingSetList';

interface ComparisonPickerProps {
  excludedId: string;
  onSelect: (readingSet: ReadingSet) => void;
}

export function ComparisonPicker({ excludedId, onSelect }: ComparisonPickerProps): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<HistoryFilter>({ excludedId });

  return (
    <Screen title={t('history.compare.pickerTitle')} isScrollable={false}>
      <HistoryFilters filter={filter} onChange={setFilter} />
      <ReadingSetList
        filter={filter}
        emptyState={
          <EmptyState
            icon="compare-horizontal"
            title={t('history.compare.emptyTitle')}
            message={t('history.compare.emptyMessage')}
          />
        }
        onSelect={onSelect}
      />
    </Screen>
  );
}
