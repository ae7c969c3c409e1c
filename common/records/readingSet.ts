import { z } from 'zod';
import { checkAnswersSchema, chosenFaultSchema, unitBaselineSchema } from '../measurement/diagnosis';
import { evaluationSchema } from '../measurement/evaluation';
import { readingSchema } from '../measurement/reading';
import { systemSetupSchema, type SystemSetup } from '../measurement/systemSetup';
import { vacuumTestSchema } from '../measurement/vacuumTest';
import { createTextSchema, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../text';
import { idSchema, recordFieldsSchema } from './recordFields';

export const MAX_COIL_COUNT = 12;
export const MAX_READING_COUNT = 500;

/** One measurement of one coil. It syncs as a single record with its readings and evaluation. */
export const readingSetSchema = z.object({
  ...recordFieldsSchema.shape,
  ...systemSetupSchema.shape,
  siteId: idSchema.nullable(),
  equipmentId: idSchema.nullable(),
  label: createTextSchema(MAX_NAME_LENGTH),
  coilIndex: z.int().min(1).max(MAX_COIL_COUNT),
  coilName: createTextSchema(MAX_NAME_LENGTH).describe('Empty unless the set is one of several coils'),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  chosenFault: chosenFaultSchema.nullable(),
  chosenFaultText: createTextSchema(MAX_NAME_LENGTH),
  isSteadyState: z.boolean().nullable().describe('Whether the probe trends were steady. null: typed values.'),
  isHealthy: z.boolean().describe("The technician marked this set as part of the unit's baseline"),
  unitBaseline: unitBaselineSchema.nullable(),
  checkAnswers: checkAnswersSchema,
  vacuumTest: vacuumTestSchema.nullable(),
  readings: z.array(readingSchema).max(MAX_READING_COUNT),
  evaluation: evaluationSchema,
});
export type ReadingSet = z.infer<typeof readingSetSchema>;

/** The fields of a reading set that its evaluation depends on. */
export type EvaluationInput = SystemSetup &
  Pick<ReadingSet, 'readings' | 'checkAnswers' | 'isSteadyState' | 'unitBaseline'>;
