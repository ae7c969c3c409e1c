// Standard atmosphere: ASHRAE Handbook, Fundamentals, chapter 1, equation 3.
const SEA_LEVEL_PRESSURE_KPA = 101.325;
const LAPSE_RATIO_PER_M = 2.25577e-5;
const BAROMETRIC_EXPONENT = 5.2559;

export function getAtmosphericPressureKPa(elevationM: number): number {
  return SEA_LEVEL_PRESSURE_KPA * (1 - LAPSE_RATIO_PER_M * elevationM) ** BAROMETRIC_EXPONENT;
}

export function convertGaugeToAbsoluteKPa(pressureKPaGauge: number, elevationM: number): number {
  return pressureKPaGauge + getAtmosphericPressureKPa(elevationM);
}

export function convertAbsoluteToGaugeKPa(pressureKPaAbsolute: number, elevationM: number): number {
  return pressureKPaAbsolute - getAtmosphericPressureKPa(elevationM);
}
