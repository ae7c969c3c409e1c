import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type RouteProps } from '../../hooks/app/useAppNavigation';
import { useRecord } from '../../hooks/records/useRecord';
import { ReadingSetCard } from '../history/ReadingSetCard';
import { Banner } from '../ui/Banner';
import { QueryContent } from '../ui/QueryContent';
import { Screen } from '../ui/Screen';

export function CoilResultsScreen({ route }: RouteProps<'CoilResults'>): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('coils.results')}>
      <Banner tone="success" message={t('coils.saved')} />
      {route.params.readingSetIds.map((readingSetId) => (
        <CoilResult key={readingSetId} readingSetId={readingSetId} />
      ))}
    </Screen>
  );
}

function CoilResult({ readingSetId }: { readingSetId: string }): ReactElement {
  const navigation = useAppNavigation();
  const query = useRecord('reading_set', readingSetId);

  return (
    <QueryContent query={query}>
      {(readingSet) =>
        readingSet && (
          <ReadingSetCard
            readingSet={readingSet}
            onPress={() => navigation.navigate('Result', { readingSetId })}
          />
        )
      }
    </QueryContent>
  );
}
