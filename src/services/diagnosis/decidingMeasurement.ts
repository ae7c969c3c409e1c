import { isAnswerableCheck, type AnswerableCheckCode } from '../../../common/measurement/checks';
import type { CheckAnswers, FaultCode } from '../../../common/measurement/diagnosis';
import { getConfirmingTest, getFaultChecks, sortByEffort, type SystemKind } from './faultChecks';

/** Pairs that the readings often cannot separate. A row counts only where its check applies to the system. */
const PAIR_MEASUREMENTS: readonly [FaultCode, FaultCode, AnswerableCheckCode][] = [
  ['overcharge', 'non_condensables', 'standing_pressure'],
  ['low_condenser_airflow', 'non_condensables', 'standing_pressure'],
  ['overcharge', 'low_condenser_airflow', 'condenser_air_rise'],
  ['overcharge', 'low_condenser_airflow', 'indoor_airflow'],
  ['overcharge', 'low_evaporator_airflow', 'indoor_airflow'],
  ['undercharge', 'low_condenser_airflow', 'subcooling_after_cleaning'],
  ['undercharge', 'liquid_line_restriction', 'drier_temperature_drop'],
  ['low_evaporator_airflow', 'liquid_line_restriction', 'air_split'],
  ['low_evaporator_airflow', 'liquid_line_restriction', 'coil_outlet_superheat'],
  ['valve_leakage', 'metering_overfeed', 'discharge_line_temperature'],
];

/**
 * Returns the first unanswered of: the pair's own measurement, the quickest confirming test, and the other
 * checks by effort. When every check is answered, it returns a confirming test to repeat.
 */
export function chooseDecidingMeasurement(
  tiedFaults: readonly [FaultCode, ...FaultCode[]],
  system: SystemKind,
  checkAnswers: CheckAnswers,
): AnswerableCheckCode {
  const checks = tiedFaults
    .flatMap((faultCode) => getFaultChecks(faultCode, system))
    .filter(isAnswerableCheck);
  const pairMeasurements = PAIR_MEASUREMENTS.filter(
    ([firstFault, secondFault, checkCode]) =>
      checks.includes(checkCode) &&
      tiedFaults.every((fault) => fault === firstFault || fault === secondFault),
  ).map(([, , checkCode]) => checkCode);
  const confirmingTests = tiedFaults.map((faultCode) => getConfirmingTest(faultCode, system.systemType));

  const quickestConfirmingTest = sortByEffort(confirmingTests).slice(0, 1);
  const candidates = [...pairMeasurements, ...quickestConfirmingTest, ...sortByEffort(checks)];
  return (
    candidates.find((checkCode) => checkAnswers[checkCode] === undefined) ??
    getConfirmingTest(tiedFaults[0], system.systemType)
  );
}
