import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { SystemSetup } from '../../common/measurement/systemSetup';
import type { ReadingSet } from '../../common/records/readingSet';
import { useAccount } from '../contexts/AccountContext';
import { updateAndEvaluate } from '../services/history/updateReadingSet';

/** Changes the setup of a saved set and grades it again. */
export function useReviseSetup(
  readingSetId: string,
): UseMutationResult<ReadingSet, Error, Partial<SystemSetup>> {
  const { records } = useAccount();

  return useMutation({ mutationFn: (changes) => updateAndEvaluate(records, readingSetId, () => changes) });
}
