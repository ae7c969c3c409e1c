import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface ShareSheet {
  shareCsv: (fileName: string, csvText: string) => Promise<void>;
  shareLink: (url: string) => Promise<void>;
}

export const shareSheet: ShareSheet = {
  async shareCsv(fileName, csvText) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(csvText);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  async shareLink(url) {
    // Android ignores the `url` option.
    await Share.share({ message: url });
  },
};
