import { useRef, useState } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import type { CameraHandle } from '../../services/device/camera';
import type { SourceImage } from '../../services/device/imageResizer';
import { addPhotos, countOutcomes, type AddPhotoOutcome } from '../../services/photos/addPhotos';
import type { PhotoParent } from '../../services/photos/photoStore';
import { useExclusiveMutation } from '../forms/useExclusiveMutation';

export interface PhotoAddition {
  takePhoto: (camera: CameraHandle) => void;
  /** Finishes, unless the picker is cancelled or a file is refused. */
  pickPhotos: () => void;
  /** Waits for a picture in progress, which unmounting the camera would lose. */
  finish: () => void;
  /** Since the caller mounted. */
  addedCount: number;
  lastOutcomes: AddPhotoOutcome[];
  isPending: boolean;
  isError: boolean;
}

export function useAddPhotos(parent: PhotoParent, onFinish: () => void): PhotoAddition {
  const { imageResizer, photoLibrary } = useServices();
  const { photos } = useAccount();
  const [addedCount, setAddedCount] = useState(0);
  const shouldFinishRef = useRef(false);

  function handleOutcomes(outcomes: AddPhotoOutcome[]): void {
    const newCount = countOutcomes(outcomes, 'added');
    setAddedCount((count) => count + newCount);
    if (shouldFinishRef.current && newCount > 0 && newCount === outcomes.length) {
      onFinish();
    }
  }

  const { mutate, data, isPending, isError } = useExclusiveMutation(
    async (getImages: () => Promise<SourceImage[]>) =>
      addPhotos({ photos, imageResizer }, parent, await getImages()),
    handleOutcomes,
  );

  return {
    addedCount,
    lastOutcomes: data ?? [],
    isPending,
    isError,
    takePhoto(camera) {
      shouldFinishRef.current = false;
      mutate(async () => [await camera.takePicture()]);
    },
    pickPhotos() {
      shouldFinishRef.current = true;
      mutate(photoLibrary.pickImages);
    },
    finish() {
      shouldFinishRef.current = true;
      if (!isPending) {
        onFinish();
      }
    },
  };
}
