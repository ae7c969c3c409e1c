import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canRevokeReport, type Report } from '../../../common/records/report';
import { useServices } from '../../contexts/ServicesContext';
import { useAuthorName } from '../../hooks/account/useAuthorName';
import type { Crew } from '../../hooks/account/useCrew';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useConfirm } from '../../hooks/forms/useConfirm';
import { useExclusiveMutation } from '../../hooks/forms/useExclusiveMutation';
import { useDeliveryPolling, useSentDocument } from '../../hooks/reports/useReports';
import { formatDateTime } from '../../services/i18n/formatDates';
import { joinParts } from '../../services/i18n/joinParts';
import { createDraftFromReport } from '../../services/reports/reportDrafts';
import { shareReportPdf, type ReportDocument } from '../../services/reports/reportPdf';
import { getSentReportStatus, revokeReport } from '../../services/reports/sentReports';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { SentReportView } from './document/SentReportView';
import { ReportErrorBanner } from './ReportErrorBanner';
import { ReportStatusBanner } from './ReportStatusBanner';

/** Read-only. "Send again" starts a new report from the same choices. */
export function SentReportDetail({ crew, report }: { crew: Crew; report: Report }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { shareSheet, pdfExporter } = useServices();
  const { id, recipient, link, revokedAt } = report;
  const authorName = useAuthorName(report.createdBy);
  const documentQuery = useSentDocument(crew, report);
  const revocation = useExclusiveMutation(() => revokeReport(crew, id));
  const linkSharing = useExclusiveMutation(() => shareSheet.shareLink(link));
  const pdfSharing = useExclusiveMutation((reportDocument: ReportDocument) =>
    shareReportPdf(pdfExporter, reportDocument),
  );
  useDeliveryPolling(crew, report);

  const resendAction = {
    label: t('reports.detail.sendAgain'),
    onPress: () =>
      navigation.navigate('ReportComposer', { draftId: id, initialDraft: createDraftFromReport(report) }),
  };
  const revokeAction = {
    label: t('reports.detail.revoke'),
    onPress: () =>
      confirm(t('reports.detail.revokeConfirmation', { returnObjects: true }), revocation.mutate),
  };

  return (
    <Screen
      title={t('reports.detail.title')}
      subtitle={joinParts([formatDateTime(report.sentAt), authorName])}
      headerActions={
        !revokedAt &&
        documentQuery.data && (
          <IconButton
            icon="file-pdf-box"
            label={t('reports.preview.actions.pdf')}
            isDisabled={pdfSharing.isPending}
            onPress={() => pdfSharing.mutate(documentQuery.data)}
          />
        )
      }
      footer={
        !revokedAt && (
          <Button
            icon="link-variant"
            label={t('reports.preview.actions.link')}
            onPress={linkSharing.mutate}
          />
        )
      }
    >
      <ReportStatusBanner
        status={getSentReportStatus(report)}
        recipient={recipient}
        actions={
          !revokedAt && canRevokeReport(crew.member, report) ? [resendAction, revokeAction] : [resendAction]
        }
      />
      <ReportErrorBanner error={revocation.error ?? linkSharing.error ?? pdfSharing.error} />
      <SentReportView query={documentQuery} />
    </Screen>
  );
}
