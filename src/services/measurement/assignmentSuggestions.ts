import { SLOTS } from '../../../common/measurement/slots';
import { getOperatingMode } from '../../../common/measurement/systemSetup';
import { getLiveValueSI, listProbeChannels, type ProbeChannel, type ProbeState } from '../probes/probeStore';
import { suggestSlots, type SlotSuggestions, type SuggestionCandidate } from '../probes/slotSuggestions';
import { findAssignment, isSlotFree } from './assignments';
import type { MeasurementDraft } from './measurementDraft';
import { AIR_SLOTS, getSlotKey, type SlotAddress } from './slotAddress';

function listCandidates(draft: MeasurementDraft, probeState: ProbeState): SuggestionCandidate[] {
  return Object.values(probeState.probes)
    .flatMap(listProbeChannels)
    .flatMap(({ channelId, channel, probe }) => {
      const valueSI = getLiveValueSI(probeState, channelId);
      // A vacuum gauge is over range until the pump has run.
      const isValuePending = probe.linkState === 'live' && channel.kind === 'vacuum';
      const isCandidate = (valueSI !== undefined || isValuePending) && !findAssignment(draft, channelId);
      return isCandidate ? { ...channel, channelId, valueSI, lastSlot: probe.lastSlots[channel.key] } : [];
    });
}

/** Suggests unassigned channels for the empty slots of one coil. */
export function suggestAssignments(
  draft: MeasurementDraft,
  probeState: ProbeState,
  coilIndex: number,
): SlotSuggestions {
  return suggestSlots({
    candidates: listCandidates(draft, probeState),
    freeSlots: SLOTS.filter((slot) => isSlotFree(draft, { coilIndex, slot })),
    assignments: Object.fromEntries(
      SLOTS.map((slot) => [slot, draft.assignments[getSlotKey({ coilIndex, slot })]?.channelId]),
    ),
    mode: getOperatingMode(draft.setup.systemType),
  });
}

/**
 * The slot that a channel of a known probe fills without a tap: its slot of the last job, if that is empty.
 * The coil must match too, so that the probes of different circuits never combine into one superheat.
 */
export function findAutomaticAddress(
  draft: MeasurementDraft,
  { channelId, channel, probe }: ProbeChannel,
): SlotAddress | undefined {
  const slot = probe.lastSlots[channel.key];
  const contradictsHardware = channel.hardwareSlot !== undefined && channel.hardwareSlot !== slot;
  if (!slot || contradictsHardware || draft.usedChannelIds.includes(channelId)) {
    return undefined;
  }
  const coil = draft.coils.find(
    ({ coilIndex }) => AIR_SLOTS.includes(slot) || coilIndex === probe.lastCoilIndex,
  );
  const address = coil && { coilIndex: coil.coilIndex, slot };
  return address && isSlotFree(draft, address) ? address : undefined;
}
