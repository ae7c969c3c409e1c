import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface ShareSheet {
  shareCsv: (fileName: string, csvText: string) => Promise<void>;
}

export const shareSheet: ShareSheet = {
  async shareCsv(fileName, csvText) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(csvText);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
