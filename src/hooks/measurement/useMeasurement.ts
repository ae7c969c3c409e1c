import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../contexts/ServicesContext';
import type { MeasurementState } from '../../services/measurement/measurementStore';

/** Re-renders the caller only when the selected slice changes by shallow comparison. */
export function useMeasurement<TSlice>(selector: (state: MeasurementState) => TSlice): TSlice {
  return useStore(useServices().measurementStore.state, useShallow(selector));
}
