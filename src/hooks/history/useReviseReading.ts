import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Reading } from '../../../common/measurement/reading';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { reviseReading } from '../../services/history/updateReadingSet';
import { copyRevisionToDraft } from '../../services/measurement/draftCorrections';

export function useReviseReading(
  readingSetId: string,
): UseMutationResult<ReadingSet, Error, Pick<Reading, 'slot' | 'valueSI'>> {
  const { createId, measurementStore } = useServices();
  const { records } = useAccount();

  return useMutation({
    mutationFn: (revision) => reviseReading(records, readingSetId, { ...revision, id: createId() }),
    onSuccess: (readingSet, { slot }) => copyRevisionToDraft(measurementStore, readingSet, slot),
  });
}
