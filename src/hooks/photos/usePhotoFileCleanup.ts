import { useEffect } from 'react';
import { useAccount } from '../../contexts/AccountContext';

/** Removes the account's unreferenced photo files in an effect, so that the first screen does not wait. */
export function usePhotoFileCleanup(): void {
  const { photos } = useAccount();

  // A failure loses nothing, and the next launch repeats the cleanup.
  useEffect(() => void Promise.allSettled([photos.removeUnreferencedFiles()]), [photos]);
}
