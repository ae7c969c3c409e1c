import { z } from 'zod';
import { rangeSchema } from '../range';
import { createCodeSchema } from './codeSchema';
import { faultCodeSchema } from './diagnosis';
import { SLOTS, slotSchema } from './slots';

const signalSchema = z.number().nullable();

export const signalsSchema = z
  .object({
    saturatedSuctionC: signalSchema.describe('Dew point at suction pressure'),
    saturatedLiquidC: signalSchema.describe('Bubble point at liquid pressure'),
    superheatK: signalSchema.describe('Suction line minus saturatedSuctionC'),
    subcoolingK: signalSchema.describe('saturatedLiquidC minus liquid line'),
    evaporatorTdK: signalSchema.describe('Air entering the evaporator minus saturatedSuctionC'),
    condenserTdK: signalSchema.describe('saturatedLiquidC minus air entering the condenser'),
    approachK: signalSchema.describe('Liquid line minus air entering the condenser'),
    airSplitK: signalSchema.describe('Return minus supply air in cooling, and the reverse in heating'),
    compressionRatio: signalSchema.describe('Liquid pressure divided by suction pressure, both absolute'),
    returnWetBulbC: signalSchema.describe('Measured, or derived from RH at standard pressure'),
  })
  .describe('Values derived from the readings. null: an input is missing, stale or outside the PT table.');
export type Signals = z.infer<typeof signalsSchema>;

const measurementGradeSchema = createCodeSchema('A value against its target or normal range', {
  low: 'More than 3.3 K below the target, or below a range that has no target',
  slightly_low: 'More than 1.7 K and at most 3.3 K below the target',
  on_target: 'Within 1.7 K of the target, or inside a range that has no target',
  slightly_high: 'More than 1.7 K and at most 3.3 K above the target',
  high: 'More than 3.3 K above the target, or above a range that has no target',
});
export type MeasurementGrade = z.infer<typeof measurementGradeSchema>;

/** Superheat or subcooling against its healthy range. */
export const gradedSignalSchema = z.object({
  grade: measurementGradeSchema,
  normalRangeK: rangeSchema,
  targetK: z.number().nullable().describe('null: graded against a normal range that has no target'),
  isTargetAssumed: z.boolean().describe('The target is the default, not a value from the unit'),
});
export type GradedSignal = z.infer<typeof gradedSignalSchema>;

const chargeDirectionSchema = measurementGradeSchema.describe(
  'The amount of refrigerant that the grade implies: low is too little, high is too much',
);
export type ChargeDirection = z.infer<typeof chargeDirectionSchema>;

const INPUT_ERRORS = {
  unknown_refrigerant: 'The app has no PT table for refrigerantId',
  suction_above_critical: "Suction pressure is above the refrigerant's critical pressure",
  liquid_above_critical: "Liquid pressure is above the refrigerant's critical pressure",
  suction_outside_table: 'Suction pressure is outside the PT table',
  liquid_outside_table: 'Liquid pressure is outside the PT table',
  equal_pressures: 'Suction and liquid pressure are equal or nearly equal',
  reversed_pressures: 'Suction pressure is above liquid pressure',
  negative_superheat: 'Superheat is below −1.5 K',
  negative_subcooling: 'Subcooling is below −1.5 K',
};

export const inputErrorSchema = createCodeSchema('Readings that no running system gives', INPUT_ERRORS);
export type InputError = z.infer<typeof inputErrorSchema>;

export const notGradedReasonSchema = createCodeSchema('Why the charge is not graded', {
  refrigeration: 'Refrigeration systems are not graded',
  ...INPUT_ERRORS,
  transcritical: 'The R-744 high side is above the critical pressure',
  inverter_outside_test_mode: 'An inverter unit or mini-split is outside its test mode',
  low_outdoor_temperature: 'Cooling with outdoor air below 55 °F',
  missing_heating_target: 'A fixed-orifice system in heating has no targetSuperheatK',
  wet_bulb_above_dry_bulb: 'Return wet bulb is above return dry bulb, so there is no target superheat',
  target_out_of_chart_range:
    'Target superheat is below 5 °F, outdoor air is above 115 °F or wet bulb is outside 50–76 °F',
  missing_inputs: 'The readings in missingSlots are missing or stale',
});
export type NotGradedReason = z.infer<typeof notGradedReasonSchema>;

export const missingSlotsSchema = z.array(slotSchema).max(SLOTS.length);

export const chargeGradeSchema = z.discriminatedUnion('chargeGraded', [
  z.object({ chargeGraded: z.literal(true), chargeDirection: chargeDirectionSchema }),
  z.object({
    chargeGraded: z.literal(false),
    reason: notGradedReasonSchema,
    missingSlots: missingSlotsSchema.describe('`return_rh` stands for either humidity slot'),
  }),
]);
export type ChargeGrade = z.infer<typeof chargeGradeSchema>;

export const chargeAdviceSchema = createCodeSchema('Advice on the charge. It is stricter than the grade.', {
  add: 'Add refrigerant',
  remove: 'Remove refrigerant',
  none: 'Do not change the charge on these readings',
});
export type ChargeAdvice = z.infer<typeof chargeAdviceSchema>;

export const withheldAdviceSchema = z.discriminatedUnion('reason', [
  z.object({
    reason: z.literal('missing_inputs').describe('Advice needs the readings in missingSlots'),
    missingSlots: missingSlotsSchema,
  }),
  z.object({
    reason: z.literal('other_fault').describe('faultCode ranks first, or the answered checks support it'),
    faultCode: faultCodeSchema,
  }),
  z.object({
    reason: createCodeSchema('A reason that needs no further detail', {
      not_steady_state: 'The probe readings were still changing',
      ambiguous: 'Several faults are tied for first place',
      assumed_target: 'The deviation is slight and the target subcooling is assumed',
      assumed_heating_target: 'The target subcooling is assumed and the system is heating',
      no_charge_fault: 'The other signals or the weighed charge do not support a charge fault',
    }),
  }),
]);
export type WithheldAdvice = z.infer<typeof withheldAdviceSchema>;

export const warningCodeSchema = createCodeSchema('A condition to know about, whatever the grade', {
  dry_ice: 'An R-744 pressure is in the band where dry ice forms',
  transcritical: 'The R-744 high side is above the critical pressure, so it has no subcooling',
  wet_bulb_above_dry_bulb: 'Return wet bulb is above return dry bulb and is not used',
  superheat_near_zero: 'Superheat is within 1.5 K of zero, so liquid may reach the compressor',
  coil_below_freezing: 'The indoor coil evaporates below 0 °C in cooling',
  high_condensing_temperature: 'The condensing temperature is above 60 °C',
  return_air_out_of_range: 'Return air is outside 21–27 °C in cooling',
  liquid_below_ambient: 'The liquid line is more than 1.5 K colder than the air entering the condenser',
});
export type WarningCode = z.infer<typeof warningCodeSchema>;
