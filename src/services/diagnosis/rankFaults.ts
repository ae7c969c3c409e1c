import { isAnswerableCheck, type CheckAnswer, type CheckCode } from '../../../common/measurement/checks';
import type {
  Ambiguity,
  AnswerEvidence,
  CheckAnswers,
  DiagnosisStatus,
  FaultRank,
  SignalEvidence,
  SignalState,
} from '../../../common/measurement/diagnosis';
import type { Evaluation } from '../../../common/measurement/evaluation';
import type { Signals } from '../../../common/measurement/grade';
import type { Slot } from '../../../common/measurement/slots';
import type { OperatingPoint } from '../grading/calculateSignals';
import { classifyLevel } from '../grading/precision';
import { findMissingSlots, SUBCOOLING_SLOTS, SUPERHEAT_SLOTS } from '../grading/slotValues';
import { chooseDecidingMeasurement } from './decidingMeasurement';
import { getFaultChecks, type SystemKind } from './faultChecks';
import { FAULT_RULES, type FaultRule } from './faultRules';
import { scoreAnswers, scoreSignals, type FaultCandidate } from './faultScore';
import type { NormalBands, ScoredSignal } from './normalBands';

export type Diagnosis = Pick<
  Evaluation,
  'diagnosisStatus' | 'faultRanks' | 'ambiguity' | 'missingDiagnosisSlots'
>;

export const NOT_RANKED: Diagnosis = {
  diagnosisStatus: 'not_ranked',
  faultRanks: [],
  ambiguity: null,
  missingDiagnosisSlots: [],
};

const SIGNAL_FIELDS: readonly [ScoredSignal, keyof Signals][] = [
  ['superheat', 'superheatK'],
  ['subcooling', 'subcoolingK'],
  ['evaporator_td', 'evaporatorTdK'],
  ['condenser_td', 'condenserTdK'],
  ['approach', 'approachK'],
];

const DIAGNOSIS_SLOTS: readonly Slot[] = [
  ...SUPERHEAT_SLOTS,
  ...SUBCOOLING_SLOTS,
  'return_dry_bulb',
  'outdoor_dry_bulb',
];

export function rankFaults(point: OperatingPoint, bands: NormalBands, checkAnswers: CheckAnswers): Diagnosis {
  const { setup, mode, values } = point;
  const signalEvidence = classifySignals(point.signals, bands);
  const candidates = FAULT_RULES[setup.metering].flatMap(
    (rule) => findCandidate(rule, signalEvidence, setup, checkAnswers) ?? [],
  );
  const faultRanks = rankCandidates(candidates, setup);
  const needsHumidity = setup.metering === 'fixed_orifice' && mode === 'cooling';
  return {
    diagnosisStatus: getDiagnosisStatus(faultRanks, signalEvidence),
    faultRanks,
    ambiguity: findAmbiguity(faultRanks, setup, checkAnswers),
    missingDiagnosisSlots: findMissingSlots(
      values,
      needsHumidity ? [...DIAGNOSIS_SLOTS, 'return_rh'] : DIAGNOSIS_SLOTS,
    ),
  };
}

/** Sorts by net evidence. At an equal total, a direct observation outranks an inference from the signals. */
export function rankCandidates(
  candidates: readonly FaultCandidate[],
  { systemType }: SystemKind,
): FaultRank[] {
  const scoredCandidates = candidates.map((candidate) => {
    const answerScore = scoreAnswers(candidate, systemType);
    return { candidate, answerScore, totalScore: scoreSignals(candidate) + answerScore };
  });
  return scoredCandidates
    .map(({ candidate, answerScore, totalScore }) => {
      const higherCandidates = scoredCandidates.filter(
        (other) =>
          other.totalScore > totalScore ||
          (other.totalScore === totalScore && other.answerScore > answerScore),
      );
      return { rank: higherCandidates.length + 1, ...candidate };
    })
    .sort((first, second) => first.rank - second.rank);
}

function classifySignals(signals: Signals, bands: NormalBands): SignalEvidence[] {
  return SIGNAL_FIELDS.flatMap(([signal, field]): SignalEvidence[] => {
    const valueK = signals[field];
    const band = bands[signal];
    return valueK === null || !band ? [] : [{ code: `${signal}_${classifyLevel(valueK, band)}`, valueK }];
  });
}

/**
 * A fault is a candidate when the signals suggest it or an answer supports it. An opposing answer lowers its
 * rank but never removes it, because no quick check excludes a fault and the abnormal signals remain.
 */
function findCandidate(
  rule: FaultRule,
  signalEvidence: readonly SignalEvidence[],
  system: SystemKind,
  checkAnswers: CheckAnswers,
): FaultCandidate | undefined {
  const checks = getFaultChecks(rule.faultCode, system);
  const supportingAnswers = selectAnswers(checks, checkAnswers, 'yes');
  const candidate: FaultCandidate = {
    faultCode: rule.faultCode,
    forEvidence: [...selectSignals(rule.supporting, signalEvidence), ...supportingAnswers],
    againstEvidence: [
      ...selectSignals(rule.opposing, signalEvidence),
      ...selectAnswers(checks, checkAnswers, 'no'),
    ],
    checks,
  };
  const isSuggestedBySignals = hasRequiredState(rule, signalEvidence) && scoreSignals(candidate) > 0;
  return isSuggestedBySignals || supportingAnswers.length > 0 ? candidate : undefined;
}

function hasRequiredState(rule: FaultRule, signalEvidence: readonly SignalEvidence[]): boolean {
  const isSubcoolingScored = signalEvidence.some(({ code }) => code.startsWith('subcooling'));
  const requiredStates = isSubcoolingScored
    ? rule.required
    : (rule.requiredWithoutSubcooling ?? rule.required);
  return signalEvidence.some(({ code }) => requiredStates.includes(code));
}

/** Keeps the order of `states`, which lists the most telling evidence first. */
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

function getDiagnosisStatus(
  faultRanks: readonly FaultRank[],
  signalEvidence: readonly SignalEvidence[],
): DiagnosisStatus {
  if (faultRanks.length > 0) {
    return 'faults_ranked';
  }
  return signalEvidence.length > 0 ? 'no_fault' : 'insufficient_readings';
}

function findAmbiguity(
  faultRanks: readonly FaultRank[],
  system: SystemKind,
  checkAnswers: CheckAnswers,
): Ambiguity | null {
  const [firstFault, ...otherFaults] = faultRanks
    .filter(({ rank }) => rank === 1)
    .map(({ faultCode }) => faultCode);
  if (!firstFault || otherFaults.length === 0) {
    return null;
  }
  return {
    faultCodes: [firstFault, ...otherFaults],
    decidingMeasurement: chooseDecidingMeasurement([firstFault, ...otherFaults], system, checkAnswers),
  };
}
