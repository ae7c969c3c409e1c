import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useCloseReportComposer } from '../../hooks/reports/useCloseReportComposer';
import { useSendReport, type SendResult } from '../../hooks/reports/useSendReport';
import { isConnectivityError } from '../../services/api/apiFailure';
import type { ReportDraft } from '../../services/reports/reportDrafts';
import type { ReportPreview } from '../../services/reports/reportPreview';
import type { CrewServices } from '../../services/session/crewServices';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ReportErrorBanner } from './ReportErrorBanner';

interface SendReportFooterProps {
  crew: CrewServices;
  draftId: string;
  draft: ReportDraft;
  preview: ReportPreview;
}

export function SendReportFooter({ crew, draftId, draft, preview }: SendReportFooterProps): ReactElement {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const closeComposer = useCloseReportComposer();
  const sending = useSendReport(crew, draftId, draft);

  function showSentReport({ id, link }: SendResult): void {
    closeComposer(id);
    if (link) {
      // The report's screen has a button that opens the share sheet again.
      shareSheet.shareLink(link).catch(console.error);
    }
  }

  return (
    <>
      {isConnectivityError(sending.error) ? (
        <Banner tone="warning" icon="cloud-off-outline" message={t('reports.errors.linkOffline')} />
      ) : (
        <ReportErrorBanner error={sending.error} />
      )}
      <Button
        icon={draft.channel === 'email' ? 'email-outline' : 'link-variant'}
        label={t(`reports.preview.actions.${draft.channel}`)}
        isBusy={sending.isPending}
        onPress={() => sending.mutate(preview, { onSuccess: showSentReport })}
      />
    </>
  );
}
