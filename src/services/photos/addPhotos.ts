import { MAX_PHOTO_SIDE_PX } from '../../../common/api/photos';
import type { ImageResizer, SourceImage } from '../device/imageResizer';
import type { PhotoParent, PhotoStore } from './photoStore';

/** Both limits are above the output of any phone camera. They bound the memory and time of decoding. */
export const MAX_SOURCE_MEGABYTES = 100;
export const MAX_SOURCE_MEGAPIXELS = 250;

export const IMAGE_REFUSALS = ['not_an_image', 'too_large'] as const;
export type AddPhotoOutcome = 'added' | (typeof IMAGE_REFUSALS)[number];

interface AddPhotoDependencies {
  photos: PhotoStore;
  imageResizer: ImageResizer;
}

function isTooLarge({ width, height, fileSize = 0 }: SourceImage): boolean {
  return fileSize > MAX_SOURCE_MEGABYTES * 1e6 || width * height > MAX_SOURCE_MEGAPIXELS * 1e6;
}

async function addPhoto(
  { photos, imageResizer }: AddPhotoDependencies,
  parent: PhotoParent,
  image: SourceImage,
): Promise<AddPhotoOutcome> {
  if (isTooLarge(image)) {
    return 'too_large';
  }
  const jpeg = await imageResizer.resizeToJpeg(image.uri, MAX_PHOTO_SIDE_PX.full);
  if (!jpeg) {
    return 'not_an_image';
  }
  await photos.create(parent, jpeg);
  return 'added';
}

/** Resizes and saves `images`, one at a time to bound memory. A refused image does not stop the others. */
export async function addPhotos(
  dependencies: AddPhotoDependencies,
  parent: PhotoParent,
  images: SourceImage[],
): Promise<AddPhotoOutcome[]> {
  const outcomes: AddPhotoOutcome[] = [];
  for (const image of images) {
    outcomes.push(await addPhoto(dependencies, parent, image));
  }
  return outcomes;
}

export function countOutcomes(outcomes: AddPhotoOutcome[], expectedOutcome: AddPhotoOutcome): number {
  return outcomes.filter((outcome) => outcome === expectedOutcome).length;
}
