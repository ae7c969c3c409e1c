import type { AnswerableCheckCode, CheckAnswer } from '../../../common/measurement/checks';
import type { CheckAnswers } from '../../../common/measurement/diagnosis';

/** A null `answer` removes the stored one. */
export function applyCheckAnswer(
  checkAnswers: CheckAnswers,
  checkCode: AnswerableCheckCode,
  answer: CheckAnswer | null,
): CheckAnswers {
  const updatedAnswers = { ...checkAnswers };
  if (answer === null) {
    delete updatedAnswers[checkCode];
  } else {
    updatedAnswers[checkCode] = answer;
  }
  return updatedAnswers;
}
