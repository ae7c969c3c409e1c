import type {
  Ambiguity,
  CheckAnswers,
  DiagnosisStatus,
  FaultRank,
  SignalEvidence,
} from '../../../common/measurement/diagnosis';
import type { Evaluation } from '../../../common/measurement/evaluation';
import type { Signals } from '../../../common/measurement/grade';
import type { Slot } from '../../../common/measurement/slots';
import type { OperatingPoint } from '../grading/calculateSignals';
import { classifyLevel } from '../grading/precision';
import { findMissingSlots, SUBCOOLING_SLOTS, SUPERHEAT_SLOTS } from '../grading/slotValues';
import { chooseDecidingMeasurement } from './decidingMeasurement';
import { findCandidates, type RankingOptions } from './faultCandidates';
import type { SystemKind } from './faultChecks';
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

export function rankFaults(point: OperatingPoint, bands: NormalBands, options: RankingOptions): Diagnosis {
  const { setup, mode, values } = point;
  const signalEvidence = classifySignals(point.signals, bands);
  const faultRanks = rankCandidates(findCandidates(signalEvidence, setup, options), setup);
  const needsHumidity = setup.metering === 'fixed_orifice' && mode === 'cooling';
  return {
    diagnosisStatus: getDiagnosisStatus(faultRanks, signalEvidence),
    faultRanks,
    ambiguity: findAmbiguity(faultRanks, setup, options.checkAnswers),
    missingDiagnosisSlots: findMissingSlots(
      values,
      needsHumidity ? [...DIAGNOSIS_SLOTS, 'return_rh'] : DIAGNOSIS_SLOTS,
    ),
  };
}

/** Sorts by net evidence. Faults with an equal score share a rank. */
export function rankCandidates(
  candidates: readonly FaultCandidate[],
  { systemType }: SystemKind,
): FaultRank[] {
  const scoredCandidates = candidates
    .map((candidate) => ({ candidate, score: scoreSignals(candidate) + scoreAnswers(candidate, systemType) }))
    .sort((first, second) => second.score - first.score);
  return scoredCandidates.map(({ candidate, score }) => ({
    rank: scoredCandidates.findIndex((other) => other.score === score) + 1,
    ...candidate,
  }));
}

function classifySignals(signals: Signals, bands: NormalBands): SignalEvidence[] {
  return SIGNAL_FIELDS.flatMap(([signal, field]): SignalEvidence[] => {
    const valueK = signals[field];
    const band = bands[signal];
    return valueK === null || !band ? [] : [{ code: `${signal}_${classifyLevel(valueK, band)}`, valueK }];
  });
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
