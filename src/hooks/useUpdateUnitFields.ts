import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ReadingSet } from '../../common/records/readingSet';
import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import type { UnitSetup } from '../services/equipment/unitSetup';
import { updateUnitFields } from '../services/equipment/updateUnitFields';

/** The draft that produced the set gets the same change, so its next Grade stays with the same unit. */
export function useUpdateUnitFields(
  readingSetId: string,
): UseMutationResult<ReadingSet, Error, Partial<UnitSetup>> {
  const { measurementStore } = useServices();
  const { records } = useAccount();

  return useMutation({
    mutationFn: (changes) => updateUnitFields(records, readingSetId, changes),
    onSuccess(_readingSet, changes) {
      const { draft } = measurementStore.state.getState();
      if (draft?.coils.some(({ savedReadingSetId }) => savedReadingSetId === readingSetId)) {
        measurementStore.updateSetup(changes);
      }
    },
  });
}
