import type { Evaluation } from '../../../common/measurement/evaluation';
import type {
  ChargeDirection,
  GradedSignal,
  MeasurementGrade,
  NotGradedReason,
} from '../../../common/measurement/grade';
import type { Slot } from '../../../common/measurement/slots';
import type { OperatingPoint } from './calculateSignals';
import { classifyLevel, createTargetBand } from './precision';
import { findMissingSlots, SUBCOOLING_SLOTS, SUPERHEAT_SLOTS } from './slotValues';
import { ON_TARGET_TOLERANCE_K, TXV_SUPERHEAT_BAND_K, type ChargeTarget } from './targets';

export type Grading = Pick<Evaluation, 'grade' | 'superheat' | 'subcooling'>;

const SLIGHT_DEVIATION_LIMIT_K = 3.3;

const CHART_SLOTS: readonly Slot[] = ['return_dry_bulb', 'return_rh', 'outdoor_dry_bulb'];

/** Superheat falls as refrigerant is added. */
const CHARGE_DIRECTION_BY_SUPERHEAT: Record<MeasurementGrade, ChargeDirection> = {
  low: 'high',
  slightly_low: 'slightly_high',
  on_target: 'on_target',
  slightly_high: 'slightly_low',
  high: 'low',
};

export function gradeCharge(point: OperatingPoint, target: ChargeTarget): Grading {
  return point.setup.metering === 'txv' ? gradeTxv(point, target) : gradeFixedOrifice(point, target);
}

export function createNotGraded(reason: NotGradedReason, missingSlots: Slot[] = []): Grading {
  return { grade: { chargeGraded: false, reason, missingSlots }, superheat: null, subcooling: null };
}

function gradeTxv({ signals, values }: OperatingPoint, target: ChargeTarget): Grading {
  if (!target.isValid) {
    return createNotGraded(target.reason);
  }
  const superheat = signals.superheatK === null ? null : gradeTxvSuperheat(signals.superheatK);
  if (signals.subcoolingK === null) {
    return { ...createNotGraded('missing_inputs', findMissingSlots(values, SUBCOOLING_SLOTS)), superheat };
  }
  const subcooling = gradeAgainstTarget(signals.subcoolingK, target);
  return { grade: { chargeGraded: true, chargeDirection: subcooling.grade }, superheat, subcooling };
}

function gradeFixedOrifice({ mode, signals, values }: OperatingPoint, target: ChargeTarget): Grading {
  if (!target.isValid && target.reason !== 'missing_inputs') {
    return createNotGraded(target.reason);
  }
  if (!target.isValid || signals.superheatK === null) {
    const requiredSlots = mode === 'cooling' ? [...SUPERHEAT_SLOTS, ...CHART_SLOTS] : SUPERHEAT_SLOTS;
    return createNotGraded('missing_inputs', findMissingSlots(values, requiredSlots));
  }
  const superheat = gradeAgainstTarget(signals.superheatK, target);
  const chargeDirection = CHARGE_DIRECTION_BY_SUPERHEAT[superheat.grade];
  return { grade: { chargeGraded: true, chargeDirection }, superheat, subcooling: null };
}

/** A TXV controls superheat, so this grade describes the valve and not the charge. */
function gradeTxvSuperheat(superheatK: number): GradedSignal {
  const level = classifyLevel(superheatK, TXV_SUPERHEAT_BAND_K);
  return {
    grade: level === 'normal' ? 'on_target' : level,
    normalRangeK: TXV_SUPERHEAT_BAND_K,
    targetK: null,
    isTargetAssumed: false,
  };
}

function gradeAgainstTarget(valueK: number, target: { targetK: number; isAssumed: boolean }): GradedSignal {
  return {
    grade: getMeasurementGrade(valueK, target.targetK),
    normalRangeK: createTargetBand(target.targetK, ON_TARGET_TOLERANCE_K),
    targetK: target.targetK,
    isTargetAssumed: target.isAssumed,
  };
}

function getMeasurementGrade(valueK: number, targetK: number): MeasurementGrade {
  const level = classifyLevel(valueK, createTargetBand(targetK, ON_TARGET_TOLERANCE_K));
  if (level === 'normal') {
    return 'on_target';
  }
  const isSlight = classifyLevel(valueK, createTargetBand(targetK, SLIGHT_DEVIATION_LIMIT_K)) === 'normal';
  return isSlight ? `slightly_${level}` : level;
}
