import { z } from 'zod';
import { rangeSchema } from '../range';
import { answerableCheckCodeSchema, checkAnswerSchema, checkCodeSchema } from './checks';
import { createCodeSchema } from './codeSchema';
import { getOperatingMode, type SystemType } from './systemSetup';

/** Above the number of signals plus the checks of any one fault. */
const MAX_FAULT_LIST_LENGTH = 16;

export const faultCodeSchema = createCodeSchema('A fault that the app can rank', {
  undercharge: 'Too little refrigerant',
  overcharge: 'Too much refrigerant',
  low_evaporator_airflow: 'Low airflow over the indoor coil in cooling, or the outdoor coil in heating',
  low_condenser_airflow: 'Low airflow over the outdoor coil in cooling, or the indoor coil in heating',
  liquid_line_restriction: 'A restricted liquid line, filter drier or metering device',
  non_condensables: 'Air or nitrogen in the refrigerant circuit',
  valve_leakage: 'Internal leakage in the compressor or the reversing valve',
  metering_overfeed: 'A TXV or EEV that passes too much refrigerant',
});
export type FaultCode = z.infer<typeof faultCodeSchema>;

/** A fault as a technician names it: the airflow faults by the location of the coil, not by its role. */
export type LocatedFault =
  | Exclude<FaultCode, 'low_evaporator_airflow' | 'low_condenser_airflow'>
  | 'low_indoor_airflow'
  | 'low_outdoor_airflow';

export function locateFault(faultCode: FaultCode, systemType: SystemType): LocatedFault {
  const isCooling = getOperatingMode(systemType) === 'cooling';
  switch (faultCode) {
    case 'low_evaporator_airflow':
      return isCooling ? 'low_indoor_airflow' : 'low_outdoor_airflow';
    case 'low_condenser_airflow':
      return isCooling ? 'low_outdoor_airflow' : 'low_indoor_airflow';
    default:
      return faultCode;
  }
}

export const chosenFaultSchema = z
  .enum([...faultCodeSchema.options, 'no_fault', 'other'])
  .describe("The technician's decision. With `other`, chosenFaultText names the fault.");
export type ChosenFault = z.infer<typeof chosenFaultSchema>;

const signalStateSchema = createCodeSchema('A signal against its normal band', {
  superheat_low: 'Superheat is below its band',
  superheat_normal: 'Superheat is inside its band',
  superheat_high: 'Superheat is above its band',
  subcooling_low: 'Subcooling is below its band',
  subcooling_normal: 'Subcooling is inside its band',
  subcooling_high: 'Subcooling is above its band',
  evaporator_td_low: 'Evaporator TD is below its band: suction pressure is high for the entering air',
  evaporator_td_normal: 'Evaporator TD is inside its band',
  evaporator_td_high: 'Evaporator TD is above its band: suction pressure is low for the entering air',
  condenser_td_low: 'Condenser TD is below its band: head pressure is low for the entering air',
  condenser_td_normal: 'Condenser TD is inside its band',
  condenser_td_high: 'Condenser TD is above its band: head pressure is high for the entering air',
  approach_low: 'Approach is below its band',
  approach_normal: 'Approach is inside its band',
  approach_high: 'Approach is above its band',
});
export type SignalState = z.infer<typeof signalStateSchema>;

const signalEvidenceSchema = z.object({
  code: signalStateSchema,
  valueK: z.number().describe('The measured value of the signal'),
});
export type SignalEvidence = z.infer<typeof signalEvidenceSchema>;

const answerEvidenceSchema = z.object({ code: answerableCheckCodeSchema, answer: checkAnswerSchema });
export type AnswerEvidence = z.infer<typeof answerEvidenceSchema>;

const evidenceSchema = z.union([signalEvidenceSchema, answerEvidenceSchema]);
export type Evidence = z.infer<typeof evidenceSchema>;

export const faultRankSchema = z.object({
  rank: z.int().min(1).describe('1 is the most likely. Tied faults share a rank.'),
  faultCode: faultCodeSchema,
  forEvidence: z.array(evidenceSchema).max(MAX_FAULT_LIST_LENGTH),
  againstEvidence: z.array(evidenceSchema).max(MAX_FAULT_LIST_LENGTH),
  checks: z.array(checkCodeSchema).max(MAX_FAULT_LIST_LENGTH).describe('Sorted by effort, quickest first'),
});
export type FaultRank = z.infer<typeof faultRankSchema>;

export const ambiguitySchema = z.object({
  faultCodes: z
    .array(faultCodeSchema)
    .min(2)
    .max(faultCodeSchema.options.length)
    .describe('The faults that are tied for first place'),
  decidingMeasurement: answerableCheckCodeSchema,
});
export type Ambiguity = z.infer<typeof ambiguitySchema>;

export const diagnosisStatusSchema = createCodeSchema('The outcome of fault ranking', {
  faults_ranked: 'faultRanks lists at least one fault',
  no_fault: 'The readings show no fault. Mild faults are not detectable.',
  insufficient_readings: 'The readings give no signal to score',
  not_ranked: 'The system is refrigeration or transcritical, or inputErrors is not empty',
});
export type DiagnosisStatus = z.infer<typeof diagnosisStatusSchema>;

export const checkAnswersSchema = z.partialRecord(answerableCheckCodeSchema, checkAnswerSchema);
export type CheckAnswers = z.infer<typeof checkAnswersSchema>;

/** Normal bands derived from the healthy reading sets of one unit in one mode. */
export const unitBaselineSchema = z
  .object({
    healthySetCount: z.int().min(0),
    evaporatorTdK: rangeSchema.nullable(),
    condenserTdK: rangeSchema.nullable(),
    approachK: rangeSchema.nullable(),
  })
  .describe("The range of the unit's healthy values, widened by 2.8 K. null: the general band applies.");
export type UnitBaseline = z.infer<typeof unitBaselineSchema>;
