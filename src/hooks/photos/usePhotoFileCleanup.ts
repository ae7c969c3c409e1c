import { useEffect } from 'react';
import { useAccount } from '../../contexts/AccountContext';

/** The cleanup grows with the photo count, so it stays clear of the launch. */
const CLEANUP_DELAY_MS = 30_000;

/** Removes the account's unreferenced photo files once per launch. */
export function usePhotoFileCleanup(): void {
  const { photos } = useAccount();

  useEffect(() => {
    // A failure loses nothing, and the next launch repeats the cleanup.
    const timer = setTimeout(
      () => void photos.removeUnreferencedFiles().catch(console.warn),
      CLEANUP_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [photos]);
}
