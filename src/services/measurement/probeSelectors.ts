import type { SteadyState } from '../probes/steadyState';
import { REFRIGERANT_SLOTS } from './liveSignals';
import type { MeasurementState } from './measurementStore';
import { selectSample } from './selectors';
import { getSlotKey, type SlotAddress } from './slotAddress';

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
