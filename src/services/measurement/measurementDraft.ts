import { z } from 'zod';
import { sampleSchema, type Sample } from '../../../common/measurement/reading';
import { slotSchema } from '../../../common/measurement/slots';
import { systemSetupSchema } from '../../../common/measurement/systemSetup';
import { readingSetSchema } from '../../../common/records/readingSet';
import { idSchema, timestampSchema } from '../../../common/records/recordFields';
import { steadyStateSchema } from '../probes/steadyState';
import type { RememberedSetup } from '../settings/settingsStore';
import { evacuationSchema, INITIAL_EVACUATION } from '../vacuum/evacuation';

export const DRAFT_IDLE_TIMEOUT_MS = 30 * 60_000;
const OLD_SAMPLE_AGE_MS = 10 * 60_000;
export const FIRST_COIL_INDEX = 1;

export const measurementSetupSchema = systemSetupSchema.extend(
  readingSetSchema.pick({ label: true, siteId: true, equipmentId: true }).shape,
);
export type MeasurementSetup = z.infer<typeof measurementSetupSchema>;

const draftCoilSchema = readingSetSchema.pick({ coilIndex: true, coilName: true }).extend({
  savedReadingSetId: idSchema.nullable(),
  hasUnsavedValues: z.boolean(),
});
export type DraftCoil = z.infer<typeof draftCoilSchema>;

const probeAssignmentSchema = z.object({ coilIndex: z.int(), slot: slotSchema, channelId: z.string() });
export type ProbeAssignment = z.infer<typeof probeAssignmentSchema>;

const draftKindSchema = z.enum(['single_coil', 'multi_coil', 'vacuum']);
export type DraftKind = z.infer<typeof draftKindSchema>;

/** The measurement in progress. It is stored on every change and outlives the process. */
export const measurementDraftSchema = z.object({
  kind: draftKindSchema,
  setup: measurementSetupSchema,
  coils: z.array(draftCoilSchema),
  /** Keyed by getSlotKey. */
  samples: z.record(z.string(), sampleSchema),
  /** The probe channel that feeds a slot. Keyed by getSlotKey. */
  assignments: z.record(z.string(), probeAssignmentSchema),
  /** A channel that has been assigned once is never assigned automatically again. */
  usedChannelIds: z.array(z.string()),
  /** Keyed by coil index. */
  steadyStates: z.record(z.string(), steadyStateSchema.nullable()),
  evacuation: evacuationSchema,
  /** Distinguishes this draft from the one that replaces it. */
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type MeasurementDraft = z.infer<typeof measurementDraftSchema>;

export function createSetup(rememberedSetup: RememberedSetup): MeasurementSetup {
  return {
    ...rememberedSetup,
    targetSubcoolingK: null,
    targetSuperheatK: null,
    efficiencyClass: null,
    isInverterOutsideTestMode: false,
    label: '',
    siteId: null,
    equipmentId: null,
  };
}

export function createCoil(coilIndex: number, coilName: string): DraftCoil {
  return { coilIndex, coilName, savedReadingSetId: null, hasUnsavedValues: false };
}

export function createDraft(
  setup: MeasurementSetup,
  kind: DraftKind = 'single_coil',
  coils = [createCoil(FIRST_COIL_INDEX, '')],
): MeasurementDraft {
  return {
    kind,
    setup,
    coils,
    samples: {},
    assignments: {},
    usedChannelIds: [],
    steadyStates: {},
    evacuation: INITIAL_EVACUATION,
    createdAt: new Date().toISOString(),
    updatedAt: new Date().toISOString(),
  };
}

export function updateCoil(coils: DraftCoil[], coilIndex: number, changes: Partial<DraftCoil>): DraftCoil[] {
  return coils.map((coil) => (coil.coilIndex === coilIndex ? { ...coil, ...changes } : coil));
}

export function hasUnsavedValues(draft: MeasurementDraft): boolean {
  return draft.coils.some((coil) => coil.hasUnsavedValues);
}

export function isDraftIdle(draft: MeasurementDraft, nowMs: number): boolean {
  return nowMs - Date.parse(draft.updatedAt) >= DRAFT_IDLE_TIMEOUT_MS;
}

/** Unsaved values are offered until they are discarded, saved values until the idle timeout. */
export function isResumable(draft: MeasurementDraft, nowMs: number): boolean {
  const hasSavedValues = draft.coils.some((coil) => coil.savedReadingSetId !== null);
  return hasUnsavedValues(draft) || (hasSavedValues && !isDraftIdle(draft, nowMs));
}

export function isSampleOld(sample: Sample, nowMs: number): boolean {
  return nowMs - Date.parse(sample.capturedAt) >= OLD_SAMPLE_AGE_MS;
}
