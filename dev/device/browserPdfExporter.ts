import type { PdfExporter } from '../../src/services/device/pdfExporter';

/** Opens the document in a new tab, where the browser's print dialog saves it as a PDF. */
export const browserPdfExporter: PdfExporter = {
  sharePdf(_fileName, html) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    return Promise.resolve();
  },
  deleteFiles() {},
};
