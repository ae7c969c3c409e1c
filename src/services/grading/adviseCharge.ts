import type { FaultCode } from '../../../common/measurement/diagnosis';
import type { Evaluation } from '../../../common/measurement/evaluation';
import type { ChargeAdvice, ChargeDirection, WithheldAdvice } from '../../../common/measurement/grade';
import { isRefutedByConfirmingTest, scoreAnswers } from '../diagnosis/faultScore';
import type { Diagnosis } from '../diagnosis/rankFaults';
import type { OperatingPoint } from './calculateSignals';
import type { Grading } from './gradeCharge';
import { COIL_AIR_SLOTS, findMissingSlots, SUBCOOLING_SLOTS, SUPERHEAT_SLOTS } from './slotValues';

export type Advice = Pick<Evaluation, 'chargeAdvice' | 'withheldAdvice'>;

interface AdviceInput {
  point: OperatingPoint;
  grading: Grading;
  diagnosis: Diagnosis;
  isSteadyState: boolean | null;
}

interface Correction {
  chargeAdvice: ChargeAdvice;
  faultCode: FaultCode;
  isSlight: boolean;
}

const CORRECTIONS: Record<Exclude<ChargeDirection, 'on_target'>, Correction> = {
  low: { chargeAdvice: 'add', faultCode: 'undercharge', isSlight: false },
  slightly_low: { chargeAdvice: 'add', faultCode: 'undercharge', isSlight: true },
  slightly_high: { chargeAdvice: 'remove', faultCode: 'overcharge', isSlight: true },
  high: { chargeAdvice: 'remove', faultCode: 'overcharge', isSlight: false },
};

/** Stricter than the grade, because other faults also move superheat and subcooling off their targets. */
export function adviseCharge(input: AdviceInput): Advice {
  const { grade } = input.grading;
  if (!grade.chargeGraded || grade.chargeDirection === 'on_target') {
    return { chargeAdvice: 'none', withheldAdvice: null };
  }
  const correction = CORRECTIONS[grade.chargeDirection];
  const withheldAdvice =
    checkReadings(input) ?? checkDiagnosis(input, correction) ?? checkTarget(input, correction);
  return { chargeAdvice: withheldAdvice ? 'none' : correction.chargeAdvice, withheldAdvice };
}

function checkReadings({ point, isSteadyState }: AdviceInput): WithheldAdvice | null {
  const requiredSlots = [...SUPERHEAT_SLOTS, ...SUBCOOLING_SLOTS, COIL_AIR_SLOTS[point.mode].condenser];
  const missingSlots = findMissingSlots(point.values, requiredSlots);
  if (missingSlots.length > 0) {
    return { reason: 'missing_inputs', missingSlots };
  }
  return isSteadyState === false ? { reason: 'not_steady_state' } : null;
}

function checkDiagnosis({ point, diagnosis }: AdviceInput, correction: Correction): WithheldAdvice | null {
  const { systemType } = point.setup;
  const [firstFault, ...otherFaults] = diagnosis.faultRanks;
  if (diagnosis.ambiguity) {
    return { reason: 'ambiguous' };
  }
  if (firstFault && firstFault.faultCode !== correction.faultCode) {
    return { reason: 'other_fault', faultCode: firstFault.faultCode };
  }
  // A fault that the technician has observed distorts the grade, whatever its rank.
  const observedFault = otherFaults.find((fault) => scoreAnswers(fault, systemType) > 0);
  if (observedFault) {
    return { reason: 'other_fault', faultCode: observedFault.faultCode };
  }
  return !firstFault || isRefutedByConfirmingTest(firstFault, systemType)
    ? { reason: 'no_charge_fault' }
    : null;
}

function checkTarget({ point, grading }: AdviceInput, correction: Correction): WithheldAdvice | null {
  if (!grading.subcooling?.isTargetAssumed) {
    return null;
  }
  if (point.mode === 'heating') {
    return { reason: 'assumed_heating_target' };
  }
  return correction.isSlight ? { reason: 'assumed_target' } : null;
}
