import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AnswerableCheckCode, CheckAnswer } from '../../../common/measurement/checks';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useAccount } from '../../contexts/AccountContext';
import { applyCheckAnswer } from '../../services/diagnosis/applyCheckAnswer';
import { updateAndEvaluate } from '../../services/history/updateReadingSet';

/** Stores the answer, or removes it when given null, and ranks the faults again. */
export function useAnswerCheck(
  readingSetId: string,
  checkCode: AnswerableCheckCode,
): UseMutationResult<ReadingSet, Error, CheckAnswer | null> {
  const { records } = useAccount();

  return useMutation({
    mutationFn: (answer) =>
      updateAndEvaluate(records, readingSetId, ({ checkAnswers }) => ({
        checkAnswers: applyCheckAnswer(checkAnswers, checkCode, answer),
      })),
  });
}
