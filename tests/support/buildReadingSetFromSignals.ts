import type { Evaluation } from '../../common/measurement/evaluation';
import { getOperatingMode } from '../../common/measurement/systemSetup';
import type { ReadingSet } from '../../common/records/readingSet';
import { convertAbsoluteToGaugeKPa } from '../../src/services/refrigerants/atmosphere';
import { getRefrigerant } from '../../src/services/refrigerants/refrigerants';
import {
  getSaturationPressureKPaAbsolute,
  type SaturationPoint,
} from '../../src/services/refrigerants/saturation';
import { buildReadingSet, type ReadingSetOverrides } from './buildReadingSet';

const HEALTHY_CONDITIONS = {
  cooling: { evaporatorAirC: 26.5, condenserAirC: 35, evaporatorTdK: 18, condenserTdK: 10 },
  heating: { evaporatorAirC: 8, condenserAirC: 21, evaporatorTdK: 10, condenserTdK: 16 },
};

interface SignalOverrides extends ReadingSetOverrides {
  superheatK?: number;
  subcoolingK?: number;
  evaporatorTdK?: number;
  condenserTdK?: number;
}

/** Returns a reading set whose pressures and temperatures give the stated signals. The others are healthy. */
export function buildReadingSetFromSignals(overrides: SignalOverrides = {}): ReadingSet {
  const mode = getOperatingMode(overrides.systemType ?? 'comfort_cooling');
  const {
    superheatK = 6.7,
    subcoolingK = 5.6,
    evaporatorTdK,
    condenserTdK,
    evaporatorAirC,
    condenserAirC,
    ...fields
  } = {
    ...HEALTHY_CONDITIONS[mode],
    ...overrides,
  };
  const refrigerant = getRefrigerant(fields.refrigerantId ?? 'R-410A');
  const getGaugePressureKPa = (temperatureC: number, saturationPoint: SaturationPoint) =>
    convertAbsoluteToGaugeKPa(
      getSaturationPressureKPaAbsolute(refrigerant, temperatureC, saturationPoint)!,
      0,
    );
  const evaporatingC = evaporatorAirC - evaporatorTdK;
  const condensingC = condenserAirC + condenserTdK;
  return buildReadingSet({
    ...fields,
    values: {
      suction_pressure: getGaugePressureKPa(evaporatingC, 'dew'),
      liquid_pressure: getGaugePressureKPa(condensingC, 'bubble'),
      suction_line: evaporatingC + superheatK,
      liquid_line: condensingC - subcoolingK,
      return_dry_bulb: mode === 'cooling' ? evaporatorAirC : condenserAirC,
      outdoor_dry_bulb: mode === 'cooling' ? condenserAirC : evaporatorAirC,
      ...fields.values,
    },
  });
}

export function evaluateSignals(overrides: SignalOverrides = {}): Evaluation {
  return buildReadingSetFromSignals(overrides).evaluation;
}

export function getFaultCodes(overrides: SignalOverrides) {
  return evaluateSignals(overrides).faultRanks.map(({ faultCode }) => faultCode);
}
