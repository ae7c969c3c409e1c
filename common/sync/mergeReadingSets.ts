import { dequal } from 'dequal';
import { getCurrentReadings, type Reading } from '../measurement/reading';
import { systemSetupSchema } from '../measurement/systemSetup';
import type { EvaluationInput, ReadingSet } from '../records/readingSet';

const EVALUATION_PARAMETERS: Exclude<keyof EvaluationInput, 'readings'>[] = [
  ...systemSetupSchema.keyof().options,
  'checkAnswers',
  'isSteadyState',
  'unitBaseline',
];

/** The union by id. Readings are insert-only, so a stored reading is never replaced or removed. */
export function mergeReadings(stored: readonly Reading[], incoming: readonly Reading[]): Reading[] {
  const storedIds = new Set(stored.map(({ id }) => id));
  return [...stored, ...incoming.filter(({ id }) => !storedIds.has(id))];
}

/** False after a merge changed a slot's current reading. The reader then evaluates the set again. */
export function isEvaluationCurrent({
  readings,
  evaluation,
}: Pick<ReadingSet, 'readings' | 'evaluation'>): boolean {
  const currentIds = Object.values(getCurrentReadings(readings)).map(({ id }) => id);
  const { inputReadingIds } = evaluation;
  return (
    currentIds.length === inputReadingIds.length && currentIds.every((id) => inputReadingIds.includes(id))
  );
}

/**
 * Returns `winner` with the merged `readings`. It takes the evaluation of `loser` if that one was computed
 * from exactly the merged inputs, as when one phone corrects a value while another edits the notes.
 */
export function mergeReadingSets(winner: ReadingSet, loser: ReadingSet, readings: Reading[]): ReadingSet {
  const usesLoserEvaluation =
    !isEvaluationCurrent({ readings, evaluation: winner.evaluation }) &&
    isEvaluationCurrent({ readings, evaluation: loser.evaluation }) &&
    EVALUATION_PARAMETERS.every((field) => dequal(winner[field], loser[field]));
  return { ...winner, readings, evaluation: usesLoserEvaluation ? loser.evaluation : winner.evaluation };
}
