import type { ChargeGrade, NotGradedReason } from '../../../common/measurement/grade';
import { ASSUMED_TARGET_SUBCOOLING_K } from '../../../common/measurement/systemSetup';
import type { Range } from '../../../common/range';
import {
  convertCelsiusToFahrenheit,
  convertFahrenheitToCelsius,
  FAHRENHEIT_PER_KELVIN,
} from '../../../common/units/units';
import type { OperatingPoint } from './calculateSignals';
import { isAboveLimit, isBelowLimit, isOutsideLimits, roundSignal } from './precision';
import { isWetBulbAboveDryBulb } from './wetBulb';

// The limits of California Title 24, appendix RA3.2, which states them in °F.
export const MIN_COOLING_OUTDOOR_C = convertFahrenheitToCelsius(55);
export const MAX_CHART_OUTDOOR_C = convertFahrenheitToCelsius(115);
export const CHART_WET_BULB_LIMITS_C: Range = {
  min: convertFahrenheitToCelsius(50),
  max: convertFahrenheitToCelsius(76),
};
export const MIN_CHART_TARGET_K = 5 / FAHRENHEIT_PER_KELVIN;
export const TXV_SUPERHEAT_BAND_K: Range = { min: 2.2, max: 13.9 };
export const ON_TARGET_TOLERANCE_K = 1.7;

/** The target of the signal that judges the charge: subcooling with a TXV, superheat with a fixed orifice. */
export type ChargeTarget =
  { isValid: true; targetK: number; isAssumed: boolean } | { isValid: false; reason: NotGradedReason };

/** Returns the condition under which neither targets nor the lower limits of the normal bands hold. */
export function findOffDesignCondition({ setup, mode, values }: OperatingPoint): NotGradedReason | undefined {
  if (setup.isInverterOutsideTestMode) {
    return 'inverter_outside_test_mode';
  }
  if (mode === 'cooling' && isBelowLimit(values.outdoor_dry_bulb, MIN_COOLING_OUTDOOR_C)) {
    return 'low_outdoor_temperature';
  }
  return undefined;
}

/** Whether `grade` is withheld for a condition that findOffDesignCondition returns. */
export function isOffDesign(grade: ChargeGrade): boolean {
  return (
    !grade.chargeGraded &&
    (grade.reason === 'inverter_outside_test_mode' || grade.reason === 'low_outdoor_temperature')
  );
}

export function getChargeTarget(point: OperatingPoint): ChargeTarget {
  const { systemType, metering, targetSubcoolingK, targetSuperheatK } = point.setup;
  const reason = systemType === 'refrigeration' ? 'refrigeration' : findOffDesignCondition(point);
  if (reason) {
    return { isValid: false, reason };
  }
  if (metering === 'txv') {
    const targetK = roundSignal(targetSubcoolingK ?? ASSUMED_TARGET_SUBCOOLING_K);
    return { isValid: true, targetK, isAssumed: targetSubcoolingK === null };
  }
  if (point.mode === 'cooling') {
    return getChartTarget(point);
  }
  return targetSuperheatK === null
    ? { isValid: false, reason: 'missing_heating_target' }
    : { isValid: true, targetK: roundSignal(targetSuperheatK), isAssumed: false };
}

/** The charging chart's formula, without its limits. Returns undefined when an input is missing. */
export function calculateChartSuperheatK({ signals, values }: OperatingPoint): number | undefined {
  if (signals.returnWetBulbC === null || values.outdoor_dry_bulb === undefined) {
    return undefined;
  }
  const wetBulbF = convertCelsiusToFahrenheit(signals.returnWetBulbC);
  const outdoorF = convertCelsiusToFahrenheit(values.outdoor_dry_bulb);
  return (3 * wetBulbF - 80 - outdoorF) / 2 / FAHRENHEIT_PER_KELVIN;
}

function getChartTarget(point: OperatingPoint): ChargeTarget {
  if (isWetBulbAboveDryBulb(point.values)) {
    return { isValid: false, reason: 'wet_bulb_above_dry_bulb' };
  }
  const targetK = calculateChartSuperheatK(point);
  if (
    isBelowLimit(targetK, MIN_CHART_TARGET_K) ||
    isAboveLimit(point.values.outdoor_dry_bulb, MAX_CHART_OUTDOOR_C) ||
    isOutsideLimits(point.signals.returnWetBulbC, CHART_WET_BULB_LIMITS_C)
  ) {
    return { isValid: false, reason: 'target_out_of_chart_range' };
  }
  return targetK === undefined || point.values.return_dry_bulb === undefined
    ? { isValid: false, reason: 'missing_inputs' }
    : { isValid: true, targetK: roundSignal(targetK), isAssumed: false };
}
