import { checkCodeSchema, isAnswerableCheck } from '../../../common/measurement/checks';
import { faultCodeSchema } from '../../../common/measurement/diagnosis';
import { evaluateSignals } from '../../../tests/support/buildReadingSetFromSignals';
import { chooseDecidingMeasurement } from './decidingMeasurement';
import { createCandidate } from './faultCandidates';
import { getFaultChecks } from './faultChecks';
import { FAULT_RULES } from './faultRules';
import { rankCandidates } from './rankFaults';

const COOLING = { systemType: 'comfort_cooling', metering: 'txv' };
const HEATING = { systemType: 'heat_pump_heating', metering: 'txv' };
const SYSTEMS = [COOLING, HEATING].flatMap((system) => [system, { ...system, metering: 'fixed_orifice' }]);
const ANSWERS = ['yes', 'no'];

/** A low, normal and high value of each signal, in both modes. */
const SIGNAL_GRID = [0, 6.7, 18].flatMap((superheatK) =>
  [1, 5.6, 13].flatMap((subcoolingK) =>
    [2, 14, 25].flatMap((evaporatorTdK) =>
      [5, 9, 14, 18, 27].map((condenserTdK) => ({ superheatK, subcoolingK, evaporatorTdK, condenserTdK })),
    ),
  ),
);

describe.each(SYSTEMS)('$systemType with $metering', (system) => {
  const rules = FAULT_RULES[system.metering];
  const rulePairs = rules.flatMap((rule, index) =>
    rules.slice(index + 1).map((otherRule) => [rule, otherRule]),
  );

  it.each(ANSWERS)('separates every tied pair of faults with the answer "%s"', (answer) => {
    const unseparatedPairs = rulePairs.filter((pair) => {
      const checkCode = chooseDecidingMeasurement(
        pair.map(({ faultCode }) => faultCode),
        system,
        {},
      );
      const candidates = pair.map((rule) => createCandidate(rule, [], system, { [checkCode]: answer }));
      return rankCandidates(candidates, system).every(({ rank }) => rank === 1);
    });

    expect(unseparatedPairs).toEqual([]);
  });

  it.each(ANSWERS)('narrows every tie that readings produce with the answer "%s"', (answer) => {
    const tiedCases = SIGNAL_GRID.map((signals) => ({ ...system, ...signals })).filter(
      (overrides) => evaluateSignals(overrides).ambiguity,
    );

    expect(tiedCases).not.toEqual([]);
    for (const overrides of tiedCases) {
      const { faultCodes, decidingMeasurement } = evaluateSignals(overrides).ambiguity;
      const { faultRanks } = evaluateSignals({
        ...overrides,
        checkAnswers: { [decidingMeasurement]: answer },
      });
      expect(faultRanks.filter(({ rank }) => rank === 1)).toHaveLength(
        answer === 'yes' ? 1 : faultCodes.length - 1,
      );
    }
  });
});

it.each([
  [['overcharge', 'non_condensables'], COOLING, 'standing_pressure'],
  [['overcharge', 'low_condenser_airflow'], COOLING, 'condenser_air_rise'],
  [['overcharge', 'low_condenser_airflow'], HEATING, 'indoor_airflow'],
  [['undercharge', 'low_condenser_airflow'], COOLING, 'subcooling_after_cleaning'],
  [['undercharge', 'liquid_line_restriction'], COOLING, 'drier_temperature_drop'],
  [['low_evaporator_airflow', 'liquid_line_restriction'], COOLING, 'air_split'],
  [['low_evaporator_airflow', 'liquid_line_restriction'], HEATING, 'coil_outlet_superheat'],
  [['valve_leakage', 'metering_overfeed'], COOLING, 'discharge_line_temperature'],
])('decides %j in %j by %s', (tiedFaults, system, expectedCheck) => {
  expect(chooseDecidingMeasurement(tiedFaults, system, {})).toBe(expectedCheck);
});

it('names the quickest confirming test for a tie of three', () => {
  const tiedFaults = ['overcharge', 'low_condenser_airflow', 'non_condensables'];

  expect(chooseDecidingMeasurement(tiedFaults, COOLING, {})).toBe('outdoor_coil_face');
});

it('skips a measurement that is already answered', () => {
  const tiedFaults = ['low_condenser_airflow', 'non_condensables'];

  expect(chooseDecidingMeasurement(tiedFaults, COOLING, { standing_pressure: 'yes' })).toBe(
    'outdoor_coil_face',
  );
});

it('names a confirming test to repeat when every check is answered', () => {
  const checkAnswers = Object.fromEntries(
    checkCodeSchema.options.filter(isAnswerableCheck).map((checkCode) => [checkCode, 'yes']),
  );

  expect(chooseDecidingMeasurement(['non_condensables', 'valve_leakage'], COOLING, checkAnswers)).toBe(
    'standing_pressure',
  );
});

it('assigns every check to a fault', () => {
  const assignedChecks = SYSTEMS.flatMap((system) =>
    faultCodeSchema.options.flatMap((faultCode) => getFaultChecks(faultCode, system)),
  );

  expect(new Set(assignedChecks)).toEqual(new Set(checkCodeSchema.options));
});
