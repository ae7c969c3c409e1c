import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { formatChosenFault } from '../../services/i18n/formatDiagnosis';
import { formatSignalSummary } from '../../services/i18n/formatReadingSet';
import { formatDecaySummary } from '../../services/i18n/formatVacuum';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Row';
import { StatusLine } from '../ui/StatusLine';
import { Text } from '../ui/Text';
import { OUTCOME_STYLES } from '../vacuum/outcomeStyles';
import { ChargeBadge } from './ChargeBadge';

interface ReadingSetSummaryProps {
  title: string;
  readingSet: ReadingSet;
  /** Shown after the badge. */
  accessory?: ReactNode;
}

/** The outcome of a set in a few lines, for a card. */
export function ReadingSetSummary({ title, readingSet, accessory }: ReadingSetSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useUnitFormatter();
  const { evaluation, vacuumTest } = readingSet;
  const summary = vacuumTest
    ? formatDecaySummary(t, formatter, vacuumTest)
    : formatSignalSummary(t, formatter, evaluation.signals);
  const chosenFaultName = formatChosenFault(t, readingSet);

  return (
    <>
      <Row align="flex-start">
        <Text size="subtitle" weight="semibold" style={{ flex: 1 }}>
          {title}
        </Text>
        {vacuumTest ? (
          <Badge
            tone={OUTCOME_STYLES[vacuumTest.outcome].tone}
            label={t(`vacuum.outcomes.${vacuumTest.outcome}.title`)}
          />
        ) : (
          <ChargeBadge grade={evaluation.grade} />
        )}
        {accessory}
      </Row>
      {summary ? <Text>{summary}</Text> : null}
      {chosenFaultName ? (
        <StatusLine icon="account-check-outline" color="primary" text={chosenFaultName} />
      ) : null}
    </>
  );
}
