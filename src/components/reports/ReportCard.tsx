import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useAuthorName } from '../../hooks/account/useAuthorName';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { formatDate, formatTime } from '../../services/i18n/formatDates';
import { joinParts } from '../../services/i18n/joinParts';
import { summarizeReport, type ReportEntry } from '../../services/reports/reportEntries';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { StatusLine } from '../ui/StatusLine';
import { Text } from '../ui/Text';
import { REPORT_STATUS_STYLES } from './reportStatusStyles';

export function ReportCard({ entry }: { entry: ReportEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId } = useAccount();
  const authorName = useAuthorName(entry.type === 'sent' ? entry.report.createdBy : userId);
  const { subject, status, timestamp, recipient } = summarizeReport(entry);

  return (
    <Card
      onPress={() =>
        entry.type === 'draft'
          ? navigation.navigate('ReportComposer', { draftId: entry.id })
          : navigation.navigate('ReportDetail', { reportId: entry.id })
      }
    >
      <Row justify="space-between">
        <Text size="caption" weight="bold" color="textSecondary">
          {formatDate(timestamp)}
        </Text>
        <Badge label={t(`reports.statuses.${status}`)} {...REPORT_STATUS_STYLES[status]} />
      </Row>
      <Text size="subtitle" weight="semibold">
        {subject || t('reportContent.title')}
      </Text>
      {recipient ? <Text>{recipient}</Text> : null}
      <StatusLine text={joinParts([formatTime(timestamp), authorName])} />
    </Card>
  );
}
