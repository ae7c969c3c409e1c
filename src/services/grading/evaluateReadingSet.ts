import type { Evaluation } from '../../../common/measurement/evaluation';
import type { InputError, NotGradedReason } from '../../../common/measurement/grade';
import { getCurrentReadings } from '../../../common/measurement/reading';
import type { EvaluationInput } from '../../../common/records/readingSet';
import { getNormalBands } from '../diagnosis/normalBands';
import { NOT_RANKED, rankFaults } from '../diagnosis/rankFaults';
import { adviseCharge } from './adviseCharge';
import { calculateSignals, type OperatingPoint } from './calculateSignals';
import { findInputErrors } from './findInputErrors';
import { findWarnings } from './findWarnings';
import { createNotGraded, gradeCharge } from './gradeCharge';
import { getSlotValues } from './slotValues';
import { getChargeTarget } from './targets';

/** Stored with each evaluation. Increment it when a change to the rules can change a result. */
const ENGINE_VERSION = 1;

export function evaluateReadingSet(input: EvaluationInput): Evaluation {
  const currentReadings = Object.values(getCurrentReadings(input.readings));
  const point = calculateSignals(input, getSlotValues(currentReadings));
  const inputErrors = findInputErrors(point);
  const target = getChargeTarget(point);

  const exclusionReason = findExclusionReason(point, inputErrors);
  const grading = exclusionReason ? createNotGraded(exclusionReason) : gradeCharge(point, target);
  const diagnosis = exclusionReason
    ? NOT_RANKED
    : rankFaults(point, getNormalBands(point, target, input.unitBaseline), {
        checkAnswers: input.checkAnswers,
        isChargeGraded: grading.grade.chargeGraded,
      });

  return {
    engineVersion: ENGINE_VERSION,
    inputReadingIds: currentReadings.map((reading) => reading.id),
    signals: point.signals,
    inputErrors,
    warnings: findWarnings(point, inputErrors),
    targetSuperheatK: input.metering === 'fixed_orifice' && target.isValid ? target.targetK : null,
    ...grading,
    ...adviseCharge({ point, grading, diagnosis, isSteadyState: input.isSteadyState }),
    ...diagnosis,
  };
}

/** Returns the reason for which the readings get neither a grade nor a fault ranking. */
function findExclusionReason(
  { setup, liquid }: OperatingPoint,
  inputErrors: readonly InputError[],
): NotGradedReason | undefined {
  if (setup.systemType === 'refrigeration') {
    return 'refrigeration';
  }
  return inputErrors[0] ?? (liquid?.region === 'transcritical' ? 'transcritical' : undefined);
}
