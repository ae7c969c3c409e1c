import { REFRIGERANT_SLOTS } from './liveSignals';
import type { MeasurementState } from './measurementStore';
import { selectAssignedChannelId, selectIsSteadyState, selectSample } from './selectors';

export type CoilSourceState =
  { kind: 'empty' | 'manual' | 'stale' | 'transient' | 'steady' } | { kind: 'held'; capturedAt: string };

/** Summarizes where a coil's superheat and subcooling come from. The least current input decides. */
export function selectCoilSource(state: MeasurementState, coilIndex: number): CoilSourceState {
  const inputs = REFRIGERANT_SLOTS.flatMap((slot) => {
    const sample = selectSample(state, { coilIndex, slot });
    return sample
      ? { ...sample, isLive: selectAssignedChannelId(state, { coilIndex, slot }) !== undefined }
      : [];
  });
  const heldInput = inputs.find(({ source, isLive }) => source === 'probe' && !isLive);

  if (inputs.some(({ isStale }) => isStale)) {
    return { kind: 'stale' };
  }
  if (heldInput) {
    return { kind: 'held', capturedAt: heldInput.capturedAt };
  }
  if (inputs.some(({ isLive }) => isLive)) {
    return { kind: selectIsSteadyState(state, coilIndex) ? 'steady' : 'transient' };
  }
  return { kind: inputs.length > 0 ? 'manual' : 'empty' };
}
