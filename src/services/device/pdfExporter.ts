import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { UnitSystem } from '../../../common/units/units';
import { getRegion } from './region';

/** US Letter and A4. */
const PAGE_SIZES_PT: Record<UnitSystem, { width: number; height: number }> = {
  imperial: { width: 612, height: 792 },
  metric: { width: 595, height: 842 },
};

/** For iOS. Android takes the margins from the document's @page rule. */
const MARGINS_PT = { top: 40, right: 40, bottom: 40, left: 40 };

export interface PdfExporter {
  /** Prints `html` to a file and opens the share sheet. It works offline. */
  sharePdf: (fileName: string, html: string) => Promise<void>;
  deleteFiles: () => void;
}

function getDirectory(): Directory {
  return new Directory(Paths.cache, 'pdf');
}

export const pdfExporter: PdfExporter = {
  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({
      html,
      margins: MARGINS_PT,
      ...PAGE_SIZES_PT[getRegion().unitSystem],
    });
    const directory = getDirectory();
    directory.create({ idempotent: true });
    // The file stays, because the receiving app can read it after the share sheet closes.
    const file = new File(directory, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  deleteFiles() {
    const directory = getDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
