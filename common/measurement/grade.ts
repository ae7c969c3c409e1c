import { z } from 'zod';
import { rangeSchema } from '../range';
import { slotSchema } from './slots';

/** Values derived from the readings. null: an input is missing, stale or outside the PT table. */
export const signalsSchema = z.object({
  saturatedSuctionC: z.number().nullable(),
  saturatedLiquidC: z.number().nullable(),
  superheatK: z.number().nullable(),
  subcoolingK: z.number().nullable(),
  evaporatorTdK: z.number().nullable(),
  condenserTdK: z.number().nullable(),
  approachK: z.number().nullable(),
  airSplitK: z.number().nullable(),
  compressionRatio: z.number().nullable(),
  returnWetBulbC: z.number().nullable(),
});
export type Signals = z.infer<typeof signalsSchema>;

export const measurementGradeSchema = z.enum(['low', 'slightly_low', 'on_target', 'slightly_high', 'high']);
export type MeasurementGrade = z.infer<typeof measurementGradeSchema>;

/** Superheat or subcooling against its healthy range. */
export const gradedSignalSchema = z.object({
  grade: measurementGradeSchema,
  normalRangeK: rangeSchema,
  targetK: z.number().nullable().describe('null: graded against a normal range that has no target'),
  isTargetAssumed: z.boolean(),
});
export type GradedSignal = z.infer<typeof gradedSignalSchema>;

export const chargeDirectionSchema = measurementGradeSchema.describe(
  'The amount of refrigerant that the grade implies: low is too little, high is too much',
);
export type ChargeDirection = z.infer<typeof chargeDirectionSchema>;

export const notGradedReasonSchema = z.enum(['refrigeration', 'missing_inputs']);
export type NotGradedReason = z.infer<typeof notGradedReasonSchema>;

export const chargeGradeSchema = z.discriminatedUnion('chargeGraded', [
  z.object({ chargeGraded: z.literal(true), chargeDirection: chargeDirectionSchema }),
  z.object({
    chargeGraded: z.literal(false),
    reason: notGradedReasonSchema,
    missingSlots: z.array(slotSchema).max(slotSchema.options.length),
  }),
]);
export type ChargeGrade = z.infer<typeof chargeGradeSchema>;

export const chargeAdviceSchema = z.enum(['add', 'remove', 'none']);
export type ChargeAdvice = z.infer<typeof chargeAdviceSchema>;
