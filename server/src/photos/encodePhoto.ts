import sharp from 'sharp';
import {
  MAX_PHOTO_PIXELS,
  MAX_PHOTO_SIDE_PX,
  PHOTO_JPEG_QUALITY_PERCENT,
  type PhotoVariant,
} from '../../../common/api/photos';
import { ApiError } from '../http/ApiError';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function refuseImage(): never {
  throw new ApiError('unsupported_media_type', 'body: must be a complete JPEG image');
}

/** sharp writes no EXIF, XMP or IPTC data unless asked to, so the output has no GPS position. */
function encodeVariant(upload: Buffer, variant: PhotoVariant): Promise<Buffer> {
  const maxSidePx = MAX_PHOTO_SIDE_PX[variant];
  // The default, failOn: 'warning', refuses valid photos from some Samsung cameras.
  return sharp(upload, { autoOrient: true, failOn: 'error' })
    .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: PHOTO_JPEG_QUALITY_PERCENT })
    .toBuffer()
    .catch(refuseImage);
}

/** Decodes an upload and returns its variants, upright and without metadata. */
export async function encodePhoto(upload: Buffer): Promise<Record<PhotoVariant, Buffer>> {
  // sharp selects a decoder by content, so this check keeps uploads away from its SVG and other parsers.
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    refuseImage();
  }
  const { width, height } = await sharp(upload, { limitInputPixels: false }).metadata().catch(refuseImage);
  if (width * height > MAX_PHOTO_PIXELS) {
    const message = `body: the limit is ${MAX_PHOTO_PIXELS} pixels, received ${width} x ${height}`;
    throw new ApiError('payload_too_large', message);
  }
  const [full, thumbnail] = await Promise.all([
    encodeVariant(upload, 'full'),
    encodeVariant(upload, 'thumbnail'),
  ]);
  return { full, thumbnail };
}
