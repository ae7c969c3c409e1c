import type { Slot } from '../../../common/measurement/slots';

export interface SlotAddress {
  coilIndex: number;
  slot: Slot;
}

/** Every coil of a unit has the same air readings. */
export const AIR_SLOTS: readonly Slot[] = [
  'return_dry_bulb',
  'return_rh',
  'return_wet_bulb',
  'outdoor_dry_bulb',
  'supply_dry_bulb',
];

/** Return humidity is either RH or wet bulb, whichever the instrument shows. */
export const HUMIDITY_SLOTS = ['return_rh', 'return_wet_bulb'] as const;
export type HumiditySlot = (typeof HUMIDITY_SLOTS)[number];

export function isHumiditySlot(slot: Slot): slot is HumiditySlot {
  return HUMIDITY_SLOTS.some((humiditySlot) => humiditySlot === slot);
}

/** An air slot has the same key for every coil. */
export function getSlotKey({ coilIndex, slot }: SlotAddress): string {
  return AIR_SLOTS.includes(slot) ? slot : `${coilIndex}:${slot}`;
}

/** The keys whose values a new value at `address` replaces: its own, or both humidity slots. */
export function getExclusiveSlotKeys(address: SlotAddress): string[] {
  const slots = isHumiditySlot(address.slot) ? HUMIDITY_SLOTS : [address.slot];
  return slots.map((slot) => getSlotKey({ ...address, slot }));
}

/** The order of the tiles and of the keypad's Next key. Vacuum is not measured on a running system. */
export function getEntryOrder(humiditySlot: HumiditySlot): Slot[] {
  return [
    'suction_pressure',
    'liquid_pressure',
    'suction_line',
    'liquid_line',
    'return_dry_bulb',
    humiditySlot,
    'outdoor_dry_bulb',
    'supply_dry_bulb',
  ];
}

/** Returns undefined when `slot` is the last of the entry order or not part of it. */
export function getNextSlot(slot: Slot, humiditySlot: HumiditySlot): Slot | undefined {
  const entryOrder = getEntryOrder(isHumiditySlot(slot) ? slot : humiditySlot);
  return entryOrder.includes(slot) ? entryOrder[entryOrder.indexOf(slot) + 1] : undefined;
}
