import type { Evidence, FaultRank } from '../../../common/measurement/diagnosis';
import type { SystemType } from '../../../common/measurement/systemSetup';
import { getConfirmingTest } from './faultChecks';

export type FaultCandidate = Omit<FaultRank, 'rank'>;

/** A signal or any other answer has a weight of 1. */
const CONFIRMING_TEST_WEIGHT = 2;

/** Supporting minus opposing signals. */
export function scoreSignals(fault: FaultCandidate): number {
  return sumNetWeight(fault, (evidence) => ('valueK' in evidence ? 1 : 0));
}

/** Supporting minus opposing answers. */
export function scoreAnswers(fault: FaultCandidate, systemType: SystemType): number {
  const confirmingTest = getConfirmingTest(fault.faultCode, systemType);
  return sumNetWeight(fault, (evidence) => {
    if (evidence.code === confirmingTest) {
      return CONFIRMING_TEST_WEIGHT;
    }
    return 'answer' in evidence ? 1 : 0;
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
