import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import type { RouteProps } from '../../hooks/app/useAppNavigation';
import { compareReadingSets } from '../../services/history/compareReadingSets';
import { formatDateTime } from '../../services/i18n/formatDates';
import { RecordLoader } from '../records/RecordLoader';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { ComparisonPicker } from './ComparisonPicker';
import { ComparisonTable } from './ComparisonTable';
import { ReadingSetCard } from './ReadingSetCard';

export function CompareScreen({ route }: RouteProps<'Compare'>): ReactElement {
  const { t } = useTranslation();

  return (
    <RecordLoader entity="reading_set" id={route.params.readingSetId} title={t('history.compare.title')}>
      {(readingSet) => <ReadingSetComparison readingSet={readingSet} />}
    </RecordLoader>
  );
}

function ReadingSetComparison({ readingSet }: { readingSet: ReadingSet }): ReactElement {
  const { t } = useTranslation();
  const [otherSet, setOtherSet] = useState<ReadingSet | null>(null);

  if (!otherSet) {
    return <ComparisonPicker excludedId={readingSet.id} onSelect={setOtherSet} />;
  }
  const { before, after, rows } = compareReadingSets(readingSet, otherSet);
  return (
    <Screen
      title={t('history.compare.title')}
      footer={
        <Button variant="secondary" label={t('history.compare.action')} onPress={() => setOtherSet(null)} />
      }
    >
      <Section title={t('history.compare.before')}>
        <ReadingSetCard readingSet={before} formatTimestamp={formatDateTime} />
      </Section>
      <Section title={t('history.compare.after')}>
        <ReadingSetCard readingSet={after} formatTimestamp={formatDateTime} />
      </Section>
      <ComparisonTable rows={rows} />
    </Screen>
  );
}
