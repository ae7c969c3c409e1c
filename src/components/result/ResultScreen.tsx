import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type RouteProps } from '../../hooks/useAppNavigation';
import { ReadingSetCard } from '../history/ReadingSetCard';
import { RecordLoader } from '../records/RecordLoader';
import { Screen } from '../ui/Screen';

export function ResultScreen({ route }: RouteProps<'Result'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <RecordLoader entity="reading_set" id={route.params.readingSetId} title={t('terms.result')}>
      {(readingSet) => (
        <Screen title={t('terms.result')}>
          <ReadingSetCard
            readingSet={readingSet}
            onPress={() => navigation.navigate('ReadingSetDetail', route.params)}
          />
        </Screen>
      )}
    </RecordLoader>
  );
}
