import type { Evaluation } from '../../common/measurement/evaluation';
import {
  calculateUnitBaseline,
  MIN_BASELINE_SET_COUNT,
} from '../../src/services/diagnosis/calculateUnitBaseline';
import { evaluateReadingSet } from '../../src/services/grading/evaluateReadingSet';
import type { LabCase } from './caseRow';

interface Proportion {
  count: number;
  total: number;
}

export interface Summary {
  /** Fault-free rows on which any fault is named. */
  falseAlarms: Proportion;
  /** Faulted rows on which the true fault ranks first with no tie. */
  trueFaultFirstAlone: Proportion;
  /** Correctly charged rows with advice to add or remove refrigerant. */
  wrongChargeAdvice: Proportion;
}

type EvaluatedCase = Evaluation & Pick<LabCase, 'trueFault'>;

export function evaluateCase({ caseId, input }: LabCase): Record<string, unknown> {
  const evaluation = evaluateReadingSet(input);
  const { saturatedSuctionC, saturatedLiquidC, superheatK, subcoolingK } = evaluation.signals;
  return {
    caseId,
    saturatedSuctionC,
    saturatedLiquidC,
    superheatK,
    subcoolingK,
    targetSuperheatK: evaluation.targetSuperheatK,
    superheatGrade: evaluation.superheat?.grade ?? null,
    subcoolingGrade: evaluation.subcooling?.grade ?? null,
    chargeGraded: evaluation.grade.chargeGraded,
    chargeAdvice: evaluation.chargeAdvice,
    faultCodes: evaluation.faultRanks.map(({ faultCode }) => faultCode),
    isAmbiguous: evaluation.ambiguity !== null,
  };
}

export function summarizeCases(cases: readonly LabCase[]): Summary {
  const unlabelledCase = cases.find(({ trueFault }) => trueFault === undefined);
  if (unlabelledCase) {
    throw new Error(`--summary needs a fault label on every row, but case ${unlabelledCase.caseId} has none`);
  }
  const results = cases.map(({ input, trueFault }) => ({ ...evaluateReadingSet(input), trueFault }));
  return {
    falseAlarms: countMatches(
      results.filter(({ trueFault }) => trueFault === 'none'),
      ({ faultRanks }) => faultRanks.length > 0,
    ),
    trueFaultFirstAlone: countMatches(
      results.filter(({ trueFault }) => trueFault !== 'none'),
      ({ faultRanks, ambiguity, trueFault }) => ambiguity === null && faultRanks[0]?.faultCode === trueFault,
    ),
    wrongChargeAdvice: countMatches(
      results.filter(({ trueFault }) => trueFault !== 'undercharge' && trueFault !== 'overcharge'),
      ({ chargeAdvice }) => chargeAdvice !== 'none',
    ),
  };
}

/** Takes a baseline from the fault-free rows of one run. Returns the unit's other runs in that mode with it. */
export function applyRunBaseline(cases: readonly LabCase[], baselineRunId: string): LabCase[] {
  const healthyCases = cases.filter(
    ({ runId, trueFault }) => runId === baselineRunId && trueFault === 'none',
  );
  const unitBaseline = calculateUnitBaseline(
    healthyCases.map(({ input }) => ({
      systemType: input.systemType,
      evaluation: evaluateReadingSet(input),
    })),
  );
  const [unit] = healthyCases;
  if (!unit || !unitBaseline) {
    throw new Error(
      `--baseline-run must be a run_id with ${MIN_BASELINE_SET_COUNT} or more valid fault-free rows, received ${baselineRunId}`,
    );
  }
  return cases
    .filter(({ systemId, input }) => systemId === unit.systemId && input.systemType === unit.input.systemType)
    .filter(({ runId }) => runId !== baselineRunId)
    .map((labCase) => ({ ...labCase, input: { ...labCase.input, unitBaseline } }));
}

function countMatches(
  results: readonly EvaluatedCase[],
  isMatch: (result: EvaluatedCase) => boolean,
): Proportion {
  return { count: results.filter(isMatch).length, total: results.length };
}
