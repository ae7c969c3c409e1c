import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { updateSavedSetup } from '../../services/equipment/updateSavedSetup';
import { copySetupToDraft } from '../../services/measurement/draftCorrections';
import type { MeasurementSetup } from '../../services/measurement/measurementDraft';

/** Changes the setup of a saved set and of the draft that produced it, and grades the set again. */
export function useUpdateSavedSetup(
  readingSetId: string,
): UseMutationResult<ReadingSet, Error, Partial<MeasurementSetup>> {
  const { measurementStore } = useServices();
  const { records } = useAccount();

  return useMutation({
    mutationFn: (changes) => updateSavedSetup(records, readingSetId, changes),
    onSuccess: (_readingSet, changes) => copySetupToDraft(measurementStore, readingSetId, changes),
  });
}
