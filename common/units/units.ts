import { z } from 'zod';

export const unitPreferencesSchema = z.object({
  unitSystem: z.enum(['imperial', 'metric']),
  pressureUnit: z.enum(['psig', 'kPa', 'bar']),
  decimalSeparator: z.enum(['.', ',']),
});
export type UnitPreferences = z.infer<typeof unitPreferencesSchema>;
export type UnitSystem = UnitPreferences['unitSystem'];
export type PressureUnit = UnitPreferences['pressureUnit'];

/** Stored units, in order: kPa gauge, °C, K, % RH, microns, metres. */
export type Quantity =
  'pressure' | 'temperature' | 'temperature_difference' | 'relative_humidity' | 'vacuum' | 'elevation';

/** displayValue = valueSI × scale + offset */
export interface DisplayUnit {
  symbol: string;
  scale: number;
  offset: number;
  fractionDigits: number;
}

export const KPA_PER_PSI = 6.894757;
export const FAHRENHEIT_PER_KELVIN = 1.8;
const METRES_PER_FOOT = 0.3048;

const PRESSURE_UNITS: Record<PressureUnit, DisplayUnit> = {
  psig: { symbol: 'psig', scale: 1 / KPA_PER_PSI, offset: 0, fractionDigits: 1 },
  kPa: { symbol: 'kPa', scale: 1, offset: 0, fractionDigits: 0 },
  bar: { symbol: 'bar', scale: 0.01, offset: 0, fractionDigits: 2 },
};

const PERCENT_RH: DisplayUnit = { symbol: '% RH', scale: 1, offset: 0, fractionDigits: 0 };
const MICRONS: DisplayUnit = { symbol: 'microns', scale: 1, offset: 0, fractionDigits: 0 };

const SYSTEM_UNITS: Record<UnitSystem, Record<Exclude<Quantity, 'pressure'>, DisplayUnit>> = {
  imperial: {
    temperature: { symbol: '°F', scale: FAHRENHEIT_PER_KELVIN, offset: 32, fractionDigits: 1 },
    temperature_difference: { symbol: '°F', scale: FAHRENHEIT_PER_KELVIN, offset: 0, fractionDigits: 1 },
    relative_humidity: PERCENT_RH,
    vacuum: MICRONS,
    elevation: { symbol: 'ft', scale: 1 / METRES_PER_FOOT, offset: 0, fractionDigits: 0 },
  },
  metric: {
    temperature: { symbol: '°C', scale: 1, offset: 0, fractionDigits: 1 },
    temperature_difference: { symbol: 'K', scale: 1, offset: 0, fractionDigits: 1 },
    relative_humidity: PERCENT_RH,
    vacuum: MICRONS,
    elevation: { symbol: 'm', scale: 1, offset: 0, fractionDigits: 0 },
  },
};

export const DEFAULT_UNITS: Record<UnitSystem, UnitPreferences> = {
  imperial: { unitSystem: 'imperial', pressureUnit: 'psig', decimalSeparator: '.' },
  metric: { unitSystem: 'metric', pressureUnit: 'kPa', decimalSeparator: '.' },
};

export function getDisplayUnit(quantity: Quantity, units: UnitPreferences): DisplayUnit {
  return quantity === 'pressure'
    ? PRESSURE_UNITS[units.pressureUnit]
    : SYSTEM_UNITS[units.unitSystem][quantity];
}

export function convertFromSI(valueSI: number, quantity: Quantity, units: UnitPreferences): number {
  const { scale, offset } = getDisplayUnit(quantity, units);
  return valueSI * scale + offset;
}

export function convertToSI(displayValue: number, quantity: Quantity, units: UnitPreferences): number {
  const { scale, offset } = getDisplayUnit(quantity, units);
  return (displayValue - offset) / scale;
}

export function convertCelsiusToFahrenheit(temperatureC: number): number {
  return convertFromSI(temperatureC, 'temperature', DEFAULT_UNITS.imperial);
}

export function convertFahrenheitToCelsius(temperatureF: number): number {
  return convertToSI(temperatureF, 'temperature', DEFAULT_UNITS.imperial);
}
