import { Semaphore } from 'async-mutex';
import { fromByteArray } from 'base64-js';
import dayjs from 'dayjs';
import { PHOTO_CONTENT_TYPE } from '../../../common/api/photos';
import { renderPage } from '../../../common/html/renderPage';
import { createReportPage } from '../../../common/reports/createReportPage';
import type { ReportSnapshot } from '../../../common/reports/snapshot';
import type { ImageResizer } from '../device/imageResizer';
import type { PdfExporter } from '../device/pdfExporter';
import { loadPhotoUri, type PhotoSource } from '../photos/photoFiles';

/** Above 300 dpi at the printed size. Full-size photos would make the PDF too large for an email. */
const PDF_PHOTO_SIDE_PX = 800;

/** Bounds the memory that decoded photos take. */
const MAX_CONCURRENT_RESIZES = 4;

/** A snapshot with its photos embedded, because expo-print cannot load local files on iOS. */
export interface ReportDocument {
  snapshot: ReportSnapshot;
  photoDataUrls: string[];
}

export function createPhotoDataUrl(jpeg: Uint8Array): string {
  return `data:${PHOTO_CONTENT_TYPE};base64,${fromByteArray(jpeg)}`;
}

export function loadPdfPhotos(
  source: PhotoSource,
  imageResizer: ImageResizer,
  photoIds: string[],
): Promise<string[]> {
  const semaphore = new Semaphore(MAX_CONCURRENT_RESIZES);

  async function loadPhoto(photoId: string): Promise<string> {
    const uri = await loadPhotoUri(source, photoId, 'thumbnail');
    const jpeg = await imageResizer.resizeToJpeg(uri, PDF_PHOTO_SIDE_PX);
    if (!jpeg) {
      throw new Error(`The file of the photo ${photoId} cannot be decoded`);
    }
    return createPhotoDataUrl(jpeg);
  }

  return Promise.all(photoIds.map((photoId) => semaphore.runExclusive(() => loadPhoto(photoId))));
}

export function renderPdfHtml({ snapshot, photoDataUrls }: ReportDocument): string {
  const photos = photoDataUrls.map((imageUrl) => ({ imageUrl }));
  return renderPage(createReportPage(snapshot, photos));
}

export function shareReportPdf(pdfExporter: PdfExporter, reportDocument: ReportDocument): Promise<void> {
  // The time keeps a later PDF from replacing a file that a mail app has not read yet.
  const fileName = `service-report-${dayjs().format('YYYY-MM-DD-HHmmss')}.pdf`;
  return pdfExporter.sharePdf(fileName, renderPdfHtml(reportDocument));
}
