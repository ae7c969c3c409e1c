import sharp from 'sharp';
import { nodeImageResizer } from '../../../dev/device/nodeImageResizer';
import { NAMEPLATE_IMAGE } from '../../../dev/device/sampleImages';
import { buildReadingSet } from '../../../tests/support/buildReadingSet';
import { openTestAccount } from '../../../tests/support/openTestAccount';
import { buildImage } from '../../../tests/support/server/photoRequests';
import { buildSourceImage } from '../../../tests/support/testPhotos';
import { addPhotos } from './addPhotos';

let photos;

beforeEach(async () => {
  ({ photos } = await openTestAccount());
});

function addImages(images) {
  return addPhotos({ photos, imageResizer: nodeImageResizer }, { setId: buildReadingSet().id }, images);
}

it('stores a large PNG as a JPEG of 2048 pixels', async () => {
  await addImages([buildSourceImage(await buildImage({ width: 4096, height: 1024 }).png().toBuffer())]);

  const [fileName] = await photos.files.listFileNames();
  const metadata = await sharp(await photos.files.readBytes(fileName)).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 2048, height: 512 });
});

it.each([
  ['bytes', { fileSize: 100_000_001 }],
  ['pixels', { width: 25_001, height: 10_000 }],
])('refuses an image with too many %s', async (_unit, size) => {
  expect(await addImages([{ ...NAMEPLATE_IMAGE, ...size }])).toEqual(['too_large']);
});

it('stores nothing for a file that is not an image', async () => {
  await addImages([buildSourceImage('%PDF-1.7')]);

  expect(await photos.files.listFileNames()).toEqual([]);
});

it('adds the images that follow a refused file', async () => {
  expect(await addImages([buildSourceImage('%PDF-1.7'), NAMEPLATE_IMAGE])).toEqual(['not_an_image', 'added']);
});
