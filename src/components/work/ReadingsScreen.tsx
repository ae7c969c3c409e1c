import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type RouteProps } from '../../hooks/app/useAppNavigation';
import { useRecordName } from '../../hooks/records/useRecordName';
import { ReadingSetList } from '../history/ReadingSetList';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** Every set of one site or unit. */
export function ReadingsScreen({ route }: RouteProps<'Readings'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { filter } = route.params;
  const siteName = useRecordName('site', filter.siteId ?? null);
  const equipmentName = useRecordName('equipment', filter.equipmentId ?? null);

  return (
    <Screen title={t('work.readings.title')} subtitle={equipmentName ?? siteName} isScrollable={false}>
      <ReadingSetList
        filter={filter}
        emptyState={
          <EmptyState
            icon="history"
            title={t('work.readings.emptyTitle')}
            message={t('work.readings.emptyMessage')}
          />
        }
        onSelect={({ id }) => navigation.navigate('ReadingSetDetail', { readingSetId: id })}
      />
    </Screen>
  );
}
