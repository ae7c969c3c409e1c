import { inputErrorSchema, type InputError } from '../../../common/measurement/grade';
import type { Range } from '../../../common/range';
import { findRefrigerant } from '../refrigerants/refrigerants';
import type { OperatingPoint } from './calculateSignals';
import { classifyLevel, isBelowLimit } from './precision';

/** The combined error of a gauge and a clamp. A temperature difference this close to zero may be zero. */
export const INSTRUMENT_ERROR_K = 1.5;

/** Pressures within 10 % of each other. The lowest ratio of the measured running systems is 1.8. */
const EQUALIZED_COMPRESSION_RATIOS: Range = { min: 1 / 1.1, max: 1.1 };

const INPUT_ERROR_RULES: Record<InputError, (point: OperatingPoint) => boolean> = {
  unknown_refrigerant: ({ setup }) => findRefrigerant(setup.refrigerantId) === undefined,
  suction_above_critical: ({ suction }) => suction?.region === 'above_critical',
  liquid_above_critical: ({ liquid }) => liquid?.region === 'above_critical',
  suction_outside_table: ({ suction }) => suction?.region === 'outside_table',
  liquid_outside_table: ({ liquid }) => liquid?.region === 'outside_table',
  equal_pressures: ({ signals: { compressionRatio } }) =>
    compressionRatio !== null && classifyLevel(compressionRatio, EQUALIZED_COMPRESSION_RATIOS) === 'normal',
  reversed_pressures: ({ signals }) =>
    isBelowLimit(signals.compressionRatio, EQUALIZED_COMPRESSION_RATIOS.min),
  negative_superheat: ({ signals }) => isBelowLimit(signals.superheatK, -INSTRUMENT_ERROR_K),
  negative_subcooling: ({ signals }) => isBelowLimit(signals.subcoolingK, -INSTRUMENT_ERROR_K),
};

/** Returns causes before their effects: reversed pressures also make superheat negative. */
export function findInputErrors(point: OperatingPoint): InputError[] {
  return inputErrorSchema.options.filter((inputError) => INPUT_ERROR_RULES[inputError](point));
}
