import type { Evidence, FaultRank } from '../../../common/measurement/diagnosis';
import type { SystemType } from '../../../common/measurement/systemSetup';
import { getConfirmingTest } from './faultChecks';

export type FaultCandidate = Omit<FaultRank, 'rank'>;

/**
 * The weight of a positive confirming test. A negative one weighs 1, like a signal or any other answer: a clean
 * coil face, for example, does not exclude a failed fan.
 */
const CONFIRMED_WEIGHT = 3;

/** Supporting minus opposing signals. */
export function scoreSignals(fault: FaultCandidate): number {
  return sumNetWeight(fault, (evidence) => ('valueK' in evidence ? 1 : 0));
}

/** Supporting minus opposing answers. */
export function scoreAnswers(fault: FaultCandidate, systemType: SystemType): number {
  const confirmingTest = getConfirmingTest(fault.faultCode, systemType);
  return sumNetWeight(fault, (evidence) => {
    if (!('answer' in evidence)) {
      return 0;
    }
    return evidence.code === confirmingTest && evidence.answer === 'yes' ? CONFIRMED_WEIGHT : 1;
  });
}

export function isRefutedByConfirmingTest(fault: FaultCandidate, systemType: SystemType): boolean {
  const confirmingTest = getConfirmingTest(fault.faultCode, systemType);
  return fault.againstEvidence.some((evidence) => evidence.code === confirmingTest);
}

function sumNetWeight(fault: FaultCandidate, getWeight: (evidence: Evidence) => number): number {
  const sumWeights = (evidenceList: readonly Evidence[]): number =>
    evidenceList.reduce((sum, evidence) => sum + getWeight(evidence), 0);
  return sumWeights(fault.forEvidence) - sumWeights(fault.againstEvidence);
}
