import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import type { Settings } from '../../services/settings/settingsStore';

export function useSettings<TSlice>(selector: (settings: Settings) => TSlice): TSlice {
  return useStore(useServices().settingsStore.state, selector);
}
