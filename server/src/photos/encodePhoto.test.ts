import sharp from 'sharp';
import { buildImage } from '../../../tests/support/server/photoRequests';
import { encodePhoto } from './encodePhoto';

const GPS_TAGS = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '39/1 44/1 21/1' } };

it.each(['full', 'thumbnail'] as const)('removes the GPS position from the %s variant', async (variant) => {
  const upload = await buildImage().withExif(GPS_TAGS).toBuffer();

  const images = await encodePhoto(upload);

  expect(await sharp(upload).metadata()).toHaveProperty('exif');
  expect(await sharp(images[variant]).metadata()).not.toHaveProperty('exif');
});

it('applies the orientation tag to the pixels', async () => {
  const upload = await buildImage({ width: 60, height: 40 }).withMetadata({ orientation: 6 }).toBuffer();

  const { full } = await encodePhoto(upload);

  expect(await sharp(full).metadata()).toMatchObject({ width: 40, height: 60 });
});

it('reduces each variant to its longer side', async () => {
  const { full, thumbnail } = await encodePhoto(await buildImage({ width: 3000, height: 4000 }).toBuffer());

  expect(await sharp(full).metadata()).toMatchObject({ width: 1536, height: 2048 });
  expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 360, height: 480 });
});

it('drops data that is appended to the image', async () => {
  const upload = Buffer.concat([await buildImage().toBuffer(), Buffer.from('appended text')]);

  const { full } = await encodePhoto(upload);

  expect(full.includes('appended text')).toBe(false);
});

it.each([
  ['an empty file', () => Buffer.alloc(0)],
  ['HTML', () => Buffer.from('<html><body>Invoice</body></html>')],
  ['SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['PNG', () => buildImage().png().toBuffer()],
  ['a JPEG signature without an image', () => Buffer.from([0xff, 0xd8, 0xff, 0, 1, 2])],
  [
    'a truncated JPEG',
    async () => (await buildImage({ width: 900, height: 900 }).toBuffer()).subarray(0, 2000),
  ],
])('refuses %s', async (_name, createUpload) => {
  await expect(encodePhoto(await createUpload())).rejects.toMatchObject({ code: 'unsupported_media_type' });
});

it('refuses an image with too many pixels', async () => {
  const upload = await buildImage({ width: 10_000, height: 5001 }).toBuffer();

  await expect(encodePhoto(upload)).rejects.toThrow('the limit is 50000000 pixels, received 10000 x 5001');
});
