import { PHOTO_CONTENT_TYPE, photoVariantSchema, type PhotoVariant } from '../../../common/api/photos';
import { TRANSFER_TIMEOUT_MS, type ApiClient } from '../api/apiClient';
import type { Bytes, FileDirectory } from '../device/documentFiles';
import type { SqlExecutor } from '../storage/database';
import { HAS_PARENT } from './photoOperations';

export interface PhotoSource {
  files: FileDirectory;
  /** undefined for the signed-out account. */
  api: ApiClient | undefined;
}

export function getPhotoFileName(photoId: string, variant: PhotoVariant): string {
  return `${photoId}-${variant}.jpg`;
}

export function listPhotoFileNames(photoId: string): string[] {
  return photoVariantSchema.options.map((variant) => getPhotoFileName(photoId, variant));
}

/** Resolves to null if the full image is not on the phone. */
export async function findPhotoBytes(files: FileDirectory, photoId: string): Promise<Bytes | null> {
  const fileName = getPhotoFileName(photoId, 'full');
  return (await files.has(fileName)) ? files.readBytes(fileName) : null;
}

export function downloadPhoto(api: ApiClient, photoId: string, variant: PhotoVariant): Promise<Bytes> {
  return api.requestBytes(`GET /photos/${photoId}`, PHOTO_CONTENT_TYPE, {
    query: { variant },
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
}

/** Returns the name of a file that is at least as large as `variant`. Downloads it if the phone has none. */
async function ensurePhotoFile(
  { files, api }: PhotoSource,
  photoId: string,
  variant: PhotoVariant,
): Promise<string> {
  const fileName = getPhotoFileName(photoId, variant);
  for (const candidate of [fileName, getPhotoFileName(photoId, 'full')]) {
    if (await files.has(candidate)) {
      return candidate;
    }
  }
  if (!api) {
    throw new Error(`The signed-out account has no file ${fileName}`);
  }
  await files.write(fileName, await downloadPhoto(api, photoId, variant));
  return fileName;
}

/** Returns the URI of a local file. Rejects with an ApiRequestError if a download is needed and fails. */
export async function loadPhotoUri(
  source: PhotoSource,
  photoId: string,
  variant: PhotoVariant,
): Promise<string> {
  return source.files.getUri(await ensurePhotoFile(source, photoId, variant));
}

/** Removes the files of interrupted saves and of deleted photos, sites and sets. A queued upload keeps its file. */
export async function removeUnreferencedFiles(executor: SqlExecutor, files: FileDirectory): Promise<void> {
  const fileNames = await files.listFileNames();
  const photos = await executor.getAll<{ id: string }>(
    `SELECT id FROM photos LEFT JOIN photo_operations ON photo_id = id
     WHERE op = 'upload' OR (op IS NULL AND deleted = 0 AND ${HAS_PARENT})`,
  );
  const referencedFileNames = new Set(photos.flatMap(({ id }) => listPhotoFileNames(id)));
  for (const fileName of fileNames.filter((name) => !referencedFileNames.has(name))) {
    await files.remove(fileName);
  }
}
