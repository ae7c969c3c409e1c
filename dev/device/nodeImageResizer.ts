import sharp from 'sharp';
import { PHOTO_JPEG_QUALITY_PERCENT } from '../../common/api/photos';
import type { ImageResizer } from '../../src/services/device/imageResizer';

/** Reads only Base64 `data:` URIs. */
export const nodeImageResizer: ImageResizer = {
  resizeToJpeg: (uri, maxSidePx) =>
    sharp(Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64'), { autoOrient: true })
      .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: PHOTO_JPEG_QUALITY_PERCENT })
      .toBuffer()
      .then((jpeg) => new Uint8Array(jpeg))
      .catch(() => null),
};
