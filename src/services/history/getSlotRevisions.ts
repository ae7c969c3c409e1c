import { getCurrentReadings, type Reading } from '../../../common/measurement/reading';
import { SLOTS, type Slot } from '../../../common/measurement/slots';
import { isHumiditySlot } from '../measurement/slotAddress';

export interface SlotRevisions {
  current: Reading;
  /** Newest first. */
  earlier: Reading[];
}

/** Groups `readings` by slot, in the order of SLOTS. */
export function getSlotRevisions(readings: Reading[]): SlotRevisions[] {
  const currentReadings = getCurrentReadings(readings);
  return SLOTS.flatMap((slot) => currentReadings[slot] ?? []).map((current) => ({
    current,
    earlier: readings
      .filter((reading) => reading.slot === current.slot && reading !== current)
      .sort((a, b) => b.revision - a.revision),
  }));
}

/** The slots that can still be added. Either humidity slot stands for both. */
export function getEmptySlots(readings: Reading[]): Slot[] {
  return SLOTS.filter(
    (slot) =>
      !readings.some(
        (reading) => reading.slot === slot || (isHumiditySlot(slot) && isHumiditySlot(reading.slot)),
      ),
  );
}
