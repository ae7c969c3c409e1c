import type { Range } from '../../../common/range';
import type { Quantity } from '../../../common/units/units';
import { convertAbsoluteToGaugeKPa, convertGaugeToAbsoluteKPa } from './atmosphere';
import type { Refrigerant } from './refrigerants';
import {
  getSaturationPressureKPaAbsolute,
  getSaturationTemperatureC,
  getTablePressureRangeKPaAbsolute,
  getTableTemperatureRangeC,
  isAboveCriticalPressure,
  isInDryIceBand,
  SATURATION_POINTS,
  type SaturationPoint,
} from './saturation';

export type PtQuantity = Extract<Quantity, 'pressure' | 'temperature'>;

export interface PtInput {
  refrigerant: Refrigerant;
  elevationM: number;
  quantity: PtQuantity;
  /** kPa gauge or °C, as `quantity` says. null until a value is typed. */
  valueSI: number | null;
}

type CompletePtInput = PtInput & { valueSI: number };

export interface TableRangeError {
  /** Near either end of a blend's table, a pressure can be outside one column only. */
  missingPoint: SaturationPoint | 'both';
  /** The inputs for which `missingPoint` has a value. */
  rangeSI: Range;
  isAboveCriticalPoint: boolean;
}

export interface PtConversion {
  resultQuantity: PtQuantity;
  /** kPa gauge or °C, as `resultQuantity` says. A point outside the table has no result. */
  resultsSI: Partial<Record<SaturationPoint, number>>;
  rangeError?: TableRangeError;
  isInDryIceBand: boolean;
}

export function convertPtInput({ refrigerant, elevationM, quantity, valueSI }: PtInput): PtConversion {
  const resultQuantity = quantity === 'pressure' ? 'temperature' : 'pressure';
  if (valueSI === null) {
    return { resultQuantity, resultsSI: {}, isInDryIceBand: false };
  }
  const input = { refrigerant, elevationM, quantity, valueSI };
  const resultsSI = { bubble: convertAtPoint(input, 'bubble'), dew: convertAtPoint(input, 'dew') };
  const missingPoints = SATURATION_POINTS.filter((point) => resultsSI[point] === undefined);
  return {
    resultQuantity,
    resultsSI,
    rangeError: buildRangeError(input, missingPoints),
    isInDryIceBand:
      quantity === 'pressure' && isInDryIceBand(refrigerant, convertGaugeToAbsoluteKPa(valueSI, elevationM)),
  };
}

/** The saturation temperature at `point`, whether it was typed or is the result. Undefined without a result. */
export function getPointTemperatureC(input: PtInput, point: SaturationPoint): number | undefined {
  const resultSI = convertPtInput(input).resultsSI[point];
  if (input.valueSI === null || resultSI === undefined) {
    return undefined;
  }
  return input.quantity === 'temperature' ? input.valueSI : resultSI;
}

function convertAtPoint(input: CompletePtInput, point: SaturationPoint): number | undefined {
  const { refrigerant, elevationM, quantity, valueSI } = input;
  if (quantity === 'pressure') {
    return getSaturationTemperatureC(refrigerant, convertGaugeToAbsoluteKPa(valueSI, elevationM), point);
  }
  const pressureKPaAbsolute = getSaturationPressureKPaAbsolute(refrigerant, valueSI, point);
  return pressureKPaAbsolute === undefined
    ? undefined
    : convertAbsoluteToGaugeKPa(pressureKPaAbsolute, elevationM);
}

function buildRangeError(
  input: CompletePtInput,
  missingPoints: SaturationPoint[],
): TableRangeError | undefined {
  const [firstMissingPoint] = missingPoints;
  if (!firstMissingPoint) {
    return undefined;
  }
  const ranges = missingPoints.map((point) => getInputRangeSI(input, point));
  return {
    missingPoint: missingPoints.length === 1 ? firstMissingPoint : 'both',
    rangeSI: {
      min: Math.max(...ranges.map((range) => range.min)),
      max: Math.min(...ranges.map((range) => range.max)),
    },
    isAboveCriticalPoint: isAboveCriticalPoint(input),
  };
}

function getInputRangeSI({ refrigerant, elevationM, quantity }: PtInput, point: SaturationPoint): Range {
  if (quantity === 'temperature') {
    return getTableTemperatureRangeC(refrigerant);
  }
  const { min, max } = getTablePressureRangeKPaAbsolute(refrigerant, point);
  return { min: convertAbsoluteToGaugeKPa(min, elevationM), max: convertAbsoluteToGaugeKPa(max, elevationM) };
}

function isAboveCriticalPoint({ refrigerant, elevationM, quantity, valueSI }: CompletePtInput): boolean {
  if (quantity === 'pressure') {
    return isAboveCriticalPressure(refrigerant, convertGaugeToAbsoluteKPa(valueSI, elevationM));
  }
  return refrigerant.criticalPoint !== undefined && valueSI > refrigerant.criticalPoint.temperatureC;
}
