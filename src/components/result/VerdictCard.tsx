import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { getSignalNames } from '../../services/grading/verdict';
import { formatNextStep } from '../../services/i18n/formatVerdict';
import { Card } from '../ui/Card';
import { StatusLine } from '../ui/StatusLine';
import { Text } from '../ui/Text';
import { EditReadingsButton } from './EditReadingsButton';
import { SignalRow } from './SignalRow';
import { StaleReadingsLine } from './StaleReadingsLine';
import { VerdictHeading } from './VerdictHeading';

export function VerdictCard({ readingSet }: { readingSet: ReadingSet }): ReactElement {
  const { t } = useTranslation();
  const formatter = useUnitFormatter();
  const { evaluation, isSteadyState } = readingSet;

  return (
    <Card>
      <VerdictHeading grade={evaluation.grade} />
      <Text accessibilityLiveRegion="polite">{formatNextStep(t, formatter, readingSet)}</Text>
      <StaleReadingsLine readings={readingSet.readings} />
      {getSignalNames(readingSet).map((signalName) => (
        <SignalRow key={signalName} signalName={signalName} evaluation={evaluation} />
      ))}
      {evaluation.grade.chargeGraded && isSteadyState === false && (
        <StatusLine icon="timer-sand" color="warning" text={t('result.provisionalGrade')} />
      )}
      {evaluation.grade.chargeGraded && <StatusLine text={t('result.steadyStateReminder')} />}
      <EditReadingsButton readingSet={readingSet} />
    </Card>
  );
}
