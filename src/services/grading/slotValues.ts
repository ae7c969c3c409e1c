import { getCurrentReadings, type Reading } from '../../../common/measurement/reading';
import type { Slot } from '../../../common/measurement/slots';
import type { OperatingMode } from '../../../common/measurement/systemSetup';

/** The usable SI value of each slot. It holds at most one of the two humidity slots. */
export type SlotValues = Partial<Record<Slot, number>>;

export const SUPERHEAT_SLOTS: readonly Slot[] = ['suction_pressure', 'suction_line'];
export const SUBCOOLING_SLOTS: readonly Slot[] = ['liquid_pressure', 'liquid_line'];

/** The air that enters each coil. In heating, the outdoor coil is the evaporator. */
export const COIL_AIR_SLOTS: Record<OperatingMode, { evaporator: Slot; condenser: Slot }> = {
  cooling: { evaporator: 'return_dry_bulb', condenser: 'outdoor_dry_bulb' },
  heating: { evaporator: 'outdoor_dry_bulb', condenser: 'return_dry_bulb' },
};

/** Omits earlier revisions, stale readings, and the earlier captured of RH and wet bulb. */
export function getSlotValues(readings: readonly Reading[]): SlotValues {
  const freshReadings = Object.values(getCurrentReadings(readings)).filter((reading) => !reading.isStale);
  const supersededSlot = findSupersededHumiditySlot(freshReadings);
  const values: SlotValues = {};
  for (const { slot, valueSI } of freshReadings) {
    if (slot !== supersededSlot) {
      values[slot] = valueSI;
    }
  }
  return values;
}

/** A wet bulb value satisfies `return_rh`. */
export function findMissingSlots(values: SlotValues, requiredSlots: readonly Slot[]): Slot[] {
  const hasWetBulb = values.return_wet_bulb !== undefined;
  return requiredSlots.filter((slot) => values[slot] === undefined && !(slot === 'return_rh' && hasWetBulb));
}

function findSupersededHumiditySlot(readings: readonly Reading[]): Slot | undefined {
  const relativeHumidity = readings.find((reading) => reading.slot === 'return_rh');
  const wetBulb = readings.find((reading) => reading.slot === 'return_wet_bulb');
  if (!relativeHumidity || !wetBulb) {
    return undefined;
  }
  return relativeHumidity.capturedAt > wetBulb.capturedAt ? wetBulb.slot : relativeHumidity.slot;
}
