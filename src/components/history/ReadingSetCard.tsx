import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useAuthorName } from '../../hooks/useAuthorName';
import { useRecord } from '../../hooks/useRecord';
import { useUnitFormatter } from '../../hooks/useUnitFormatter';
import { getSetProvenance } from '../../services/history/getSetProvenance';
import { formatTime } from '../../services/i18n/formatDates';
import { formatChosenFault } from '../../services/i18n/formatDiagnosis';
import { formatReadingSetTitle, formatSignalSummary } from '../../services/i18n/formatReadingSet';
import { joinParts } from '../../services/i18n/joinParts';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { StatusLine } from '../ui/StatusLine';
import { Text } from '../ui/Text';
import { ChargeBadge } from './ChargeBadge';

interface ReadingSetCardProps {
  readingSet: ReadingSet;
  onPress?: () => void;
  /** The default shows the time only, for a list that is grouped by day. */
  formatTimestamp?: (timestamp: string) => string;
}

export function ReadingSetCard({
  readingSet,
  onPress,
  formatTimestamp = formatTime,
}: ReadingSetCardProps): ReactElement {
  const { t } = useTranslation();
  const signalSummary = formatSignalSummary(t, useUnitFormatter(), readingSet.evaluation.signals);
  const chosenFaultName = formatChosenFault(t, readingSet);
  const authorName = useAuthorName(readingSet.createdBy);
  const { data: site } = useRecord('site', readingSet.siteId, { includeDeleted: true });

  return (
    <Card onPress={onPress}>
      <Row justify="space-between" align="flex-start">
        <Text size="subtitle" weight="semibold">
          {formatReadingSetTitle(t, readingSet, site?.name)}
        </Text>
        <ChargeBadge grade={readingSet.evaluation.grade} />
      </Row>
      {signalSummary ? <Text>{signalSummary}</Text> : null}
      {chosenFaultName ? (
        <StatusLine icon="account-check-outline" color="primary" text={chosenFaultName} />
      ) : null}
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
