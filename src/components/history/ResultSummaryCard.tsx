import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUnitFormatter } from '../../hooks/useUnitFormatter';
import { formatChosenFault } from '../../services/i18n/formatDiagnosis';
import { formatSignalSummary } from '../../services/i18n/formatReadingSet';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { StatusLine } from '../ui/StatusLine';
import { Text } from '../ui/Text';
import { ChargeBadge } from './ChargeBadge';

export function ResultSummaryCard({ readingSet }: { readingSet: ReadingSet }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const chosenFaultName = formatChosenFault(t, readingSet);
  const signalSummary = formatSignalSummary(t, useUnitFormatter(), readingSet.evaluation.signals);

  return (
    <Card onPress={() => navigation.navigate('Result', { readingSetId: readingSet.id }, { pop: true })}>
      <Row>
        <Column flex={1}>
          <Text size="subtitle" weight="semibold">
            {t('history.detail.result')}
          </Text>
        </Column>
        <ChargeBadge grade={readingSet.evaluation.grade} />
        <Icon name="chevron-right" size={22} />
      </Row>
      {signalSummary ? <Text>{signalSummary}</Text> : null}
      {chosenFaultName ? (
        <StatusLine icon="account-check-outline" color="primary" text={chosenFaultName} />
      ) : null}
    </Card>
  );
}
