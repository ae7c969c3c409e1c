import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HistoryFilter } from '../../services/history/listReadingSets';
import { SiteFilterChip } from '../sites/SiteFilterChip';
import { Row } from '../ui/Row';
import { SearchField } from '../ui/SearchField';
import { DateFilterChip } from './DateFilterChip';

export interface HistoryFilterProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilters({ filter, onChange }: HistoryFilterProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SearchField
        label={t('history.search')}
        value={filter.searchText ?? ''}
        onChange={(searchText) => onChange({ ...filter, searchText })}
      />
      <Row wrap>
        <DateFilterChip
          dateRange={filter.dateRange}
          onChange={(dateRange) => onChange({ ...filter, dateRange })}
        />
        <SiteFilterChip siteId={filter.siteId} onChange={(siteId) => onChange({ ...filter, siteId })} />
      </Row>
    </>
  );
}
