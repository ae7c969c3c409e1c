import type { Reading } from '../../../common/measurement/reading';
import { SLOTS } from '../../../common/measurement/slots';
import type { SystemSetup } from '../../../common/measurement/systemSetup';
import type { EvaluationInput } from '../../../common/records/readingSet';
import type { CoilSamples } from './selectors';

/** Freezes the samples of one coil, with their provenance, into the input of an evaluation. */
export function createCoilInput(
  setup: SystemSetup,
  samples: CoilSamples,
  isSteadyState: boolean | null,
  createId: () => string,
): EvaluationInput {
  const readings = SLOTS.flatMap((slot): Reading[] => {
    const sample = samples[slot];
    return sample ? [{ ...sample, id: createId(), slot, revision: 0 }] : [];
  });
  return { ...setup, readings, checkAnswers: {}, isSteadyState, unitBaseline: null };
}
