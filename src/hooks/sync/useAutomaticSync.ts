import { useEffect } from 'react';
import { useSession } from '../../contexts/SessionContext';

/** Starts sync in an effect, so that the first screen renders before any network call. */
export function useAutomaticSync(): void {
  const { crew } = useSession();

  useEffect(() => crew?.startAutomaticSync(), [crew]);
}
