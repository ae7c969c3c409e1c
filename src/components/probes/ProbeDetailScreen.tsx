import { useState, type ReactElement } from 'react';
import type { RouteProps } from '../../hooks/app/useAppNavigation';
import { useProbeLinks } from '../../hooks/probes/useProbeLinks';
import { useProbes } from '../../hooks/probes/useProbes';
import { ProbeForm } from './ProbeForm';

export function ProbeDetailScreen({ route }: RouteProps<'ProbeDetail'>): ReactElement | null {
  const currentProbe = useProbes((state) => state.probes[route.params.probeId]);
  // A forgotten probe leaves the store while this screen is still visible.
  const [initialProbe] = useState(currentProbe);
  const probe = currentProbe ?? initialProbe;
  useProbeLinks('nearby');

  return probe ? <ProbeForm probe={probe} /> : null;
}
