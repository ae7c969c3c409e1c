import type { ReadingSet } from '../../../common/records/readingSet';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { saveDraft } from '../../services/measurement/saveDraft';
import { useAppNavigation } from '../app/useAppNavigation';
import { useExclusiveMutation, type ExclusiveMutation } from '../forms/useExclusiveMutation';

/** The mutation takes the indexes of the coils to save. Coils without a value give no set. */
export function useSaveDraft(
  onSaved: (readingSets: ReadingSet[]) => void,
): ExclusiveMutation<number[], ReadingSet[]> {
  const { measurementStore, createId } = useServices();
  const { records } = useAccount();

  return useExclusiveMutation(
    (coilIndexes) => saveDraft({ measurementStore, records, createId }, coilIndexes),
    onSaved,
  );
}

/** Saves one coil and opens its result. */
export function useSaveCoil(coilIndex: number): { saveCoil: () => void; hasFailed: boolean } {
  const navigation = useAppNavigation();
  const save = useSaveDraft(
    ([readingSet]) => readingSet && navigation.navigate('Result', { readingSetId: readingSet.id }),
  );

  return { saveCoil: () => save.mutate([coilIndex]), hasFailed: save.isError };
}
