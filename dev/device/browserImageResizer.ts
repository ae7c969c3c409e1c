import { PHOTO_CONTENT_TYPE, PHOTO_JPEG_QUALITY_PERCENT } from '../../common/api/photos';
import type { ImageResizer } from '../../src/services/device/imageResizer';

export const browserImageResizer: ImageResizer = {
  async resizeToJpeg(uri, maxSidePx) {
    const image = new Image();
    image.src = uri;
    try {
      await image.decode();
    } catch {
      return null;
    }
    const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
    const canvas = new OffscreenCanvas(Math.ceil(image.width * scale), Math.ceil(image.height * scale));
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    const quality = PHOTO_JPEG_QUALITY_PERCENT / 100;
    const blob = await canvas.convertToBlob({ type: PHOTO_CONTENT_TYPE, quality });
    return new Uint8Array(await blob.arrayBuffer());
  },
};
