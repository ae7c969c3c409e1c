import type { ChargeDirection, ChargeGrade } from '../../../common/measurement/grade';
import type { SystemSetup } from '../../../common/measurement/systemSetup';

export type Verdict = ChargeDirection | 'not_graded' | 'refrigeration';
export type SignalName = 'superheat' | 'subcooling';

export function getVerdict(grade: ChargeGrade): Verdict {
  if (grade.chargeGraded) {
    return grade.chargeDirection;
  }
  return grade.reason === 'refrigeration' ? 'refrigeration' : 'not_graded';
}

/** Subcooling comes first only where it judges the charge. */
export function getSignalNames({ metering, systemType }: SystemSetup): SignalName[] {
  return metering === 'txv' && systemType !== 'refrigeration'
    ? ['subcooling', 'superheat']
    : ['superheat', 'subcooling'];
}
