import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';

/** True until the phone reports that it has no connection. */
export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => connectivity.subscribe(setIsOnline), [connectivity]);
  return isOnline;
}
