import { REFRIGERANT_SLOTS } from './liveSignals';
import type { MeasurementDraft, ProbeAssignment } from './measurementDraft';
import { getExclusiveSlotKeys, getSlotKey, type SlotAddress } from './slotAddress';

export function omitKeys<TValue>(
  record: Record<string, TValue>,
  keys: readonly string[],
): Record<string, TValue> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => !keys.includes(key)));
}

/** Removes the value and the probe of the slot at `address`. */
export function clearSlot(
  draft: MeasurementDraft,
  address: SlotAddress,
): Pick<MeasurementDraft, 'samples' | 'assignments'> {
  const slotKeys = getExclusiveSlotKeys(address);
  return { samples: omitKeys(draft.samples, slotKeys), assignments: omitKeys(draft.assignments, slotKeys) };
}

export function isSlotFree(draft: MeasurementDraft, address: SlotAddress): boolean {
  return getExclusiveSlotKeys(address).every(
    (slotKey) => !draft.samples[slotKey] && !draft.assignments[slotKey],
  );
}

/** A channel feeds at most one slot. */
export function findAssignment(
  draft: MeasurementDraft | null,
  channelId: string,
): ProbeAssignment | undefined {
  return Object.values(draft?.assignments ?? {}).find((assignment) => assignment.channelId === channelId);
}

/** An air slot belongs to every coil. */
export function isOnOtherCoil(address: SlotAddress, coilIndex: number): boolean {
  return getSlotKey(address) !== getSlotKey({ ...address, coilIndex });
}

/** For a restored draft: a value that was live when it was stored is stale until its probe sends again. */
export function markAssignedSamplesStale(draft: MeasurementDraft): MeasurementDraft {
  const samples = Object.fromEntries(
    Object.entries(draft.samples).map(([slotKey, sample]) => [
      slotKey,
      slotKey in draft.assignments ? { ...sample, isStale: true } : sample,
    ]),
  );
  const interruptedCoilKeys = Object.values(draft.assignments)
    .filter(({ slot }) => REFRIGERANT_SLOTS.includes(slot))
    .map(({ coilIndex }) => String(coilIndex));
  return { ...draft, samples, steadyStates: omitKeys(draft.steadyStates, interruptedCoilKeys) };
}
