import { z } from 'zod';
import { rangeSchema } from '../range';

export const faultCodeSchema = z.enum([
  'undercharge',
  'overcharge',
  'low_evaporator_airflow',
  'low_condenser_airflow',
  'liquid_line_restriction',
  'non_condensables',
  'valve_leakage',
  'metering_overfeed',
]);
export type FaultCode = z.infer<typeof faultCodeSchema>;

export const chosenFaultSchema = z
  .enum([...faultCodeSchema.options, 'no_fault', 'other'])
  .describe("The technician's decision. With `other`, chosenFaultText names the fault.");
export type ChosenFault = z.infer<typeof chosenFaultSchema>;

export const faultRankSchema = z.object({ rank: z.int().min(1), faultCode: faultCodeSchema });
export type FaultRank = z.infer<typeof faultRankSchema>;

export const checkAnswersSchema = z.partialRecord(z.string(), z.enum(['yes', 'no']));
export type CheckAnswers = z.infer<typeof checkAnswersSchema>;

/** Normal bands derived from the healthy reading sets of one unit in one mode. */
export const unitBaselineSchema = z.object({
  healthySetCount: z.int().min(0),
  evaporatorTdK: rangeSchema.nullable(),
  condenserTdK: rangeSchema.nullable(),
  approachK: rangeSchema.nullable(),
});
export type UnitBaseline = z.infer<typeof unitBaselineSchema>;
