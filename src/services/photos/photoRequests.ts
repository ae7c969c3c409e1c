import { PHOTO_CONTENT_TYPE, type PhotoUploadQuery } from '../../../common/api/photos';
import { photoSchema, type Photo } from '../../../common/records/photo';
import { TRANSFER_TIMEOUT_MS, type ApiClient } from '../api/apiClient';
import { getApiFailure, type ApiFailure } from '../api/apiFailure';
import type { Bytes } from '../device/documentFiles';
import { downloadPhoto } from './photoFiles';
import type { UploadFailure } from './photoOperations';

type ResultByFailureCode<TResult> = Partial<Record<ApiFailure['code'], TResult>>;

const UPLOAD_FAILURES: ResultByFailureCode<UploadFailure> = {
  quota_exceeded: 'quota_exceeded',
  payload_too_large: 'too_large',
  unsupported_media_type: 'not_an_image',
  checksum_mismatch: 'refused',
  id_conflict: 'refused',
  invalid_request: 'refused',
  not_found: 'refused',
};

/** Returns the result for a refusal that `results` lists. Rethrows any other error, which sync then retries. */
function mapRefusal<TResult>(error: unknown, results: ResultByFailureCode<TResult>): TResult {
  const code = getApiFailure(error)?.code;
  const result = code && results[code];
  if (result === undefined) {
    throw error;
  }
  return result;
}

export function requestUpload(
  api: ApiClient,
  { id, siteId, setId, takenAt }: Photo,
  { jpeg, checksum }: { jpeg: Bytes; checksum: string },
): Promise<Photo | UploadFailure> {
  const query = { id, takenAt, checksum, ...(siteId && { siteId }), ...(setId && { setId }) };
  return api
    .requestJson('POST /photos', photoSchema, {
      query: query satisfies PhotoUploadQuery,
      body: { contentType: PHOTO_CONTENT_TYPE, content: jpeg },
      timeoutMs: TRANSFER_TIMEOUT_MS,
    })
    .catch((error) => mapRefusal(error, UPLOAD_FAILURES));
}

/** Returns the record to store: a tombstone, or `photo` itself if the member may not delete it. */
export function requestDeletion(api: ApiClient, photo: Photo): Promise<Photo> {
  return api
    .requestJson(`DELETE /photos/${photo.id}`, photoSchema)
    .catch((error) => mapRefusal(error, { not_found: { ...photo, deleted: true }, forbidden: photo }));
}

/** Asks with the thumbnail, which is a small fraction of an upload. */
export function isPhotoOnServer(api: ApiClient, photoId: string): Promise<boolean> {
  return downloadPhoto(api, photoId, 'thumbnail').then(
    () => true,
    (error) => mapRefusal(error, { not_found: false }),
  );
}
