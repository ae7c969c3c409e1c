import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FaultCode } from '../../common/measurement/diagnosis';
import type { Slot } from '../../common/measurement/slots';
import { convertAbsoluteToGaugeKPa } from '../../src/services/refrigerants/atmosphere';
import { getRefrigerant } from '../../src/services/refrigerants/refrigerants';
import { getSaturationPressureKPaAbsolute } from '../../src/services/refrigerants/saturation';
import type { FakeSensor } from './fakeProbe';

export type SystemCondition = 'healthy' | FaultCode;

interface OperatingPoint {
  evaporatingC: number;
  condensingC: number;
  superheatK: number;
  subcoolingK: number;
  airSplitK: number;
}

const RETURN_AIR_C = 24.5;
const RETURN_RH_PERCENT = 50;
const OUTDOOR_AIR_C = 32;
/** A real system needs about 15 minutes to settle; this one needs about one. */
const TIME_CONSTANT_MS = 15_000;
const RIPPLE_AMPLITUDE = 0.06;

/** Illustrative steady states of an R-410A TXV system in cooling. They are not measurements. */
const OPERATING_POINTS: Record<SystemCondition, OperatingPoint> = {
  healthy: { evaporatingC: 6.5, condensingC: 42, superheatK: 6.5, subcoolingK: 5.5, airSplitK: 11 },
  undercharge: { evaporatingC: 0, condensingC: 36, superheatK: 18, subcoolingK: 1, airSplitK: 7 },
  overcharge: { evaporatingC: 7, condensingC: 47, superheatK: 5.5, subcoolingK: 13, airSplitK: 11 },
  low_evaporator_airflow: {
    evaporatingC: -1,
    condensingC: 41,
    superheatK: 4,
    subcoolingK: 5.5,
    airSplitK: 17,
  },
  low_condenser_airflow: { evaporatingC: 8, condensingC: 54, superheatK: 6, subcoolingK: 5, airSplitK: 10 },
  liquid_line_restriction: {
    evaporatingC: -3,
    condensingC: 42,
    superheatK: 21,
    subcoolingK: 9,
    airSplitK: 7,
  },
  non_condensables: { evaporatingC: 7, condensingC: 53, superheatK: 6.5, subcoolingK: 16, airSplitK: 10 },
  valve_leakage: { evaporatingC: 15, condensingC: 37, superheatK: 6, subcoolingK: 4, airSplitK: 5 },
  metering_overfeed: { evaporatingC: 10, condensingC: 41, superheatK: 0.5, subcoolingK: 2, airSplitK: 9 },
};

const STARTUP_POINT: OperatingPoint = {
  evaporatingC: 10,
  condensingC: 37,
  superheatK: 12,
  subcoolingK: 2,
  airSplitK: 4,
};

export const SYSTEM_CONDITIONS = Object.keys(OPERATING_POINTS) as SystemCondition[];

export interface FakeSystem {
  state: StoreApi<{ condition: SystemCondition }>;
  sensors: Record<Exclude<Slot, 'vacuum' | 'return_wet_bulb'>, FakeSensor>;
  /** The system settles from its current operating point to that of `condition`. */
  setCondition: (condition: SystemCondition) => void;
}

/** A first-order response from `startValue` towards `finalValue`. */
export function calculateStepResponse(
  startValue: number,
  finalValue: number,
  timeConstantCount: number,
): number {
  return finalValue + (startValue - finalValue) * Math.exp(-timeConstantCount);
}

function addRipple(value: number): number {
  return value + RIPPLE_AMPLITUDE * Math.sin(Date.now() / 3000 + value);
}

function getGaugePressureKPa(saturationC: number, saturationPoint: 'bubble' | 'dew'): number | null {
  const pressureKPa = getSaturationPressureKPaAbsolute(
    getRefrigerant('R-410A'),
    saturationC,
    saturationPoint,
  );
  return pressureKPa === undefined ? null : convertAbsoluteToGaugeKPa(pressureKPa, 0);
}

export function createFakeSystem(): FakeSystem {
  const state = createStore<{ condition: SystemCondition }>(() => ({ condition: 'healthy' }));
  let startPoint = STARTUP_POINT;
  let startMs = Date.now();

  function readField(field: keyof OperatingPoint): number {
    const finalValue = OPERATING_POINTS[state.getState().condition][field];
    return addRipple(
      calculateStepResponse(startPoint[field], finalValue, (Date.now() - startMs) / TIME_CONSTANT_MS),
    );
  }

  return {
    state,
    sensors: {
      suction_pressure: () => getGaugePressureKPa(readField('evaporatingC'), 'dew'),
      liquid_pressure: () => getGaugePressureKPa(readField('condensingC'), 'bubble'),
      suction_line: () => readField('evaporatingC') + readField('superheatK'),
      liquid_line: () => readField('condensingC') - readField('subcoolingK'),
      return_dry_bulb: () => addRipple(RETURN_AIR_C),
      return_rh: () => addRipple(RETURN_RH_PERCENT),
      outdoor_dry_bulb: () => addRipple(OUTDOOR_AIR_C),
      supply_dry_bulb: () => RETURN_AIR_C - readField('airSplitK'),
    },
    setCondition(condition) {
      startPoint = {
        evaporatingC: readField('evaporatingC'),
        condensingC: readField('condensingC'),
        superheatK: readField('superheatK'),
        subcoolingK: readField('subcoolingK'),
        airSplitK: readField('airSplitK'),
      };
      startMs = Date.now();
      state.setState({ condition });
    },
  };
}
