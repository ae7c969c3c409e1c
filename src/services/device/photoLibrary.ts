import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import type { SourceImage } from './imageResizer';

const MAX_SELECTION_COUNT = 20;

/**
 * On iOS the picker resolves while its dismissal is still animating. UIKit ignores the dismissal of the Modal
 * below it during that time, which would leave that Modal on screen and unresponsive.
 */
const IOS_DISMISSAL_MS = 700;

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
    if (assets && Platform.OS === 'ios') {
      await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_MS));
    }
    return assets ?? [];
  },
};
