import { File } from 'expo-file-system';
import { Image } from 'expo-image';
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
  /** Returns an upright JPEG without the source's metadata, or null if `uri` cannot be decoded as an image. */
  resizeToJpeg: (uri: string, maxSidePx: number) => Promise<Bytes | null>;
}

export const imageResizer: ImageResizer = {
  async resizeToJpeg(uri, maxSidePx) {
    // expo-image scales while it decodes. ImageManipulator alone would hold 200 MB for a 50 MP photo.
    const image = await Image.loadAsync(uri, { maxWidth: maxSidePx, maxHeight: maxSidePx }).catch(() => null);
    if (!image) {
      return null;
    }
    const context = ImageManipulator.manipulate(image);
    const renderedImage = await context.renderAsync();
    try {
      const compress = PHOTO_JPEG_QUALITY_PERCENT / 100;
      const file = new File((await renderedImage.saveAsync({ format: SaveFormat.JPEG, compress })).uri);
      return await file.bytes().finally(() => file.delete());
    } finally {
      [renderedImage, context, image].forEach((nativeObject) => nativeObject.release());
    }
  },
};
