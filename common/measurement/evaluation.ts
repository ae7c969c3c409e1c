import { z } from 'zod';
import { idSchema } from '../records/recordFields';
import { ambiguitySchema, diagnosisStatusSchema, faultCodeSchema, faultRankSchema } from './diagnosis';
import {
  chargeAdviceSchema,
  chargeGradeSchema,
  gradedSignalSchema,
  inputErrorSchema,
  missingSlotsSchema,
  signalsSchema,
  warningCodeSchema,
  withheldAdviceSchema,
} from './grade';
import { SLOTS } from './slots';

/** The result of grading and ranking. It is stored with its set, so every reader sees the same result. */
export const evaluationSchema = z.object({
  engineVersion: z.int().min(1),
  inputReadingIds: z.array(idSchema).max(SLOTS.length).describe('The current readings at evaluation'),
  signals: signalsSchema,
  inputErrors: z.array(inputErrorSchema).max(inputErrorSchema.options.length),
  warnings: z.array(warningCodeSchema).max(warningCodeSchema.options.length),
  targetSuperheatK: z
    .number()
    .nullable()
    .describe('The valid target of a fixed-orifice system, also before superheat is measured'),
  superheat: gradedSignalSchema.nullable(),
  subcooling: gradedSignalSchema.nullable(),
  grade: chargeGradeSchema,
  chargeAdvice: chargeAdviceSchema,
  withheldAdvice: withheldAdviceSchema.nullable().describe('Why an off-target charge has no chargeAdvice'),
  diagnosisStatus: diagnosisStatusSchema,
  faultRanks: z.array(faultRankSchema).max(faultCodeSchema.options.length),
  ambiguity: ambiguitySchema.nullable(),
  missingDiagnosisSlots: missingSlotsSchema.describe('Missing or stale readings that fault ranking uses'),
});
export type Evaluation = z.infer<typeof evaluationSchema>;
