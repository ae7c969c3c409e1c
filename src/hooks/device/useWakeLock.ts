import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';
import { useServices } from '../../contexts/ServicesContext';

/** Keeps the display on while the calling screen is focused. */
export function useWakeLock(): void {
  const { display } = useServices();
  const tag = useId();

  useFocusEffect(
    useCallback(() => {
      display.acquireWakeLock(tag);
      return () => display.releaseWakeLock(tag);
    }, [display, tag]),
  );
}
