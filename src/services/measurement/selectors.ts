import type { Sample } from '../../../common/measurement/reading';
import { SLOTS, type Slot } from '../../../common/measurement/slots';
import { FIRST_COIL_INDEX } from './measurementDraft';
import type { MeasurementState } from './measurementStore';
import { getSlotKey, type HumiditySlot, type SlotAddress } from './slotAddress';

export type CoilSamples = Partial<Record<Slot, Sample>>;

export function selectSample(state: MeasurementState, address: SlotAddress): Sample | undefined {
  return state.draft?.samples[getSlotKey(address)];
}

/** The samples of one coil, including the shared air readings. */
export function selectCoilSamples(state: MeasurementState, coilIndex: number): CoilSamples {
  return Object.fromEntries(SLOTS.map((slot) => [slot, selectSample(state, { coilIndex, slot })]));
}

export function selectHumiditySlot(state: MeasurementState): HumiditySlot {
  const wetBulbSample = selectSample(state, { coilIndex: FIRST_COIL_INDEX, slot: 'return_wet_bulb' });
  return wetBulbSample ? 'return_wet_bulb' : 'return_rh';
}

export function selectHasSamples(state: MeasurementState, coilIndex: number): boolean {
  return SLOTS.some((slot) => selectSample(state, { coilIndex, slot }) !== undefined);
}
