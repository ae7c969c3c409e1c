import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import type { LeaseScope } from '../../services/probes/linkLeases';

/** Keeps the probes in `scope` linked while the calling screen is focused. Every measuring screen calls it. */
export function useProbeLinks(scope: LeaseScope = 'known'): void {
  const { probeManager } = useServices();

  useFocusEffect(useCallback(() => probeManager.acquireLinks(scope), [probeManager, scope]));
}
