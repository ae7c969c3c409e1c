import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useCanEditReadingSet } from '../../hooks/history/useCanEditReadingSet';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function NotesSection({ readingSet }: { readingSet: ReadingSet }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = useCanEditReadingSet(readingSet);

  if (!canEdit && !readingSet.notes) {
    return null;
  }
  return (
    <Section title={t('history.notes.title')}>
      <ListGroup>
        {readingSet.notes ? <ListRow title={readingSet.notes} /> : null}
        {canEdit && (
          <ListRow
            icon="pencil-outline"
            title={t('history.notes.edit')}
            titleColor="primary"
            onPress={() => navigation.navigate('Notes', { readingSetId: readingSet.id })}
          />
        )}
      </ListGroup>
    </Section>
  );
}
