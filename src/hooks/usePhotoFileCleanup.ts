import { useEffect } from 'react';
import type { AccountServices } from '../services/session/accountServices';

/** Removes the unreferenced photo files of `account` in an effect, so that the first screen does not wait. */
export function usePhotoFileCleanup({ photos }: AccountServices): void {
  // A failure loses nothing, and the next launch repeats the cleanup.
  useEffect(() => void Promise.allSettled([photos.removeUnreferencedFiles()]), [photos]);
}
