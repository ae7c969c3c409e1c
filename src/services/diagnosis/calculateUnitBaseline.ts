import type { UnitBaseline } from '../../../common/measurement/diagnosis';
import type { Signals } from '../../../common/measurement/grade';
import { getOperatingMode } from '../../../common/measurement/systemSetup';
import type { Range } from '../../../common/range';
import type { ReadingSet } from '../../../common/records/readingSet';
import { roundSignal } from '../grading/precision';

/** Bands from fewer sets are too narrow and raise false alarms. */
export const MIN_BASELINE_SET_COUNT = 3;
const BASELINE_MARGIN_K = 2.8;

/**
 * `healthyReadingSets` are the sets of one unit in one operating mode. Sets with invalid readings are ignored.
 * Returns null unless at least one signal was measured in MIN_BASELINE_SET_COUNT of them.
 */
export function calculateUnitBaseline(
  healthyReadingSets: readonly Pick<ReadingSet, 'systemType' | 'evaluation'>[],
): UnitBaseline | null {
  if (new Set(healthyReadingSets.map(({ systemType }) => getOperatingMode(systemType))).size > 1) {
    throw new RangeError('healthyReadingSets must share one operating mode, received cooling and heating');
  }
  const healthySignals = healthyReadingSets
    .filter(({ evaluation }) => evaluation.diagnosisStatus !== 'not_ranked')
    .map(({ evaluation }) => evaluation.signals);
  const bands = {
    evaporatorTdK: calculateBand(healthySignals, 'evaporatorTdK'),
    condenserTdK: calculateBand(healthySignals, 'condenserTdK'),
    approachK: calculateBand(healthySignals, 'approachK'),
  };
  const hasBand = Object.values(bands).some((band) => band !== null);
  return hasBand ? { healthySetCount: healthySignals.length, ...bands } : null;
}

function calculateBand(healthySignals: readonly Signals[], field: keyof Signals): Range | null {
  const valuesK = healthySignals.flatMap((signals) => signals[field] ?? []);
  if (valuesK.length < MIN_BASELINE_SET_COUNT) {
    return null;
  }
  return {
    min: roundSignal(Math.min(...valuesK) - BASELINE_MARGIN_K),
    max: roundSignal(Math.max(...valuesK) + BASELINE_MARGIN_K),
  };
}
