import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCrew } from '../../hooks/account/useCrew';
import type { RouteProps } from '../../hooks/app/useAppNavigation';
import { useReportEntry } from '../../hooks/reports/useReports';
import { RecordFallbackScreen } from '../records/RecordFallbackScreen';
import { QueuedReportDetail } from './QueuedReportDetail';
import { SentReportDetail } from './SentReportDetail';

export function ReportDetailScreen({ route }: RouteProps<'ReportDetail'>): ReactElement {
  const { t } = useTranslation();
  const crew = useCrew();
  const query = useReportEntry(route.params.reportId);

  if (query.data?.type === 'queued') {
    return <QueuedReportDetail queuedReport={query.data.queuedReport} />;
  }
  if (query.data && crew) {
    return <SentReportDetail crew={crew} report={query.data.report} />;
  }
  return <RecordFallbackScreen title={t('reports.detail.title')} query={query} />;
}
