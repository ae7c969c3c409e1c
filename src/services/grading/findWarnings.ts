import { warningCodeSchema, type InputError, type WarningCode } from '../../../common/measurement/grade';
import type { Range } from '../../../common/range';
import type { OperatingPoint } from './calculateSignals';
import { INSTRUMENT_ERROR_K } from './findInputErrors';
import { isAboveLimit, isBelowLimit, isOutsideLimits } from './precision';
import { isWetBulbAboveDryBulb } from './wetBulb';

export const MAX_CONDENSING_TEMPERATURE_C = 60;

/** Trane 4TTR3 installation guide, section 14. */
export const RETURN_AIR_LIMITS_C: Range = { min: 21, max: 27 };

const FREEZING_POINT_C = 0;

const WARNING_RULES: Record<WarningCode, (point: OperatingPoint) => boolean> = {
  dry_ice: ({ suction, liquid }) => [suction, liquid].some((pressure) => pressure?.isInDryIceBand),
  transcritical: ({ liquid }) => liquid?.region === 'transcritical',
  wet_bulb_above_dry_bulb: ({ values }) => isWetBulbAboveDryBulb(values),
  superheat_near_zero: ({ signals }) => isBelowLimit(signals.superheatK, INSTRUMENT_ERROR_K),
  coil_below_freezing: ({ mode, signals }) =>
    mode === 'cooling' && isBelowLimit(signals.saturatedSuctionC, FREEZING_POINT_C),
  high_condensing_temperature: ({ signals }) =>
    isAboveLimit(signals.saturatedLiquidC, MAX_CONDENSING_TEMPERATURE_C),
  return_air_out_of_range: ({ mode, values }) =>
    mode === 'cooling' && isOutsideLimits(values.return_dry_bulb, RETURN_AIR_LIMITS_C),
  liquid_below_ambient: ({ signals }) => isBelowLimit(signals.approachK, -INSTRUMENT_ERROR_K),
};

/** These describe a single reading. The other warnings assume valid readings of a comfort system. */
const READING_WARNINGS: readonly WarningCode[] = ['dry_ice', 'transcritical', 'wet_bulb_above_dry_bulb'];

export function findWarnings(point: OperatingPoint, inputErrors: readonly InputError[]): WarningCode[] {
  const isValidComfortSystem = point.setup.systemType !== 'refrigeration' && inputErrors.length === 0;
  const applicableWarnings = isValidComfortSystem ? warningCodeSchema.options : READING_WARNINGS;
  return applicableWarnings.filter((warningCode) => WARNING_RULES[warningCode](point));
}
