import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../contexts/ServicesContext';
import { suggestAssignments } from '../../services/measurement/assignmentSuggestions';
import type { MeasurementState } from '../../services/measurement/measurementStore';
import type { SlotSuggestions } from '../../services/probes/slotSuggestions';

/** The suggestions for one coil. They depend on two stores, and re-render the caller only when they change. */
export function useSlotSuggestions(coilIndex: number): SlotSuggestions {
  const { measurementStore, probeManager } = useServices();
  const selectSuggestions = useShallow(({ draft }: MeasurementState) =>
    draft ? suggestAssignments(draft, probeManager.state.getState(), coilIndex) : {},
  );
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = [
        measurementStore.state.subscribe(onChange),
        probeManager.state.subscribe(onChange),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [measurementStore, probeManager],
  );

  return useSyncExternalStore(subscribe, () => selectSuggestions(measurementStore.state.getState()));
}
