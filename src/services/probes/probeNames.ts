import type { Slot } from '../../../common/measurement/slots';
import type { KnownProbe } from './knownProbes';
import { listProbeChannels, type Probe } from './probeStore';
import type { SlotSuggestions } from './slotSuggestions';

/** Blue is the suction side and red the liquid side, as on a gauge set. */
export type ProbeRole = 'blue' | 'red' | 'return' | 'supply' | 'outdoor';

/** Localizes a suggested name: ("blue", "549i") gives "Blue 549i". */
export type ProbeNameFormatter = (role: ProbeRole, productName: string) => string;

const ROLES_BY_SLOT: Record<Slot, ProbeRole | undefined> = {
  suction_pressure: 'blue',
  suction_line: 'blue',
  liquid_pressure: 'red',
  liquid_line: 'red',
  return_dry_bulb: 'return',
  return_rh: 'return',
  return_wet_bulb: 'return',
  supply_dry_bulb: 'supply',
  outdoor_dry_bulb: 'outdoor',
  vacuum: undefined,
};

/** A probe id ends with the serial where there is one, and makers label a probe with its last digits. */
function appendIdSuffix(name: string, probeId: string): string {
  return `${name} ${probeId.replace(/\W/g, '').slice(-4).toUpperCase()}`;
}

export function getDefaultProbeName({ id, productName }: Pick<KnownProbe, 'id' | 'productName'>): string {
  return appendIdSuffix(productName, id);
}

/** Names a probe after its last assignment, unless its channels serve different roles. */
export function suggestProbeName(
  probe: Pick<KnownProbe, 'id' | 'productName' | 'lastSlots'>,
  otherNames: readonly string[],
  formatName: ProbeNameFormatter,
): string {
  const [role, ...otherRoles] = new Set(Object.values(probe.lastSlots).map((slot) => ROLES_BY_SLOT[slot]));
  const name = role && otherRoles.length === 0 ? formatName(role, probe.productName) : probe.productName;
  return otherNames.includes(name) ? appendIdSuffix(name, probe.id) : name;
}

/** `probe` as it would be after accepting `suggestions`, to preview its name. */
export function applySuggestedSlots(probe: Probe, suggestions: SlotSuggestions): Probe {
  const lastSlots = { ...probe.lastSlots };
  for (const { channelId, channel } of listProbeChannels(probe)) {
    const slot = suggestions[channelId];
    if (slot) {
      lastSlots[channel.key] = slot;
    }
  }
  return { ...probe, lastSlots };
}
