import { z } from 'zod';

const hexSchema = z.string().regex(/^([\da-f]{2})*$/i, 'must consist of pairs of hexadecimal digits');
const fieldValueSchema = z.union([z.number(), z.string(), z.boolean()]).nullish();

export const packetSchema = z.object({
  id: z.string(),
  protocol: z.string(),
  transport: z.string(),
  origin: z.string(),
  input: z.object({
    hex: hexSchema,
    chunksHex: z.array(hexSchema).optional(),
    field: z.string().optional(),
    localName: z.string().optional(),
    characteristicUuid: z.string().optional(),
    descriptorUuid: z.string().optional(),
  }),
  expected: z.record(z.string(), fieldValueSchema),
  tolerance: z.number(),
});
export type Packet = z.infer<typeof packetSchema>;
export type PacketFields = Packet['expected'];
