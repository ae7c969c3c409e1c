import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FakeSensor } from './fakeProbe';
import { calculateStepResponse } from './fakeSystem';

/** In each `decay_` phase the pump is valved off. */
export const EVACUATION_PHASES = ['pumping', 'decay_pass', 'decay_moisture', 'decay_leak'] as const;
type EvacuationPhase = (typeof EVACUATION_PHASES)[number];

const INITIAL_MICRONS = 20_000;
const PUMP_LIMIT_MICRONS = 280;

const CURVES: Record<EvacuationPhase, (startMicrons: number, elapsedMinutes: number) => number> = {
  // The pressure falls by decades, so the response is applied to its logarithm.
  pumping: (startMicrons, elapsedMinutes) =>
    Math.exp(
      calculateStepResponse(Math.log(startMicrons), Math.log(PUMP_LIMIT_MICRONS), elapsedMinutes / 0.4),
    ),
  decay_pass: (startMicrons, elapsedMinutes) =>
    calculateStepResponse(startMicrons, startMicrons + 120, elapsedMinutes / 2),
  // Water stops evaporating at its vapour pressure; a leak never levels off.
  decay_moisture: (startMicrons, elapsedMinutes) =>
    calculateStepResponse(startMicrons, startMicrons + 1500, elapsedMinutes / 1.5),
  decay_leak: (startMicrons, elapsedMinutes) => startMicrons + 350 * elapsedMinutes,
};

export interface FakeEvacuation {
  state: StoreApi<{ phase: EvacuationPhase }>;
  readMicrons: FakeSensor;
  /** `pumping` starts a new evacuation. A decay continues from the current pressure. */
  setPhase: (phase: EvacuationPhase) => void;
}

export function createFakeEvacuation(): FakeEvacuation {
  const state = createStore<{ phase: EvacuationPhase }>(() => ({ phase: 'pumping' }));
  let startMicrons = INITIAL_MICRONS;
  let startMs = Date.now();

  function readMicrons(): number {
    return CURVES[state.getState().phase](startMicrons, (Date.now() - startMs) / 60_000);
  }

  return {
    state,
    readMicrons,
    setPhase(phase) {
      startMicrons = phase === 'pumping' ? INITIAL_MICRONS : readMicrons();
      startMs = Date.now();
      state.setState({ phase });
    },
  };
}
