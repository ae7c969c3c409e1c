import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';

/** Often enough for an age that is shown in minutes. */
export const AGE_REFRESH_INTERVAL_MS = 20_000;

/** The current time, refreshed every `intervalMs` and when the app returns to the foreground. */
export function useNowMs(intervalMs: number): number {
  const { appLifecycle } = useServices();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const refreshTime = (): void => setNowMs(Date.now());
    const interval = setInterval(refreshTime, intervalMs);
    const unsubscribe = appLifecycle.subscribe(refreshTime);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [appLifecycle, intervalMs]);

  return nowMs;
}
