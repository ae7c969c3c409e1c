import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type StackParamList } from '../../hooks/app/useAppNavigation';
import { useReadingSets } from '../../hooks/history/useReadingSets';
import { formatDay } from '../../services/i18n/formatDates';
import { joinParts } from '../../services/i18n/joinParts';
import { ReadingSetCard } from '../history/ReadingSetCard';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { QueryContent } from '../ui/QueryContent';
import { Section } from '../ui/Section';

const RECENT_SET_COUNT = 3;

/** The newest sets of one site or unit. */
export function RecentReadingsSection({ filter }: StackParamList['Readings']): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useReadingSets(filter);

  return (
    <Section title={t('work.readings.title')}>
      <QueryContent query={query}>
        {(readingSets) => (
          <>
            {readingSets.length === 0 && (
              <ListGroup>
                <ListRow
                  title={t('work.readings.emptyTitle')}
                  description={t('work.readings.emptyMessage')}
                />
              </ListGroup>
            )}
            {readingSets.slice(0, RECENT_SET_COUNT).map((readingSet) => (
              <ReadingSetCard
                key={readingSet.id}
                readingSet={readingSet}
                title={joinParts([formatDay(t, readingSet.createdAt), readingSet.label, readingSet.coilName])}
                onPress={() => navigation.navigate('ReadingSetDetail', { readingSetId: readingSet.id })}
              />
            ))}
            {readingSets.length > RECENT_SET_COUNT && (
              <Button
                variant="text"
                label={t('work.readings.showAll')}
                onPress={() => navigation.navigate('Readings', { filter })}
              />
            )}
          </>
        )}
      </QueryContent>
    </Section>
  );
}
