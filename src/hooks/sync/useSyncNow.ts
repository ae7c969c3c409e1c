import { useState } from 'react';
import { useCrew } from '../account/useCrew';

interface SyncNow {
  /** True only for a sync that `start` began, so an automatic sync shows no spinner. */
  isRunning: boolean;
  start: () => void;
}

/** null for the signed-out account. A failure shows in useSyncStatus. */
export function useSyncNow(): SyncNow | null {
  const crew = useCrew();
  const [isRunning, setIsRunning] = useState(false);

  return (
    crew && {
      isRunning,
      start() {
        setIsRunning(true);
        void crew.sync.trySync().then(() => setIsRunning(false));
      },
    }
  );
}
