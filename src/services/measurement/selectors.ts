import type { Sample } from '../../../common/measurement/reading';
import { SLOTS, type Slot } from '../../../common/measurement/slots';
import type { SteadyState } from '../probes/steadyState';
import { REFRIGERANT_SLOTS } from './liveSignals';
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

/** The channel that feeds a slot. A probe sample in a slot without one is a held value. */
export function selectAssignedChannelId(state: MeasurementState, address: SlotAddress): string | undefined {
  return state.draft?.assignments[getSlotKey(address)]?.channelId;
}

/** null for typed values. Held values keep the state that they were captured in. */
export function selectSteadyState(state: MeasurementState, coilIndex: number): SteadyState | null {
  const hasProbeSample = REFRIGERANT_SLOTS.some((slot) => selectSample(state, { coilIndex, slot })?.probe);
  return hasProbeSample ? (state.draft?.steadyStates[coilIndex] ?? null) : null;
}

export function selectIsSteadyState(state: MeasurementState, coilIndex: number): boolean | null {
  return selectSteadyState(state, coilIndex)?.isSteadyState ?? null;
}

/** Empty unless the draft has several coils. */
export function selectCoilName(state: MeasurementState, coilIndex: number): string {
  return state.draft?.coils.find((coil) => coil.coilIndex === coilIndex)?.coilName ?? '';
}
