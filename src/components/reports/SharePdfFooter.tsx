import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExclusiveMutation } from '../../hooks/forms/useExclusiveMutation';
import { useCloseReportComposer } from '../../hooks/reports/useCloseReportComposer';
import { useRemoveReportDraft } from '../../hooks/reports/useReportDraft';
import { useSharePreviewPdf } from '../../hooks/reports/useSendReport';
import { isConnectivityError } from '../../services/api/apiFailure';
import type { ReportPreview } from '../../services/reports/reportPreview';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { ReportErrorBanner } from './ReportErrorBanner';

/** The share sheet does not say whether the file was sent, so the draft stays until the user is done. */
export function SharePdfFooter({
  draftId,
  preview,
}: {
  draftId: string;
  preview: ReportPreview;
}): ReactElement {
  const { t } = useTranslation();
  const closeComposer = useCloseReportComposer();
  const sharing = useSharePreviewPdf();
  const draftRemoval = useExclusiveMutation(useRemoveReportDraft(draftId), () => closeComposer());

  return (
    <>
      {isConnectivityError(sharing.error) ? (
        <Banner tone="warning" icon="cloud-off-outline" message={t('reports.errors.photoOffline')} />
      ) : (
        <ReportErrorBanner error={sharing.error ?? draftRemoval.error} />
      )}
      <Row>
        <Button
          flex={1}
          variant={sharing.isSuccess ? 'secondary' : 'primary'}
          icon="file-pdf-box"
          label={t('reports.preview.actions.pdf')}
          isBusy={sharing.isPending}
          onPress={() => sharing.mutate(preview)}
        />
        {sharing.isSuccess && <Button flex={1} label={t('common.done')} onPress={draftRemoval.mutate} />}
      </Row>
    </>
  );
}
