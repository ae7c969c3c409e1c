import { z } from 'zod';
import { isInRange } from '../range';
import { idSchema, timestampSchema } from '../records/recordFields';
import { createTextSchema, MAX_NAME_LENGTH } from '../text';
import { getSlotLimits, slotSchema, type Slot } from './slots';

/** A copy of the probe's identity. A Bluetooth device id has no meaning on another phone. */
const probeIdentitySchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH),
  brand: createTextSchema(MAX_NAME_LENGTH),
  model: createTextSchema(MAX_NAME_LENGTH),
  firmware: createTextSchema(MAX_NAME_LENGTH).nullable(),
});

/** One typed value or probe sample with its provenance. */
export const sampleSchema = z.object({
  valueSI: z.number().describe('kPa gauge, °C, % RH or microns, according to the slot'),
  source: z.enum(['probe', 'manual']),
  probe: probeIdentitySchema.nullable(),
  validated: z.boolean().describe("The probe's model and firmware were on the app's allow-list at capture"),
  isStale: z.boolean().describe('The probe had stopped sending. A stale value is not graded.'),
  capturedAt: timestampSchema,
});
export type Sample = z.infer<typeof sampleSchema>;

export const readingSchema = sampleSchema
  .extend({
    id: idSchema,
    slot: slotSchema,
    revision: z.int().min(0).describe('The highest (revision, id) of a slot is its current value'),
  })
  .refine((reading) => isInRange(reading.valueSI, getSlotLimits(reading.slot)), {
    path: ['valueSI'],
    error: 'valueSI is outside the input limits of its slot',
  });
export type Reading = z.infer<typeof readingSchema>;

function isLaterRevision(reading: Reading, other: Reading): boolean {
  return reading.revision === other.revision ? reading.id > other.id : reading.revision > other.revision;
}

/** Readings are insert-only, so a slot can hold several. Returns the current one of each slot. */
export function getCurrentReadings(readings: readonly Reading[]): Partial<Record<Slot, Reading>> {
  const currentReadings: Partial<Record<Slot, Reading>> = {};
  for (const reading of readings) {
    const current = currentReadings[reading.slot];
    if (!current || isLaterRevision(reading, current)) {
      currentReadings[reading.slot] = reading;
    }
  }
  return currentReadings;
}

export function createManualSample(valueSI: number, capturedAt: string): Sample {
  return { valueSI, source: 'manual', probe: null, validated: false, isStale: false, capturedAt };
}
