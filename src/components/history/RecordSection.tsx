import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useAuthorName } from '../../hooks/account/useAuthorName';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { formatDateTime } from '../../services/i18n/formatDates';
import { formatElevation } from '../../services/i18n/formatReadingSet';
import { RecordSyncRow } from '../sync/RecordSyncRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function RecordSection({ readingSet }: { readingSet: ReadingSet }): ReactElement {
  const { t } = useTranslation();
  const formatter = useUnitFormatter();
  const authorName = useAuthorName(readingSet.createdBy);

  return (
    <Section title={t('history.detail.record')}>
      <ListGroup>
        <ListRow title={t('history.detail.savedBy')} value={authorName} />
        <ListRow title={t('history.detail.savedAt')} value={formatDateTime(readingSet.createdAt)} />
        <RecordSyncRow entity="reading_set" id={readingSet.id} />
        <ListRow title={t('history.detail.system')} value={t(`terms.systemTypes.${readingSet.systemType}`)} />
        {!readingSet.vacuumTest && (
          <ListRow
            title={t('measure.elevation.title')}
            value={formatElevation(t, formatter, readingSet.elevationM)}
          />
        )}
      </ListGroup>
    </Section>
  );
}
