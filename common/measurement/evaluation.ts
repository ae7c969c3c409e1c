import { z } from 'zod';
import { idSchema } from '../records/recordFields';
import { faultCodeSchema, faultRankSchema } from './diagnosis';
import { chargeAdviceSchema, chargeGradeSchema, gradedSignalSchema, signalsSchema } from './grade';
import { SLOTS } from './slots';

/** The result of grading and ranking. It is stored with its set, so every reader sees the same result. */
export const evaluationSchema = z.object({
  engineVersion: z.int().min(1),
  inputReadingIds: z.array(idSchema).max(SLOTS.length).describe('The current readings at evaluation'),
  signals: signalsSchema,
  superheat: gradedSignalSchema.nullable(),
  subcooling: gradedSignalSchema.nullable(),
  grade: chargeGradeSchema,
  chargeAdvice: chargeAdviceSchema,
  faultRanks: z.array(faultRankSchema).max(faultCodeSchema.options.length),
});
export type Evaluation = z.infer<typeof evaluationSchema>;
