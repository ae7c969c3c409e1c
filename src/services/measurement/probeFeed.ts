import type { Sample } from '../../../common/measurement/reading';
import { getProbeId } from '../probes/channels';
import type { ProbeManager } from '../probes/probeManager';
import { findProbeChannel, getChannelSample } from '../probes/probeStore';
import { createSteadyStateDetector, type SteadyStateDetector } from '../probes/steadyState';
import { clearSlot, findAssignment, isOnOtherCoil, omitKeys } from './assignments';
import { findAutomaticAddress } from './assignmentSuggestions';
import { listCoilAssignments } from './coils';
import { calculateLiveSignals, REFRIGERANT_SLOTS } from './liveSignals';
import { updateCoil, type MeasurementDraft } from './measurementDraft';
import type { MeasurementStore } from './measurementStore';
import { getSlotKey, type SlotAddress } from './slotAddress';

export interface ProbeFeed {
  /** A channel that moves to another coil leaves its last value held; one that moves within a coil does not. */
  assignChannel: (address: SlotAddress, channelId: string) => void;
  /** Empties the channel's slot, also for the next job. */
  unassignChannel: (channelId: string) => void;
  /** Detaches the probes of `addresses`. Each slot keeps its last value and capture time. */
  holdValues: (addresses: readonly SlotAddress[]) => void;
  /** Moves the pressure probes and clamps of one coil to the same slots of another. */
  moveProbes: (fromCoilIndex: number, toCoilIndex: number) => void;
  /** Holds the probe's values, disconnects it and removes it from the known probes. */
  forgetProbe: (probeId: string) => Promise<void>;
}

/** Copies the samples of assigned channels into the measurement draft. */
export function createProbeFeed(probeManager: ProbeManager, measurementStore: MeasurementStore): ProbeFeed {
  const detectorsByCoilIndex = new Map<number, SteadyStateDetector>();
  const getDraft = (): MeasurementDraft | null => measurementStore.state.getState().draft;

  function detectSteadyStates(draft: MeasurementDraft, coilIndex: number): MeasurementDraft['steadyStates'] {
    const detectSteadyState = detectorsByCoilIndex.get(coilIndex) ?? createSteadyStateDetector();
    detectorsByCoilIndex.set(coilIndex, detectSteadyState);
    const steadyState = detectSteadyState(calculateLiveSignals(draft, coilIndex), Date.now());
    return { ...draft.steadyStates, [coilIndex]: steadyState };
  }

  function writeSample(address: SlotAddress, sample: Sample): void {
    const { coilIndex, slot } = address;
    const slotKey = getSlotKey(address);
    measurementStore.updateLiveValues((draft) => {
      const samples = { ...draft.samples, [slotKey]: sample };
      const steadyStates = REFRIGERANT_SLOTS.includes(slot)
        ? detectSteadyStates({ ...draft, samples }, coilIndex)
        : draft.steadyStates;
      const isNewSteadyState =
        steadyStates[coilIndex]?.isSteadyState && !draft.steadyStates[coilIndex]?.isSteadyState;
      // If every sample counted as unsaved, a streaming draft could never be fully saved.
      const isUnsaved = !draft.samples[slotKey] || isNewSteadyState;
      return {
        samples,
        steadyStates,
        coils: isUnsaved ? updateCoil(draft.coils, coilIndex, { hasUnsavedValues: true }) : draft.coils,
      };
    });
  }

  function holdValues(addresses: readonly SlotAddress[]): void {
    measurementStore.updateDraft(({ assignments }) => ({
      assignments: omitKeys(assignments, addresses.map(getSlotKey)),
    }));
  }

  function assignChannel(address: SlotAddress, channelId: string): void {
    const previous = findAssignment(getDraft(), channelId);
    if (previous && isOnOtherCoil(previous, address.coilIndex)) {
      holdValues([previous]);
    } else if (previous) {
      measurementStore.updateDraft((draft) => clearSlot(draft, previous));
    }
    measurementStore.updateDraft((draft) => {
      const { samples, assignments } = clearSlot(draft, address);
      return {
        samples,
        assignments: { ...assignments, [getSlotKey(address)]: { ...address, channelId } },
        usedChannelIds: [...new Set([...draft.usedChannelIds, channelId])],
      };
    });
    if (REFRIGERANT_SLOTS.includes(address.slot)) {
      detectorsByCoilIndex.delete(address.coilIndex);
    }
    probeManager.setLastSlot(channelId, address).catch(console.error);
    // A stale value was measured before this assignment, possibly on another pipe.
    const sample = getChannelSample(probeManager.state.getState(), channelId);
    if (sample && !sample.isStale) {
      writeSample(address, sample);
    }
  }

  function handleReading(channelId: string): void {
    const draft = getDraft();
    const probeState = probeManager.state.getState();
    const sample = getChannelSample(probeState, channelId);
    if (!draft || !sample) {
      return;
    }
    const assignment = findAssignment(draft, channelId);
    if (assignment) {
      writeSample(assignment, sample);
      return;
    }
    const channel = findProbeChannel(probeState.probes, channelId);
    const automaticAddress = channel && findAutomaticAddress(draft, channel);
    if (automaticAddress && !sample.isStale) {
      assignChannel(automaticAddress, channelId);
    }
  }

  probeManager.state.subscribe(({ readings }, previous) => {
    Object.keys(readings)
      .filter((channelId) => readings[channelId] !== previous.readings[channelId])
      .forEach(handleReading);
  });

  return {
    assignChannel,
    holdValues,
    unassignChannel(channelId) {
      const assignment = findAssignment(getDraft(), channelId);
      if (assignment) {
        measurementStore.updateDraft((draft) => clearSlot(draft, assignment));
        probeManager.setLastSlot(channelId, null).catch(console.error);
      }
    },
    moveProbes(fromCoilIndex, toCoilIndex) {
      const draft = getDraft();
      for (const { slot, channelId } of draft ? listCoilAssignments(draft, fromCoilIndex) : []) {
        assignChannel({ coilIndex: toCoilIndex, slot }, channelId);
      }
    },
    forgetProbe(probeId) {
      const assignments = Object.values(getDraft()?.assignments ?? {});
      holdValues(assignments.filter(({ channelId }) => getProbeId(channelId) === probeId));
      return probeManager.forgetProbe(probeId);
    },
  };
}
