import { isAnswerableCheck, type CheckAnswer, type CheckCode } from '../../../common/measurement/checks';
import type {
  AnswerEvidence,
  CheckAnswers,
  SignalEvidence,
  SignalState,
} from '../../../common/measurement/diagnosis';
import { getFaultChecks, isHeating, type SystemKind } from './faultChecks';
import { FAULT_RULES, type FaultRule } from './faultRules';
import { scoreSignals, type FaultCandidate } from './faultScore';

export interface RankingOptions {
  checkAnswers: CheckAnswers;
  isChargeGraded: boolean;
}

/**
 * A fault is a candidate when the signals suggest it or an answer supports it. An opposing answer lowers its
 * rank but never removes it, because no quick check excludes a fault and the abnormal signals remain.
 */
export function findCandidates(
  signalEvidence: readonly SignalEvidence[],
  system: SystemKind,
  { checkAnswers, isChargeGraded }: RankingOptions,
): FaultCandidate[] {
  return FAULT_RULES[system.metering].flatMap((rule) => {
    const candidate = createCandidate(rule, signalEvidence, system, checkAnswers);
    const requiredStates = isChargeGraded ? rule.required : (rule.requiredWithoutGrade ?? rule.required);
    const hasRequiredState = signalEvidence.some(({ code }) => requiredStates.includes(code));
    const isSuggestedBySignals = hasRequiredState && scoreSignals(candidate) > 0;
    const isObserved = candidate.forEvidence.some((evidence) => 'answer' in evidence);
    return isSuggestedBySignals || isObserved ? candidate : [];
  });
}

export function createCandidate(
  rule: FaultRule,
  signalEvidence: readonly SignalEvidence[],
  system: SystemKind,
  checkAnswers: CheckAnswers,
): FaultCandidate {
  const checks = getFaultChecks(rule.faultCode, system);
  const { supporting, supportingInHeating = [] } = rule;
  const supportingStates = isHeating(system) ? [...supporting, ...supportingInHeating] : supporting;
  return {
    faultCode: rule.faultCode,
    forEvidence: [
      ...selectSignals(supportingStates, signalEvidence),
      ...selectAnswers(checks, checkAnswers, 'yes'),
    ],
    againstEvidence: [
      ...selectSignals(rule.opposing, signalEvidence),
      ...selectAnswers(checks, checkAnswers, 'no'),
    ],
    checks,
  };
}

/** Keeps the order of `states`, which lists the strongest evidence first. */
function selectSignals(
  states: readonly SignalState[],
  signalEvidence: readonly SignalEvidence[],
): SignalEvidence[] {
  return states
    .map((state) => signalEvidence.find(({ code }) => code === state))
    .filter((evidence) => evidence !== undefined);
}

function selectAnswers(
  checks: readonly CheckCode[],
  checkAnswers: CheckAnswers,
  answer: CheckAnswer,
): AnswerEvidence[] {
  return checks
    .filter(isAnswerableCheck)
    .filter((code) => checkAnswers[code] === answer)
    .map((code) => ({ code, answer }));
}
