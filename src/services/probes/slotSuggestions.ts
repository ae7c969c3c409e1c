import type { Slot } from '../../../common/measurement/slots';
import type { OperatingMode } from '../../../common/measurement/systemSetup';
import { COMPATIBLE_SLOTS, getProbeId, type Channel, type ChannelKind } from './channels';

/** Channel ids by slot. */
type SlotAssignments = Partial<Record<Slot, string>>;

/** An unassigned channel. `valueSI` is undefined for a vacuum gauge that is over range. */
export interface SuggestionCandidate extends Pick<Channel, 'kind' | 'hardwareSlot'> {
  channelId: string;
  valueSI?: number;
  lastSlot?: Slot;
}

interface SuggestionInput {
  candidates: readonly SuggestionCandidate[];
  /** The slots that have neither a probe nor a typed value. */
  freeSlots: readonly Slot[];
  assignments: SlotAssignments;
  mode: OperatingMode;
}

interface Proposal {
  candidate: SuggestionCandidate;
  slot: Slot | undefined;
}

/** Receives what the earlier rules left, and returns proposals in order of preference. */
type SuggestionRule = (input: SuggestionInput) => Proposal[];

/** Smaller differences occur in a stopped system and do not identify the sides. */
const MIN_PRESSURE_DIFFERENCE_KPA = 150;
const MIN_LINE_DIFFERENCE_K = 3;

/** Rough values of a residential R-410A system, in kPa gauge and °C. They only order the fallback proposals. */
const TYPICAL_LINE_VALUES = {
  suction_pressure: 700,
  liquid_pressure: 2200,
  suction_line: 10,
  liquid_line: 36,
};
const TYPICAL_VALUES: Record<OperatingMode, Partial<Record<Slot, number>>> = {
  cooling: { ...TYPICAL_LINE_VALUES, return_dry_bulb: 24, supply_dry_bulb: 13, outdoor_dry_bulb: 32 },
  heating: { ...TYPICAL_LINE_VALUES, return_dry_bulb: 20, supply_dry_bulb: 35, outdoor_dry_bulb: 5 },
};

function createComparisonRule(
  kind: ChannelKind,
  [lowSlot, highSlot]: [Slot, Slot],
  minDifference: number,
): SuggestionRule {
  return ({ candidates }) => {
    const ranked = candidates
      .flatMap((candidate) =>
        candidate.kind === kind && candidate.valueSI !== undefined
          ? { candidate, valueSI: candidate.valueSI }
          : [],
      )
      .sort((a, b) => a.valueSI - b.valueSI);
    const [lowest, highest] = [ranked.at(0), ranked.at(-1)];
    if (!lowest || !highest || highest.valueSI - lowest.valueSI < minDifference) {
      return [];
    }
    return [
      { candidate: lowest.candidate, slot: lowSlot },
      { candidate: highest.candidate, slot: highSlot },
    ];
  };
}

function getDistanceFromTypical({ valueSI }: SuggestionCandidate, typicalValue: number | undefined): number {
  return valueSI === undefined || typicalValue === undefined ? 0 : Math.abs(valueSI - typicalValue);
}

/**
 * A value is proposed only for the slot that it resembles most: a second suction clamp must not become the
 * liquid line because that slot is free.
 */
const proposeByTypicalValue: SuggestionRule = ({ candidates, mode }) =>
  candidates
    .filter(({ kind, hardwareSlot }) => kind !== 'humidity' && !hardwareSlot)
    .flatMap((candidate) =>
      COMPATIBLE_SLOTS[candidate.kind]
        .map((slot) => ({
          candidate,
          slot,
          distance: getDistanceFromTypical(candidate, TYPICAL_VALUES[mode][slot]),
        }))
        .sort((a, b) => a.distance - b.distance)
        .slice(0, 1),
    )
    .sort((a, b) => a.distance - b.distance);

/** Relative humidity is meaningful only with the dry bulb of the same air. */
const proposeReturnHumidity: SuggestionRule = ({
  candidates,
  assignments: { return_dry_bulb: returnChannelId },
}) =>
  candidates
    .filter(({ channelId }) => returnChannelId && getProbeId(channelId) === getProbeId(returnChannelId))
    .map((candidate) => ({ candidate, slot: 'return_rh' }));

/**
 * Strongest evidence first. The liquid side always has the higher pressure, so that outranks the last job.
 * A starved coil's suction line can be warmer than its liquid line, so temperatures do not.
 */
const RULES: readonly SuggestionRule[] = [
  ({ candidates }) => candidates.map((candidate) => ({ candidate, slot: candidate.hardwareSlot })),
  createComparisonRule('pressure', ['suction_pressure', 'liquid_pressure'], MIN_PRESSURE_DIFFERENCE_KPA),
  ({ candidates }) =>
    candidates.map((candidate) => ({ candidate, slot: candidate.hardwareSlot ?? candidate.lastSlot })),
  createComparisonRule('pipe_temperature', ['suction_line', 'liquid_line'], MIN_LINE_DIFFERENCE_K),
  createComparisonRule('thermocouple', ['suction_line', 'liquid_line'], MIN_LINE_DIFFERENCE_K),
  proposeByTypicalValue,
  proposeReturnHumidity,
];

/** Slots by channel id. */
export type SlotSuggestions = Record<string, Slot>;

/** Suggests at most one channel for each free slot. */
export function suggestSlots(input: SuggestionInput): SlotSuggestions {
  const suggestions: SlotSuggestions = {};
  let { candidates, freeSlots, assignments } = input;
  for (const applyRule of RULES) {
    for (const { candidate, slot } of applyRule({ candidates, freeSlots, assignments, mode: input.mode })) {
      const isAvailable = slot && freeSlots.includes(slot) && candidates.includes(candidate);
      if (isAvailable && COMPATIBLE_SLOTS[candidate.kind].includes(slot)) {
        suggestions[candidate.channelId] = slot;
        candidates = candidates.filter((other) => other !== candidate);
        freeSlots = freeSlots.filter((other) => other !== slot);
        assignments = { ...assignments, [slot]: candidate.channelId };
      }
    }
  }
  return suggestions;
}
