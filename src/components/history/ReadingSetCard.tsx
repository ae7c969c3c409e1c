import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useAuthorName } from '../../hooks/account/useAuthorName';
import { useRecord } from '../../hooks/records/useRecord';
import { getSetProvenance } from '../../services/history/getSetProvenance';
import { formatTime } from '../../services/i18n/formatDates';
import { formatReadingSetTitle } from '../../services/i18n/formatReadingSet';
import { joinParts } from '../../services/i18n/joinParts';
import { Card } from '../ui/Card';
import { StatusLine } from '../ui/StatusLine';
import { AttachmentLine } from '../work/AttachmentLine';
import { ReadingSetSummary } from './ReadingSetSummary';

interface ReadingSetCardProps {
  readingSet: ReadingSet;
  /** The default names the set by its label or site. */
  title?: string;
  onPress?: () => void;
  /** The default shows the time only, for a list that is grouped by day. */
  formatTimestamp?: (timestamp: string) => string;
}

export function ReadingSetCard({
  readingSet,
  title,
  onPress,
  formatTimestamp = formatTime,
}: ReadingSetCardProps): ReactElement {
  const { t } = useTranslation();
  const authorName = useAuthorName(readingSet.createdBy);
  const { data: site } = useRecord('site', readingSet.siteId, { includeDeleted: true });

  return (
    <Card onPress={onPress}>
      <ReadingSetSummary
        title={title ?? formatReadingSetTitle(t, readingSet, site?.name)}
        readingSet={readingSet}
      />
      <AttachmentLine equipmentId={readingSet.equipmentId} isHealthy={readingSet.isHealthy} />
      <StatusLine
        text={joinParts([
          formatTimestamp(readingSet.createdAt),
          readingSet.refrigerantId,
          t(`history.provenance.${getSetProvenance(readingSet.readings)}`),
          readingSet.companyId && authorName,
        ])}
      />
    </Card>
  );
}
