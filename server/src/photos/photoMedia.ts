import type { PhotoUploadQuery, PhotoVariant } from '../../../common/api/photos';
import type { MediaStore } from '../media/mediaStore';

/** The key depends on the content, so a retry leaves no second file and a key never gets another image. */
export function createMediaKey(companyId: string, { checksum }: PhotoUploadQuery): string {
  return `${companyId}/photos/${checksum}.jpg`;
}

export function getVariantKey(mediaKey: string, variant: PhotoVariant): string {
  return variant === 'full' ? mediaKey : mediaKey.replace(/\.jpg$/, `-${variant}.jpg`);
}

/** A photo's media is stored before its record, so a missing file is a server fault. */
export async function readPhotoMedia(
  mediaStore: MediaStore,
  mediaKey: string,
  variant: PhotoVariant,
): Promise<Buffer> {
  const key = getVariantKey(mediaKey, variant);
  const bytes = await mediaStore.read(key);
  if (!bytes) {
    throw new Error(`The media store has no file with the key ${key}`);
  }
  return bytes;
}
