import { z } from 'zod';
import type { Range } from '../range';
import { createTextSchema } from '../text';
import { FAHRENHEIT_PER_KELVIN } from '../units/units';

export const systemTypeSchema = z.enum([
  'comfort_cooling',
  'heat_pump_cooling',
  'heat_pump_heating',
  'refrigeration',
]);
export type SystemType = z.infer<typeof systemTypeSchema>;

export const meteringSchema = z.enum(['txv', 'fixed_orifice']);
export type Metering = z.infer<typeof meteringSchema>;

export const efficiencyClassSchema = z.enum([
  'seer_below_10',
  'seer_10_to_12',
  'seer_13_to_15',
  'seer_16_plus',
]);
export type EfficiencyClass = z.infer<typeof efficiencyClassSchema>;

export const ELEVATION_LIMITS_M: Range = { min: -400, max: 5000 };
export const TARGET_LIMITS_K: Range = { min: 0, max: 25 };

export const refrigerantIdSchema = createTextSchema(20).min(1).describe('ASHRAE designation, such as R-410A');
export const targetKSchema = z.number().min(TARGET_LIMITS_K.min).max(TARGET_LIMITS_K.max);

/** The properties of the measured system that grading depends on. */
export const systemSetupSchema = z.object({
  systemType: systemTypeSchema,
  metering: meteringSchema,
  refrigerantId: refrigerantIdSchema,
  elevationM: z.number().min(ELEVATION_LIMITS_M.min).max(ELEVATION_LIMITS_M.max),
  targetSubcoolingK: targetKSchema.nullable().describe('From the nameplate or heating chart. null: assumed.'),
  targetSuperheatK: targetKSchema.nullable().describe('From the heating chart of a fixed-orifice heat pump'),
  efficiencyClass: efficiencyClassSchema.nullable(),
  isInverterOutsideTestMode: z.boolean(),
});
export type SystemSetup = z.infer<typeof systemSetupSchema>;

/** 10 °F, which displays as 5.6 K. */
export const ASSUMED_TARGET_SUBCOOLING_K = 10 / FAHRENHEIT_PER_KELVIN;

export type OperatingMode = 'cooling' | 'heating';

export function getOperatingMode(systemType: SystemType): OperatingMode {
  return systemType === 'heat_pump_heating' ? 'heating' : 'cooling';
}
