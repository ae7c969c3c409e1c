import { createStore, type StoreApi } from 'zustand/vanilla';
import { createManualSample } from '../../../common/measurement/reading';
import type { ReadingSet } from '../../../common/records/readingSet';
import { createStoredValue, type KeyValueStorage } from '../storage/storedValue';
import { applySetupChanges } from './applySetupChanges';
import { clearSlot, markAssignedSamplesStale } from './assignments';
import { markCoilSaved } from './coils';
import {
  createDraft,
  hasUnsavedValues,
  isDraftIdle,
  measurementDraftSchema,
  updateCoil,
  type DraftCoil,
  type DraftKind,
  type MeasurementDraft,
  type MeasurementSetup,
} from './measurementDraft';
import { getSlotKey, type SlotAddress } from './slotAddress';

const LIVE_VALUE_WRITE_INTERVAL_MS = 5000;

export interface MeasurementState {
  draft: MeasurementDraft | null;
}

export interface MeasurementStore {
  state: StoreApi<MeasurementState>;
  load: () => Promise<void>;
  /** Returns, once, the restored draft if it has unsaved values and is not idle. */
  takeInterruptedDraft: () => MeasurementDraft | null;
  startDraft: (setup: MeasurementSetup, kind?: DraftKind, coils?: DraftCoil[]) => void;
  discardDraft: () => void;
  /** Applies `getChanges` and stores the draft. Does nothing without a draft. */
  updateDraft: (getChanges: (draft: MeasurementDraft) => Partial<MeasurementDraft>) => void;
  /** updateDraft for probe samples, which arrive too often to store each one. */
  updateLiveValues: MeasurementStore['updateDraft'];
  updateSetup: (changes: Partial<MeasurementSetup>) => void;
  /** A `valueSI` of null empties the slot. */
  setManualValue: (address: SlotAddress, valueSI: number | null) => void;
  markSaved: (readingSets: ReadingSet[]) => void;
}

export function createMeasurementStore(storage: KeyValueStorage): MeasurementStore {
  const storedDraft = createStoredValue(storage, 'measurementDraft', measurementDraftSchema.nullable());
  const state = createStore<MeasurementState>(() => ({ draft: null }));

  let interruptedDraft: MeasurementDraft | null = null;
  let lastLiveWriteMs = 0;

  async function load(): Promise<void> {
    const restoredDraft = await storedDraft.read();
    const draft = restoredDraft ? markAssignedSamplesStale(restoredDraft) : null;
    interruptedDraft = draft && hasUnsavedValues(draft) && !isDraftIdle(draft, Date.now()) ? draft : null;
    state.setState({ draft });
  }

  function takeInterruptedDraft(): MeasurementDraft | null {
    const draft = interruptedDraft;
    interruptedDraft = null;
    return draft;
  }

  function setDraft(draft: MeasurementDraft | null): void {
    state.setState({ draft });
    // A subscriber may have changed the draft again.
    storedDraft.write(state.getState().draft).catch(console.error);
  }

  const updateDraft: MeasurementStore['updateDraft'] = (getChanges) => {
    const { draft } = state.getState();
    if (draft) {
      setDraft({ ...draft, updatedAt: new Date().toISOString(), ...getChanges(draft) });
    }
  };

  const updateLiveValues: MeasurementStore['updateLiveValues'] = (getChanges) => {
    const { draft } = state.getState();
    if (Math.abs(Date.now() - lastLiveWriteMs) >= LIVE_VALUE_WRITE_INTERVAL_MS) {
      lastLiveWriteMs = Date.now();
      updateDraft(getChanges);
    } else if (draft) {
      state.setState({ draft: { ...draft, ...getChanges(draft) } });
    }
  };

  function setManualValue(address: SlotAddress, valueSI: number | null): void {
    updateDraft((draft) => {
      const { samples, assignments } = clearSlot(draft, address);
      if (valueSI !== null) {
        samples[getSlotKey(address)] = createManualSample(valueSI, new Date().toISOString());
      }
      return {
        samples,
        assignments,
        coils: updateCoil(draft.coils, address.coilIndex, { hasUnsavedValues: true }),
      };
    });
  }

  function markSaved(readingSets: ReadingSet[]): void {
    for (const { id, coilIndex } of readingSets) {
      updateDraft((draft) => markCoilSaved(draft, coilIndex, id));
    }
  }

  return {
    state,
    load,
    takeInterruptedDraft,
    startDraft: (setup, kind, coils) => setDraft(createDraft(setup, kind, coils)),
    discardDraft: () => setDraft(null),
    updateDraft,
    updateLiveValues,
    updateSetup: (changes) => updateDraft((draft) => ({ setup: applySetupChanges(draft.setup, changes) })),
    setManualValue,
    markSaved,
  };
}
