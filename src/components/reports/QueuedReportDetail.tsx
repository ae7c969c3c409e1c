import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useExclusiveMutation } from '../../hooks/forms/useExclusiveMutation';
import { formatDateTime } from '../../services/i18n/formatDates';
import {
  cancelQueuedReport,
  retryQueuedReport,
  type QueuedReport,
} from '../../services/reports/queuedReports';
import { SyncPausedBanner } from '../sync/SyncPausedBanner';
import { Banner } from '../ui/Banner';
import { Screen } from '../ui/Screen';
import { LocalReportView } from './document/LocalReportView';
import { ReportErrorBanner } from './ReportErrorBanner';
import { ReportStatusBanner } from './ReportStatusBanner';
import { REPORT_STATUS_STYLES } from './reportStatusStyles';

export function QueuedReportDetail({ queuedReport }: { queuedReport: QueuedReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = useAccount();
  const { request, queuedAt, refusal, postedAt } = queuedReport;
  const retry = useExclusiveMutation(() => retryQueuedReport(account, request.id));
  const cancellation = useExclusiveMutation(
    () => cancelQueuedReport(account, request),
    (isCancelled) => isCancelled && navigation.replace('ReportComposer', { draftId: request.id }),
  );
  const cancelAction = { label: t('reports.detail.cancelSending'), onPress: cancellation.mutate };

  return (
    <Screen title={t('reports.detail.title')} subtitle={formatDateTime(queuedAt)}>
      <SyncPausedBanner />
      {refusal ? (
        <Banner
          title={t('reports.statuses.rejected')}
          message={t(`reports.errors.${refusal}`)}
          actions={[{ label: t('common.retry'), onPress: retry.mutate }, cancelAction]}
          {...REPORT_STATUS_STYLES.rejected}
        />
      ) : (
        <ReportStatusBanner
          status="pending"
          recipient={request.recipient}
          actions={postedAt ? [] : [cancelAction]}
        />
      )}
      <ReportErrorBanner error={retry.error ?? cancellation.error} />
      <LocalReportView preview={request} />
    </Screen>
  );
}
