import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../contexts/ServicesContext';
import type { ProbeState } from '../../services/probes/probeStore';

/** Re-renders the caller only when the selected slice changes by shallow comparison. */
export function useProbes<TSlice>(selector: (state: ProbeState) => TSlice): TSlice {
  return useStore(useServices().probeManager.state, useShallow(selector));
}
