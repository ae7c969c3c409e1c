import type { PhotoUploadQuery, PhotoVariant } from '../../../common/api/photos';
import { ApiError } from '../http/ApiError';
import type { MediaStore } from '../media/mediaStore';

/** The key depends on the content, so a retry leaves no second file and a key never gets another image. */
export function createMediaKey(companyId: string, { checksum }: PhotoUploadQuery): string {
  return `${companyId}/photos/${checksum}.jpg`;
}

export function getVariantKey(mediaKey: string, variant: PhotoVariant): string {
  return variant === 'full' ? mediaKey : mediaKey.replace(/\.jpg$/, `-${variant}.jpg`);
}

/** A photo's media is stored before its record, so a file is missing only after an incomplete restore. */
export async function readPhotoMedia(
  mediaStore: MediaStore,
  mediaKey: string,
  variant: PhotoVariant,
): Promise<Buffer> {
  const bytes = await mediaStore.read(getVariantKey(mediaKey, variant));
  if (!bytes) {
    throw new ApiError('not_found', `The media store has no ${variant} file for this photo`);
  }
  return bytes;
}
