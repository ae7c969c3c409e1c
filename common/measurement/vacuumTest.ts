import { z } from 'zod';
import { timestampSchema } from '../records/recordFields';
import { INPUT_LIMITS } from './slots';

export const MAX_DECAY_POINT_COUNT = 120;

const micronsSchema = z.number().min(INPUT_LIMITS.vacuum.min).max(INPUT_LIMITS.vacuum.max);

export const decayPointSchema = z.object({ elapsedSeconds: z.number().min(0), microns: micronsSchema });
export type DecayPoint = z.infer<typeof decayPointSchema>;

/** A completed vacuum decay test. The first point is the start value and the last point is the end value. */
export const vacuumTestSchema = z.object({
  startedAt: timestampSchema,
  targetMicrons: micronsSchema,
  limitMicrons: micronsSchema,
  durationSeconds: z.number().positive(),
  points: z.array(decayPointSchema).min(2).max(MAX_DECAY_POINT_COUNT),
  outcome: z.enum(['pass', 'likely_moisture', 'likely_leak']),
});
export type VacuumTest = z.infer<typeof vacuumTestSchema>;
