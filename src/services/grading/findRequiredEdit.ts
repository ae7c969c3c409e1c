import type { Evaluation } from '../../../common/measurement/evaluation';
import type { NotGradedReason, WithheldAdvice } from '../../../common/measurement/grade';

type RequiredEdit = 'addReadings' | 'correctReadings' | 'enterTarget';

const EDIT_BY_REASON: Partial<Record<NotGradedReason | WithheldAdvice['reason'], RequiredEdit>> = {
  missing_inputs: 'addReadings',
  wet_bulb_above_dry_bulb: 'correctReadings',
  missing_heating_target: 'enterTarget',
  assumed_target: 'enterTarget',
  assumed_heating_target: 'enterTarget',
};

/** Returns the edit of a saved set that would remove the reason for its missing grade or advice. */
export function findRequiredEdit({
  grade,
  withheldAdvice,
  inputErrors,
}: Evaluation): RequiredEdit | undefined {
  if (inputErrors.some((inputError) => inputError !== 'unknown_refrigerant')) {
    return 'correctReadings';
  }
  const reason = grade.chargeGraded ? withheldAdvice?.reason : grade.reason;
  return reason && EDIT_BY_REASON[reason];
}
