import { createManualSample } from '../../../common/measurement/reading';
import type { Slot } from '../../../common/measurement/slots';
import type { ReadingSet } from '../../../common/records/readingSet';
import { getSlotRevisions } from '../history/getSlotRevisions';
import { isSlotFree } from './assignments';
import type { DraftCoil, MeasurementDraft, MeasurementSetup } from './measurementDraft';
import type { MeasurementStore } from './measurementStore';
import { getSlotKey } from './slotAddress';

function findSourceCoil(draft: MeasurementDraft | null, readingSetId: string): DraftCoil | undefined {
  return draft?.coils.find(({ savedReadingSetId }) => savedReadingSetId === readingSetId);
}

/** Repeats `changes` to a saved set in the draft that produced it, so that the next Grade keeps them. */
export function copySetupToDraft(
  measurementStore: MeasurementStore,
  readingSetId: string,
  changes: Partial<MeasurementSetup>,
): void {
  if (findSourceCoil(measurementStore.state.getState().draft, readingSetId)) {
    measurementStore.updateSetup(changes);
  }
}

/** Repeats the last revision of `slot` in the draft that produced the set, unless that slot has a probe or a newer value. */
export function copyRevisionToDraft(
  measurementStore: MeasurementStore,
  readingSet: ReadingSet,
  slot: Slot,
): void {
  const { draft } = measurementStore.state.getState();
  const coil = findSourceCoil(draft, readingSet.id);
  const revisions = getSlotRevisions(readingSet.readings).find(({ current }) => current.slot === slot);
  if (!draft || !coil || !revisions) {
    return;
  }
  const address = { coilIndex: coil.coilIndex, slot };
  const slotKey = getSlotKey(address);
  const [replacedReading] = revisions.earlier;
  const isSlotUnchanged = replacedReading
    ? !draft.assignments[slotKey] && draft.samples[slotKey]?.valueSI === replacedReading.valueSI
    : isSlotFree(draft, address);
  if (isSlotUnchanged) {
    const sample = createManualSample(revisions.current.valueSI, revisions.current.capturedAt);
    measurementStore.updateDraft(({ samples }) => ({ samples: { ...samples, [slotKey]: sample } }));
  }
}
