import { z } from 'zod';
import type { Range } from '../range';
import type { Quantity } from '../units/units';

export const slotSchema = z.enum([
  'suction_pressure',
  'liquid_pressure',
  'suction_line',
  'liquid_line',
  'return_dry_bulb',
  'return_rh',
  'return_wet_bulb',
  'outdoor_dry_bulb',
  'supply_dry_bulb',
  'vacuum',
]);
export type Slot = z.infer<typeof slotSchema>;
export const SLOTS = slotSchema.options;

export type SlotQuantity = Extract<Quantity, 'pressure' | 'temperature' | 'relative_humidity' | 'vacuum'>;

export const SLOT_QUANTITIES: Record<Slot, SlotQuantity> = {
  suction_pressure: 'pressure',
  liquid_pressure: 'pressure',
  suction_line: 'temperature',
  liquid_line: 'temperature',
  return_dry_bulb: 'temperature',
  return_rh: 'relative_humidity',
  return_wet_bulb: 'temperature',
  outdoor_dry_bulb: 'temperature',
  supply_dry_bulb: 'temperature',
  vacuum: 'vacuum',
};

/** Accepted input in stored units. The vacuum limit is above any atmospheric pressure (760,000 microns). */
export const INPUT_LIMITS: Record<SlotQuantity, Range> = {
  pressure: { min: -100, max: 14_000 },
  temperature: { min: -60, max: 90 },
  relative_humidity: { min: 0, max: 100 },
  vacuum: { min: 0, max: 800_000 },
};

export function getSlotLimits(slot: Slot): Range {
  return INPUT_LIMITS[SLOT_QUANTITIES[slot]];
}
