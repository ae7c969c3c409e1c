import type { AnswerableCheckCode } from '../../../common/measurement/checks';
import type { FaultRank } from '../../../common/measurement/diagnosis';
import type { ReadingSet } from '../../../common/records/readingSet';

export interface FaultCardProps {
  faultRank: FaultRank;
  readingSet: ReadingSet;
  /** Undefined when the set is read-only. */
  onAnswer: ((checkCode: AnswerableCheckCode) => void) | undefined;
}
