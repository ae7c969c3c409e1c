import { z } from 'zod';
import { slotSchema, type Slot, type SlotQuantity } from '../../../common/measurement/slots';

const channelKindSchema = z.enum([
  'pressure',
  'suction_only_pressure',
  'pipe_temperature',
  'thermocouple',
  'air_temperature',
  'humidity',
  'vacuum',
]);
export type ChannelKind = z.infer<typeof channelKindSchema>;

/** One sensor of a probe. */
export const channelSchema = z.object({
  key: z.string().describe('Unique within its probe'),
  kind: channelKindSchema,
  hardwareSlot: slotSchema
    .optional()
    .describe('The slot that a manifold port or a red/blue switch indicates'),
});
export type Channel = z.infer<typeof channelSchema>;

export const HYGROMETER_CHANNELS: Channel[] = [
  { key: 'temperature', kind: 'air_temperature' },
  { key: 'humidity', kind: 'humidity' },
];

export const CHANNEL_QUANTITIES: Record<ChannelKind, SlotQuantity> = {
  pressure: 'pressure',
  suction_only_pressure: 'pressure',
  pipe_temperature: 'temperature',
  thermocouple: 'temperature',
  air_temperature: 'temperature',
  humidity: 'relative_humidity',
  vacuum: 'vacuum',
};

const LINE_SLOTS: Slot[] = ['suction_line', 'liquid_line'];
const DRY_BULB_SLOTS: Slot[] = ['return_dry_bulb', 'outdoor_dry_bulb', 'supply_dry_bulb'];

export const COMPATIBLE_SLOTS: Record<ChannelKind, readonly Slot[]> = {
  pressure: ['suction_pressure', 'liquid_pressure'],
  suction_only_pressure: ['suction_pressure'],
  pipe_temperature: LINE_SLOTS,
  thermocouple: [...LINE_SLOTS, ...DRY_BULB_SLOTS],
  air_temperature: DRY_BULB_SLOTS,
  humidity: ['return_rh'],
  vacuum: ['vacuum'],
};

/** Identifies a channel among the channels of all probes. */
export function getChannelId(probeId: string, channelKey: string): string {
  return `${probeId}/${channelKey}`;
}

export function getProbeId(channelId: string): string {
  return channelId.slice(0, channelId.lastIndexOf('/'));
}
