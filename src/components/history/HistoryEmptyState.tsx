import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { EmptyState } from '../ui/EmptyState';
import type { HistoryFilterProps } from './HistoryFilters';

export function HistoryEmptyState({ filter, onChange }: HistoryFilterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFiltered = Object.values(filter).some(Boolean);

  return isFiltered ? (
    <EmptyState
      icon="magnify"
      title={t('history.noMatch.title')}
      message={t('history.noMatch.message')}
      action={{ label: t('history.noMatch.action'), onPress: () => onChange({}) }}
    />
  ) : (
    <EmptyState
      icon="history"
      title={t('history.empty.title')}
      message={t('history.empty.message')}
      action={{ label: t('history.empty.action'), onPress: () => navigation.navigate('MeasureTab') }}
    />
  );
}
