import type { Sample } from '../../../common/measurement/reading';
import { FIRST_COIL_INDEX, updateCoil } from '../measurement/measurementDraft';
import type { MeasurementStore } from '../measurement/measurementStore';
import { selectSample } from '../measurement/selectors';
import type { SlotAddress } from '../measurement/slotAddress';
import { recordSample, type Evacuation } from './evacuation';
import { startSeries } from './vacuumSeries';

export const VACUUM_ADDRESS: SlotAddress = { coilIndex: FIRST_COIL_INDEX, slot: 'vacuum' };

export interface VacuumRecorder {
  updateEvacuation: (changes: Partial<Evacuation>) => void;
  startDecayTest: (startSample: Sample) => void;
}

/** Records each typed or probe value of a vacuum draft in its trend and decay test. */
export function createVacuumRecorder({
  state,
  updateDraft,
  updateLiveValues,
}: MeasurementStore): VacuumRecorder {
  state.subscribe((currentState, previousState) => {
    const sample = selectSample(currentState, VACUUM_ADDRESS);
    const isNewSample = previousState.draft && sample !== selectSample(previousState, VACUUM_ADDRESS);
    if (currentState.draft?.kind === 'vacuum' && isNewSample && sample && !sample.isStale) {
      const update = sample.source === 'manual' ? updateDraft : updateLiveValues;
      update(({ evacuation }) => ({ evacuation: recordSample(evacuation, sample) }));
    }
  });

  return {
    updateEvacuation: (changes) =>
      updateDraft(({ evacuation }) => ({ evacuation: { ...evacuation, ...changes } })),
    startDecayTest: (startSample) =>
      updateDraft(({ evacuation, coils }) => ({
        evacuation: { ...evacuation, decay: startSeries(startSample, new Date().toISOString()) },
        coils: updateCoil(coils, FIRST_COIL_INDEX, { hasUnsavedValues: true }),
      })),
  };
}
