import type { Range } from '../range';
import { convertFromSI, convertToSI, getDisplayUnit, type Quantity, type UnitPreferences } from './units';

export const MINUS_SIGN = '−';
const NO_BREAK_SPACE = '\u00a0';

/** Turns SI values into text in one reader's units. */
export interface UnitFormatter {
  units: UnitPreferences;
  /** Replaces the "-" and "." of `text` with the minus sign and the reader's decimal separator. */
  localizeNumber: (text: string) => string;
  /** A number that is already in display units: "−3.5". */
  formatNumber: (value: number, fractionDigits: number) => string;
  /** "°F" */
  getUnitSymbol: (quantity: Quantity) => string;
  /** "62.0" */
  formatValue: (valueSI: number, quantity: Quantity) => string;
  /** "62.0 °F" */
  formatQuantity: (valueSI: number, quantity: Quantity) => string;
  /** "10": no trailing zeros, for a typed value, a target or a limit. */
  formatNominalValue: (valueSI: number, quantity: Quantity) => string;
  /** "10 °F" */
  formatNominalQuantity: (valueSI: number, quantity: Quantity) => string;
  /** "+3.5": the difference between the two values as they are displayed. */
  formatChange: (beforeSI: number, afterSI: number, quantity: Quantity) => string;
  /** "4–25 °F", or "−76 to 194 °F" where a dash would read as a sign. */
  formatRange: (rangeSI: Range, quantity: Quantity) => string;
  /** A range that is rounded inward, so that both printed numbers are accepted when typed. */
  formatLimits: (limitsSI: Range, quantity: Quantity) => string;
}

export function createUnitFormatter(units: UnitPreferences): UnitFormatter {
  function localizeNumber(text: string): string {
    return text.replace('-', MINUS_SIGN).replace('.', units.decimalSeparator);
  }

  function formatNumber(value: number, fractionDigits: number): string {
    // Rounding first turns −0.04 into −0, which toFixed prints without a sign.
    return localizeNumber(Number(value.toFixed(fractionDigits)).toFixed(fractionDigits));
  }

  function formatValue(valueSI: number, quantity: Quantity): string {
    return formatNumber(
      convertFromSI(valueSI, quantity, units),
      getDisplayUnit(quantity, units).fractionDigits,
    );
  }

  function getDisplayedValue(valueSI: number, quantity: Quantity): number {
    const { fractionDigits } = getDisplayUnit(quantity, units);
    return Number(convertFromSI(valueSI, quantity, units).toFixed(fractionDigits));
  }

  function formatNominalValue(valueSI: number, quantity: Quantity): string {
    return localizeNumber(String(getDisplayedValue(valueSI, quantity)));
  }

  function formatChange(beforeSI: number, afterSI: number, quantity: Quantity): string {
    const change = getDisplayedValue(afterSI, quantity) - getDisplayedValue(beforeSI, quantity);
    return `${change > 0 ? '+' : ''}${formatNumber(change, getDisplayUnit(quantity, units).fractionDigits)}`;
  }

  function getUnitSymbol(quantity: Quantity): string {
    return getDisplayUnit(quantity, units).symbol;
  }

  function appendUnit(text: string, quantity: Quantity): string {
    return `${text}${NO_BREAK_SPACE}${getUnitSymbol(quantity)}`;
  }

  function formatRange({ min, max }: Range, quantity: Quantity): string {
    const minText = formatNominalValue(min, quantity);
    const separator = minText.startsWith(MINUS_SIGN) ? ' to ' : '–';
    return appendUnit(`${minText}${separator}${formatNominalValue(max, quantity)}`, quantity);
  }

  function formatLimits({ min, max }: Range, quantity: Quantity): string {
    const { scale, fractionDigits } = getDisplayUnit(quantity, units);
    const stepSI = 10 ** -fractionDigits / scale;
    const roundToStep = (valueSI: number): number =>
      convertToSI(Number(convertFromSI(valueSI, quantity, units).toFixed(fractionDigits)), quantity, units);
    const innerRange = {
      min: roundToStep(min) < min ? min + stepSI : min,
      max: roundToStep(max) > max ? max - stepSI : max,
    };
    return formatRange(innerRange, quantity);
  }

  return {
    units,
    localizeNumber,
    formatNumber,
    getUnitSymbol,
    formatValue,
    formatNominalValue,
    formatQuantity: (valueSI, quantity) => appendUnit(formatValue(valueSI, quantity), quantity),
    formatNominalQuantity: (valueSI, quantity) => appendUnit(formatNominalValue(valueSI, quantity), quantity),
    formatChange,
    formatRange,
    formatLimits,
  };
}
