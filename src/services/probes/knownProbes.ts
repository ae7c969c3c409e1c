import { z } from 'zod';
import { slotSchema } from '../../../common/measurement/slots';
import { createTextSchema } from '../../../common/text';
import { channelSchema } from './channels';

export const MAX_PROBE_NAME_LENGTH = 60;
export const probeNameSchema = createTextSchema(MAX_PROBE_NAME_LENGTH);

/** What the phone stores about a probe that the technician has assigned or named. */
export const knownProbeSchema = z.object({
  id: z.string(),
  brand: z.string(),
  productName: z.string(),
  serial: z.string().optional(),
  channels: z.array(channelSchema),
  name: probeNameSchema,
  isNameEdited: z.boolean().describe('false: the name is a suggestion and follows the assigned slot'),
  lastSlots: z.record(z.string(), slotSchema).describe('The last assignment, by channel key'),
  lastCoilIndex: z.int().optional(),
});
export type KnownProbe = z.infer<typeof knownProbeSchema>;
