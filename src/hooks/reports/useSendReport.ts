import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { queueReport } from '../../services/reports/queuedReports';
import { saveReportDraft, type ReportDraft } from '../../services/reports/reportDrafts';
import { loadPdfPhotos, shareReportPdf } from '../../services/reports/reportPdf';
import { createReportRequest, type ReportPreview } from '../../services/reports/reportPreview';
import { sendReportLink } from '../../services/reports/sendReportLink';
import type { CrewServices } from '../../services/session/crewServices';
import { useExclusiveMutation, type ExclusiveMutation } from '../forms/useExclusiveMutation';
import { usePhotoSource } from '../photos/usePhotos';
import { useReportBranding } from './useReportPreview';

/** A queued email has no link yet. */
export interface SendResult {
  id: string;
  link?: string;
}

/** Sends a preview as a link, or queues it as an email, according to the draft's channel. */
export function useSendReport(
  crew: CrewServices,
  draftId: string,
  draft: ReportDraft,
): ExclusiveMutation<ReportPreview, SendResult> {
  const { createId } = useServices();
  const account = useAccount();

  return useExclusiveMutation(async (preview) => {
    const request = createReportRequest(createId(), preview, draft);
    if (request.channel === 'email') {
      await queueReport(account, draftId, request);
      return { id: request.id };
    }
    // The composer stores a draft only after a change.
    await saveReportDraft(account.database, draftId, draft);
    return sendReportLink(crew, draftId, request);
  });
}

export function useSharePreviewPdf(): ExclusiveMutation<ReportPreview, void> {
  const { pdfExporter, imageResizer } = useServices();
  const photoSource = usePhotoSource();
  const branding = useReportBranding();

  return useExclusiveMutation(async ({ content, composition }) => {
    const photoDataUrls = await loadPdfPhotos(photoSource, imageResizer, composition.photoIds);
    await shareReportPdf(pdfExporter, { snapshot: { content, branding }, photoDataUrls });
  });
}
