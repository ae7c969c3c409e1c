import { SLOTS } from '../../../common/measurement/slots';
import { MAX_COIL_COUNT } from '../../../common/records/readingSet';
import { omitKeys } from './assignments';
import { REFRIGERANT_SLOTS } from './liveSignals';
import {
  createCoil,
  type DraftCoil,
  type MeasurementDraft,
  type ProbeAssignment,
  updateCoil,
} from './measurementDraft';
import { AIR_SLOTS, getSlotKey } from './slotAddress';

const COIL_INDEXES = Array.from({ length: MAX_COIL_COUNT }, (_, index) => index + 1);

/** The keys of the slots that belong to one coil alone. */
function getOwnSlotKeys(coilIndex: number): string[] {
  return SLOTS.filter((slot) => !AIR_SLOTS.includes(slot)).map((slot) => getSlotKey({ coilIndex, slot }));
}

/** Returns undefined when the draft has MAX_COIL_COUNT coils. */
export function findFreeCoilIndex({ coils }: MeasurementDraft): number | undefined {
  return COIL_INDEXES.find((coilIndex) => coils.every((coil) => coil.coilIndex !== coilIndex));
}

export function addCoil(
  { coils }: MeasurementDraft,
  coilIndex: number,
  coilName: string,
): Partial<MeasurementDraft> {
  return { coils: [...coils, createCoil(coilIndex, coilName)].sort((a, b) => a.coilIndex - b.coilIndex) };
}

export function removeCoil(draft: MeasurementDraft, coilIndex: number): Partial<MeasurementDraft> {
  const slotKeys = getOwnSlotKeys(coilIndex);
  return {
    coils: draft.coils.filter((coil) => coil.coilIndex !== coilIndex),
    samples: omitKeys(draft.samples, slotKeys),
    assignments: omitKeys(draft.assignments, slotKeys),
    steadyStates: omitKeys(draft.steadyStates, [String(coilIndex)]),
  };
}

/** The coils that have a value besides the shared air readings. */
export function listMeasuredCoilIndexes({ coils, samples }: MeasurementDraft): number[] {
  return coils
    .map(({ coilIndex }) => coilIndex)
    .filter((coilIndex) => getOwnSlotKeys(coilIndex).some((slotKey) => slotKey in samples));
}

/** The set also holds the shared air readings, which are all that an unmeasured coil can have unsaved. */
export function markCoilSaved(
  draft: MeasurementDraft,
  coilIndex: number,
  savedReadingSetId: string,
): Partial<MeasurementDraft> {
  const measuredIndexes = listMeasuredCoilIndexes(draft);
  const coils = draft.coils.map((coil) =>
    measuredIndexes.includes(coil.coilIndex) ? coil : { ...coil, hasUnsavedValues: false },
  );
  return { coils: updateCoil(coils, coilIndex, { savedReadingSetId, hasUnsavedValues: false }) };
}

/** The pressure probes and clamps on one coil. */
export function listCoilAssignments({ assignments }: MeasurementDraft, coilIndex: number): ProbeAssignment[] {
  return REFRIGERANT_SLOTS.flatMap((slot) => assignments[getSlotKey({ coilIndex, slot })] ?? []);
}

/** Returns undefined unless exactly one coil has probes. */
export function findOnlyProbedCoil(draft: MeasurementDraft): DraftCoil | undefined {
  const probedCoils = draft.coils.filter(({ coilIndex }) => listCoilAssignments(draft, coilIndex).length > 0);
  return probedCoils.length === 1 ? probedCoils[0] : undefined;
}
