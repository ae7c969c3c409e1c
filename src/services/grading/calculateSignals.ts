import type { Signals } from '../../../common/measurement/grade';
import {
  getOperatingMode,
  type OperatingMode,
  type SystemSetup,
} from '../../../common/measurement/systemSetup';
import { roundSignal } from './precision';
import { getPressureState, type PressureState } from './pressureState';
import { COIL_AIR_SLOTS, type SlotValues } from './slotValues';
import { getReturnWetBulbC } from './wetBulb';

/** A system at the moment of measurement: its setup, its values and what follows from them by physics alone. */
export interface OperatingPoint {
  setup: SystemSetup;
  mode: OperatingMode;
  values: SlotValues;
  suction: PressureState | undefined;
  liquid: PressureState | undefined;
  signals: Signals;
}

export function calculateSignals(setup: SystemSetup, values: SlotValues): OperatingPoint {
  const mode = getOperatingMode(setup.systemType);
  const suction = getPressureState(setup, 'suction', values.suction_pressure);
  const liquid = getPressureState(setup, 'liquid', values.liquid_pressure);
  const evaporatorAirC = values[COIL_AIR_SLOTS[mode].evaporator];
  const condenserAirC = values[COIL_AIR_SLOTS[mode].condenser];

  const signals: Signals = {
    saturatedSuctionC: createSignal(suction?.saturationC),
    saturatedLiquidC: createSignal(liquid?.saturationC),
    superheatK: calculateDifferenceK(values.suction_line, suction?.saturationC),
    subcoolingK: calculateDifferenceK(liquid?.saturationC, values.liquid_line),
    evaporatorTdK: calculateDifferenceK(evaporatorAirC, suction?.saturationC),
    condenserTdK: calculateDifferenceK(liquid?.saturationC, condenserAirC),
    approachK: calculateDifferenceK(values.liquid_line, condenserAirC),
    airSplitK:
      mode === 'cooling'
        ? calculateDifferenceK(values.return_dry_bulb, values.supply_dry_bulb)
        : calculateDifferenceK(values.supply_dry_bulb, values.return_dry_bulb),
    compressionRatio: calculateCompressionRatio(suction, liquid),
    returnWetBulbC: createSignal(getReturnWetBulbC(values)),
  };
  return { setup, mode, values, suction, liquid, signals };
}

function createSignal(value: number | undefined): number | null {
  return value === undefined ? null : roundSignal(value);
}

function calculateDifferenceK(minuendC: number | undefined, subtrahendC: number | undefined): number | null {
  return minuendC === undefined || subtrahendC === undefined ? null : roundSignal(minuendC - subtrahendC);
}

function calculateCompressionRatio(
  suction: PressureState | undefined,
  liquid: PressureState | undefined,
): number | null {
  const isLiquidValid = liquid?.region === 'saturated' || liquid?.region === 'transcritical';
  return suction?.region === 'saturated' && isLiquidValid
    ? roundSignal(liquid.pressureKPaAbsolute / suction.pressureKPaAbsolute)
    : null;
}
