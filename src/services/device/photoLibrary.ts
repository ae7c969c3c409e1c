import { launchImageLibraryAsync } from 'expo-image-picker';
import type { SourceImage } from './imageResizer';

const MAX_SELECTION_COUNT = 20;

export interface PhotoLibrary {
  /** Opens the system picker, which needs no permission. Resolves to no images if it is cancelled. */
  pickImages: () => Promise<SourceImage[]>;
}

export const photoLibrary: PhotoLibrary = {
  async pickImages() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: MAX_SELECTION_COUNT,
      shouldDownloadFromNetwork: true,
    });
    return assets ?? [];
  },
};
