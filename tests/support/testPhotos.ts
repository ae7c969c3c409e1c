import { listPhotos } from '../../src/services/photos/listPhotos';
import { buildImage } from './server/photoRequests';

/** Saves a small JPEG, or `bytes`, as a photo of `parent`. */
export async function addTestPhoto(account, parent, bytes?) {
  return account.photos.create(parent, new Uint8Array(bytes ?? (await buildImage().toBuffer())));
}

/** Returns the photo as the screens list it, or undefined if they do not. */
export async function findListedPhoto(account, { id }) {
  const [photo] = await listPhotos(account.database, { ids: [id] });
  return photo;
}

/** A file as the library picker returns it. */
export function buildSourceImage(content: string | Buffer) {
  return { uri: `data:;base64,${Buffer.from(content).toString('base64')}`, width: 0, height: 0 };
}
