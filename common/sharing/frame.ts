import { z } from 'zod';
import { signalsSchema } from '../measurement/grade';
import { sampleSchema } from '../measurement/reading';
import { SLOTS, slotSchema } from '../measurement/slots';
import { systemSetupSchema } from '../measurement/systemSetup';
import { MAX_COIL_COUNT } from '../records/readingSet';

export const MAX_SHARED_TREND_POINT_COUNT = 30;

const sharedSampleSchema = sampleSchema.pick({ valueSI: true, validated: true }).extend({
  status: z.enum(['manual', 'streaming', 'held', 'stale']),
  ageMinutes: z.int().min(0),
  trend: z
    .array(z.tuple([z.int(), z.number()]))
    .max(MAX_SHARED_TREND_POINT_COUNT)
    .describe('Pairs of seconds since the first point and SI value'),
});
export type SharedSample = z.infer<typeof sharedSampleSchema>;

const sharedSlotSchema = z.object({ slot: slotSchema, sample: sharedSampleSchema.nullable() });
export type SharedSlot = z.infer<typeof sharedSlotSchema>;

const sharedSlotsSchema = z.array(sharedSlotSchema).max(SLOTS.length);

const sharedSignalsSchema = signalsSchema
  .pick({ superheatK: true, subcoolingK: true, saturatedSuctionC: true, saturatedLiquidC: true })
  .extend({ isSteadyState: z.boolean().nullable() });
export type SharedSignals = z.infer<typeof sharedSignalsSchema>;

const sharedCoilSchema = z.object({
  coilIndex: z.int().min(1).max(MAX_COIL_COUNT),
  signals: sharedSignalsSchema.nullable().describe('null during an evacuation'),
  slots: sharedSlotsSchema,
});
export type SharedCoil = z.infer<typeof sharedCoilSchema>;

/** All that a viewer receives. Labels, coil names and probe names can identify a customer, so it has none. */
export const shareFrameSchema = z.object({
  setup: systemSetupSchema.pick({ refrigerantId: true, systemType: true, metering: true }),
  coils: z.array(sharedCoilSchema).max(MAX_COIL_COUNT),
  airSlots: sharedSlotsSchema,
});
export type ShareFrame = z.infer<typeof shareFrameSchema>;
