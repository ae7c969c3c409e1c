import { File, Paths } from 'expo-file-system';
import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PHOTO_JPEG_QUALITY_PERCENT } from '../../../common/api/photos';
import type { Bytes } from './documentFiles';

/** A file from the camera or the library. It is in a cache directory that the system can purge. */
export interface SourceImage {
  uri: string;
  width: number;
  height: number;
  /** In bytes. The camera does not report it. */
  fileSize?: number;
}

export interface ImageResizer {
  /**
   * Returns an upright JPEG without the source's metadata, or null if `uri` cannot be decoded as an image.
   * A source in the app's cache directory is deleted.
   */
  resizeToJpeg: (uri: string, maxSidePx: number) => Promise<Bytes | null>;
}

async function encodeJpeg(image: ImageRef): Promise<Bytes> {
  const context = ImageManipulator.manipulate(image);
  const renderedImage = await context.renderAsync().finally(() => context.release());
  const { uri } = await renderedImage
    .saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY_PERCENT / 100 })
    .finally(() => renderedImage.release());
  const file = new File(uri);
  return file.bytes().finally(() => file.delete());
}

/** These copies would outlive a deleted photo or an erased account. */
async function removeCachedCopies(uri: string): Promise<void> {
  await Image.clearDiskCache();
  if (uri.startsWith(Paths.cache.uri)) {
    new File(uri).delete();
  }
}

export const imageResizer: ImageResizer = {
  async resizeToJpeg(uri, maxSidePx) {
    // expo-image scales while it decodes. ImageManipulator alone would hold 200 MB for a 50 MP photo.
    const image = await Image.loadAsync(uri, { maxWidth: maxSidePx, maxHeight: maxSidePx }).catch(() => null);
    try {
      return image && (await encodeJpeg(image));
    } finally {
      image?.release();
      // A failed cleanup must not discard the photo.
      await Promise.allSettled([removeCachedCopies(uri)]);
    }
  },
};
