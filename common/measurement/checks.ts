import { z } from 'zod';
import { createCodeSchema } from './codeSchema';

/** Ordered by duration: up to 10 minutes, up to 1 hour, more than 1 hour. */
export const EFFORTS = ['quick', 'medium', 'long'] as const;
export type Effort = (typeof EFFORTS)[number];

/** Checks with an observable outcome. Each description states what the answer `yes` means. */
const ANSWERABLE_CHECKS = {
  oil_at_joints: ['quick', 'Oil is visible at a joint or valve core'],
  leak_search: ['medium', 'An electronic leak search finds a leak'],
  subcooling_after_cleaning: ['medium', 'Subcooling is still low with a clean condenser coil'],
  charge_weight_low: ['long', 'The recovered charge weighs less than specified'],
  recent_top_up: ['quick', 'Refrigerant was added without weighing'],
  charge_weight_high: ['long', 'The recovered charge weighs more than specified'],
  filter_and_registers: ['quick', 'The filter, registers or indoor coil are blocked or iced'],
  static_pressure: ['quick', 'External static pressure is above the rated maximum'],
  air_split: ['quick', 'The air split is more than 1.7 K above its target'],
  indoor_airflow: ['medium', 'Indoor airflow is below 300 cfm per ton (40 L/s per kW)'],
  blower_and_coil: ['medium', 'The blower wheel or indoor coil is fouled'],
  outdoor_coil_face: ['quick', 'The outdoor coil is fouled, frosted or obstructed'],
  outdoor_fan: ['quick', 'An outdoor fan is stopped or slow, or its capacitor is weak'],
  condenser_air_rise: ['quick', 'Air warms by more than 13.9 K across the condenser'],
  coil_outlet_superheat: ['medium', 'Superheat at the outdoor coil outlet is normal after a defrost'],
  defrost_cycle: ['medium', 'A forced defrost fails to clear the outdoor coil'],
  drier_temperature_drop: ['quick', 'The liquid cools by more than 1.7 K across the filter drier'],
  service_valves_and_kinks: ['quick', 'A service valve is partly closed or the liquid line is kinked'],
  txv_warm_bulb: ['medium', 'The TXV fails to open when its bulb is warmed'],
  circuit_opened: ['quick', 'The circuit was opened without a verified evacuation'],
  standing_pressure: ['medium', 'Saturation at standing pressure is more than 2 K above air temperature'],
  compressor_current: ['quick', 'Compressor current at full speed is well below the data sheet'],
  discharge_line_temperature: ['quick', 'The discharge line is hotter than normal for the conditions'],
  reversing_valve_temperature: ['quick', 'Suction gas warms by more than 1.7 K across the reversing valve'],
  compressor_map: ['medium', 'The compressor falls short of its performance map'],
  txv_bulb_mounting: ['quick', 'The TXV bulb is loose or uninsulated'],
  txv_cold_bulb: ['medium', 'The TXV fails to close when its bulb is cooled'],
  check_valve: ['medium', 'The check valve passes refrigerant around the TXV'],
} as const;

/** Checks that are a precaution or a repair, and take no answer. */
const ACTION_CHECKS = {
  verify_target_and_airflow: ['quick', 'Verify the charging target and the airflow'],
  repair_leak_and_recharge: ['long', 'Pressure test, repair, evacuate and weigh in the charge'],
  verify_coils_and_fans: ['quick', 'Verify that both coils are clean and every fan runs'],
  recover_in_steps: ['medium', 'Recover refrigerant in small weighed steps and measure again'],
  clean_coil_and_correct_ducts: ['long', 'Clean the indoor coil and correct the ducts'],
  wash_outdoor_coil: ['medium', 'Wash the outdoor coil'],
  repair_outdoor_airflow: ['long', 'Replace the fan motor, or separate and clean a multi-row coil'],
  locate_restriction: ['quick', 'Compare liquid temperature at the service valve and the metering device'],
  replace_restricted_part: ['long', 'Replace the filter drier or metering device'],
  evacuate_and_recharge: ['long', 'Recover, replace the filter drier, evacuate and recharge'],
  replace_valve_or_compressor: ['long', 'Replace the leaking valve or the compressor'],
  replace_metering_device: ['long', 'Replace the metering device'],
} as const;

const CHECKS = { ...ANSWERABLE_CHECKS, ...ACTION_CHECKS };

export type AnswerableCheckCode = keyof typeof ANSWERABLE_CHECKS;
export type CheckCode = keyof typeof CHECKS;

function describeChecks<TCode extends CheckCode>(
  checks: Record<TCode, readonly [Effort, string]>,
): Record<TCode, string> {
  const entries = Object.entries<readonly [Effort, string]>(checks).map(([code, [effort, description]]) => [
    code,
    `${description} (${effort})`,
  ]);
  return Object.fromEntries(entries) as Record<TCode, string>;
}

export const answerableCheckCodeSchema = createCodeSchema(
  'A check that takes an answer, with the finding that the answer `yes` reports',
  describeChecks(ANSWERABLE_CHECKS),
);

export const checkCodeSchema = createCodeSchema(
  'A next check and its effort: quick is up to 10 minutes, medium up to 1 hour, long more than 1 hour',
  describeChecks(CHECKS),
);

export const checkAnswerSchema = z
  .enum(['yes', 'no'])
  .describe('`yes` supports the fault that the check belongs to, and `no` opposes it');
export type CheckAnswer = z.infer<typeof checkAnswerSchema>;

export function getCheckEffort(checkCode: CheckCode): Effort {
  const [effort] = CHECKS[checkCode];
  return effort;
}

export function isAnswerableCheck(checkCode: CheckCode): checkCode is AnswerableCheckCode {
  return checkCode in ANSWERABLE_CHECKS;
}
