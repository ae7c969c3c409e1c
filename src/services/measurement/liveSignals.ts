import type { Signals } from '../../../common/measurement/grade';
import type { Slot } from '../../../common/measurement/slots';
import { calculateSignals } from '../grading/calculateSignals';
import { SUBCOOLING_SLOTS, SUPERHEAT_SLOTS, type SlotValues } from '../grading/slotValues';
import type { LiveSignals } from '../probes/steadyState';
import type { MeasurementDraft } from './measurementDraft';
import { getSlotKey } from './slotAddress';

/** The slots whose values decide whether a coil is in a steady state. */
export const REFRIGERANT_SLOTS: readonly Slot[] = [...SUPERHEAT_SLOTS, ...SUBCOOLING_SLOTS];

/** The signals that follow from the fresh samples of a coil's REFRIGERANT_SLOTS. */
export function calculateCoilSignals(draft: MeasurementDraft, coilIndex: number): Signals {
  const values: SlotValues = {};
  for (const slot of REFRIGERANT_SLOTS) {
    const sample = draft.samples[getSlotKey({ coilIndex, slot })];
    values[slot] = sample?.isStale ? undefined : sample?.valueSI;
  }
  return calculateSignals(draft.setup, values).signals;
}

/** The superheat and subcooling of a coil, each only if a probe feeds one of its inputs. */
export function calculateLiveSignals(draft: MeasurementDraft, coilIndex: number): LiveSignals {
  const { superheatK, subcoolingK } = calculateCoilSignals(draft, coilIndex);
  const isAssigned = (slot: Slot): boolean => getSlotKey({ coilIndex, slot }) in draft.assignments;
  return {
    superheatK: SUPERHEAT_SLOTS.some(isAssigned) ? superheatK : null,
    subcoolingK: SUBCOOLING_SLOTS.some(isAssigned) ? subcoolingK : null,
  };
}
