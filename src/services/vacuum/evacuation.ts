import { z } from 'zod';
import { sampleSchema, type Sample } from '../../../common/measurement/reading';
import { decayPointSchema, vacuumTestSchema, type VacuumTest } from '../../../common/measurement/vacuumTest';
import type { Range } from '../../../common/range';
import { timestampSchema } from '../../../common/records/recordFields';
import { classifyDecay } from './classifyDecay';
import { appendSample, isCorrection, startSeries } from './vacuumSeries';

export const THRESHOLD_LIMITS_MICRONS: Range = { min: 50, max: 10_000 };
/** A test shorter than 5 minutes can end before even a large leak reaches the limit. */
export const DECAY_DURATIONS_SECONDS = [5, 10, 15, 20, 30, 60].map((minutes) => minutes * 60);

const vacuumSeriesSchema = z.object({
  startedAt: timestampSchema,
  points: z.array(decayPointSchema),
  lastSample: sampleSchema,
});
export type VacuumSeries = z.infer<typeof vacuumSeriesSchema>;

/** The state of the vacuum gauge screen. It is part of the measurement draft. */
export const evacuationSchema = vacuumTestSchema
  .pick({ targetMicrons: true, limitMicrons: true, durationSeconds: true })
  .extend({ trend: vacuumSeriesSchema.nullable(), decay: vacuumSeriesSchema.nullable() });
export type Evacuation = z.infer<typeof evacuationSchema>;

export const INITIAL_EVACUATION: Evacuation = {
  targetMicrons: 500,
  limitMicrons: 1000,
  durationSeconds: 600,
  trend: null,
  decay: null,
};

/** Returns null while no decay test has an outcome. */
export function getCompletedTest({
  decay,
  targetMicrons,
  limitMicrons,
  durationSeconds,
}: Evacuation): VacuumTest | null {
  const outcome = decay && classifyDecay(decay.points, { limitMicrons, durationSeconds });
  if (!outcome) {
    return null;
  }
  return {
    startedAt: decay.startedAt,
    points: decay.points,
    targetMicrons,
    limitMicrons,
    durationSeconds,
    outcome,
  };
}

/** Adds `sample` to the trend and to a running decay test. A completed test accepts only a correction. */
export function recordSample(evacuation: Evacuation, sample: Sample): Evacuation {
  const { trend, decay } = evacuation;
  const acceptsSample = decay && (!getCompletedTest(evacuation) || isCorrection(decay, sample));
  return {
    ...evacuation,
    trend: trend ? appendSample(trend, sample) : startSeries(sample, sample.capturedAt),
    decay: acceptsSample ? appendSample(decay, sample) : decay,
  };
}
