import type { ReactElement, ReactNode } from 'react';
import { useReportBranding } from '../../../hooks/reports/useReportPreview';
import type { ReportPreview } from '../../../services/reports/reportPreview';
import { PhotoThumbnail } from '../../photos/PhotoThumbnail';
import { ReportView } from './ReportView';

/** A report that the server does not have yet, with the phone's copies of its photos and branding. */
export function LocalReportView({
  preview: { content, composition },
}: {
  preview: ReportPreview;
}): ReactElement {
  const branding = useReportBranding();

  function renderPhoto(photoIndex: number, size: number): ReactNode {
    const photoId = composition.photoIds[photoIndex];
    return photoId && <PhotoThumbnail photoId={photoId} size={size} />;
  }

  return <ReportView snapshot={{ content, branding }} renderPhoto={renderPhoto} />;
}
