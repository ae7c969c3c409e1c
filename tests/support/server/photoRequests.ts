import { createHash, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { PhotoUploadQuery } from '../../../common/api/photos';
import { photoSchema } from '../../../common/records/photo';
import type { TestServer } from './startTestServer';

export function buildImage({ width = 64, height = 48, background = 'teal' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } }).jpeg();
}

/** The options of a valid `POST /photos`. `query` must have a `siteId` or a `setId`. */
export async function buildUploadRequest(query: Partial<PhotoUploadQuery>, upload?: Buffer) {
  const body = upload ?? (await buildImage().toBuffer());
  const checksum = createHash('sha256').update(body).digest('hex');
  return {
    headers: { 'content-type': 'image/jpeg' },
    query: { id: randomUUID(), takenAt: new Date().toISOString(), checksum, ...query },
    body,
  };
}

/** Uploads a photo, expects it to be accepted, and returns its record. */
export async function uploadTestPhoto(
  server: TestServer,
  token: string,
  query: Partial<PhotoUploadQuery>,
  upload?: Buffer,
) {
  const response = await server.request('POST /photos', {
    ...(await buildUploadRequest(query, upload)),
    token,
  });
  if (response.statusCode !== 200) {
    throw new Error(`Expected the status 200, received ${response.statusCode} ${response.body}`);
  }
  return photoSchema.parse(response.json());
}
