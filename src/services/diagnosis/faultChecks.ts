import {
  EFFORTS,
  getCheckEffort,
  type AnswerableCheckCode,
  type CheckCode,
} from '../../../common/measurement/checks';
import { locateFault, type FaultCode, type LocatedFault } from '../../../common/measurement/diagnosis';
import { getOperatingMode, type SystemSetup, type SystemType } from '../../../common/measurement/systemSetup';

export type SystemKind = Pick<SystemSetup, 'systemType' | 'metering'>;

/** Each check belongs to exactly one fault, so any answer to it moves that fault and no other. */
const FAULT_CHECKS: Record<LocatedFault, readonly CheckCode[]> = {
  undercharge: [
    'oil_at_joints',
    'verify_target_and_airflow',
    'leak_search',
    'subcooling_after_cleaning',
    'charge_weight_low',
    'repair_leak_and_recharge',
  ],
  overcharge: ['recent_top_up', 'verify_coils_and_fans', 'recover_in_steps', 'charge_weight_high'],
  low_indoor_airflow: [
    'filter_and_registers',
    'static_pressure',
    'air_split',
    'indoor_airflow',
    'blower_and_coil',
    'clean_coil_and_correct_ducts',
  ],
  low_outdoor_airflow: [
    'outdoor_coil_face',
    'outdoor_fan',
    'condenser_air_rise',
    'defrost_cycle',
    'coil_outlet_superheat',
    'wash_outdoor_coil',
    'repair_outdoor_airflow',
  ],
  liquid_line_restriction: [
    'drier_temperature_drop',
    'service_valves_and_kinks',
    'locate_restriction',
    'txv_warm_bulb',
    'replace_restricted_part',
  ],
  non_condensables: ['circuit_opened', 'standing_pressure', 'evacuate_and_recharge'],
  valve_leakage: [
    'compressor_current',
    'discharge_line_temperature',
    'reversing_valve_temperature',
    'compressor_map',
    'replace_valve_or_compressor',
  ],
  metering_overfeed: ['txv_bulb_mounting', 'txv_cold_bulb', 'check_valve', 'replace_metering_device'],
};

/** The most direct test of each fault. */
const CONFIRMING_TESTS: Record<LocatedFault, AnswerableCheckCode> = {
  undercharge: 'charge_weight_low',
  overcharge: 'charge_weight_high',
  low_indoor_airflow: 'indoor_airflow',
  low_outdoor_airflow: 'outdoor_coil_face',
  liquid_line_restriction: 'drier_temperature_drop',
  non_condensables: 'standing_pressure',
  valve_leakage: 'compressor_current',
  metering_overfeed: 'txv_cold_bulb',
};

const isCooling = ({ systemType }: SystemKind): boolean => getOperatingMode(systemType) === 'cooling';
export const isHeating = ({ systemType }: SystemKind): boolean => getOperatingMode(systemType) === 'heating';
const isHeatPump = ({ systemType }: SystemKind): boolean => systemType.startsWith('heat_pump');
const hasTxv = ({ metering }: SystemKind): boolean => metering === 'txv';

/** A check without an entry applies to every system. */
const CHECK_CONDITIONS: Partial<Record<CheckCode, (system: SystemKind) => boolean>> = {
  subcooling_after_cleaning: hasTxv,
  txv_warm_bulb: hasTxv,
  air_split: isCooling,
  condenser_air_rise: isCooling,
  defrost_cycle: isHeating,
  coil_outlet_superheat: isHeating,
  reversing_valve_temperature: isHeatPump,
  check_valve: isHeatPump,
};

/** Returns the checks that apply to `system`, quickest first. */
export function getFaultChecks(faultCode: FaultCode, system: SystemKind): CheckCode[] {
  const checks = FAULT_CHECKS[locateFault(faultCode, system.systemType)];
  return sortByEffort(checks.filter((checkCode) => CHECK_CONDITIONS[checkCode]?.(system) ?? true));
}

export function getConfirmingTest(faultCode: FaultCode, systemType: SystemType): AnswerableCheckCode {
  return CONFIRMING_TESTS[locateFault(faultCode, systemType)];
}

export function sortByEffort<TCode extends CheckCode>(checkCodes: readonly TCode[]): TCode[] {
  return EFFORTS.flatMap((effort) => checkCodes.filter((checkCode) => getCheckEffort(checkCode) === effort));
}
