import { EFFORTS, getCheckEffort } from '../../../common/measurement/checks';
import { buildReadingSet } from '../../../tests/support/buildReadingSet';
import { evaluateSignals, getFaultCodes } from '../../../tests/support/buildReadingSetFromSignals';

function getFirstFaults(system, [superheatK, subcoolingK, evaporatorTdK, condenserTdK]) {
  const { faultRanks } = evaluateSignals({ ...system, superheatK, subcoolingK, evaporatorTdK, condenserTdK });
  return faultRanks.filter(({ rank }) => rank === 1).map(({ faultCode }) => faultCode);
}

// Each signature is [superheat, subcooling, evaporator TD, condenser TD] in K, moved in the published directions.
describe.each(['R-410A', 'R-22', 'R-407C'])('fault signatures with %s', (refrigerantId) => {
  it.each([
    ['undercharge, valve controlling', [7, 2, 18, 5], ['undercharge']],
    ['undercharge, valve fully open', [18, 1, 25, 5], ['undercharge']],
    ['overcharge', [7, 12, 18, 18], ['overcharge', 'non_condensables']],
    ['low indoor airflow', [7, 4, 25, 5.5], ['low_evaporator_airflow']],
    ['condenser blockage, valve controlling', [7, 3, 10, 20], ['low_condenser_airflow']],
    ['condenser blockage, valve fully open', [18, 2, 25, 20], ['undercharge', 'low_condenser_airflow']],
    ['restriction, valve controlling', [7, 5.6, 18, 10], []],
    ['restriction, valve fully open', [18, 8, 25, 5], ['liquid_line_restriction']],
    ['valve leakage', [7, 2, 9, 5], ['valve_leakage']],
    ['overfeeding', [1, 2, 9, 7], ['metering_overfeed']],
    ['overfeeding with low head pressure', [1, 2, 9, 5], ['valve_leakage', 'metering_overfeed']],
  ])('TXV in cooling, %s', (_signature, signals, expectedFaults) => {
    expect(getFirstFaults({ refrigerantId }, signals)).toEqual(expectedFaults);
  });

  it.each([
    ['undercharge', [16, 1, 25, 5], ['undercharge']],
    ['low indoor airflow', [1, 2, 25, 5], ['low_evaporator_airflow']],
    ['condenser blockage', [1, 2, 10, 20], ['low_condenser_airflow']],
    ['restriction', [16, 12, 25, 5], ['liquid_line_restriction']],
    ['valve leakage', [1, 2, 9, 5], ['valve_leakage']],
    ['overcharge', [1, 13, 10, 18], ['overcharge']],
  ])('fixed orifice in cooling, %s', (_signature, signals, expectedFaults) => {
    expect(getFirstFaults({ refrigerantId, metering: 'fixed_orifice' }, signals)).toEqual(expectedFaults);
  });

  it.each([
    ['blocked outdoor coil', [11, 4.2, 19, 15], ['low_evaporator_airflow']],
    ['low indoor airflow', [7, 5.6, 10, 30], ['low_condenser_airflow', 'non_condensables']],
    ['undercharge', [18, 1, 19, 8], ['undercharge']],
    ['overcharge', [7, 12, 10, 22], ['overcharge']],
    [
      'high head pressure with high subcooling',
      [7, 12, 10, 30],
      ['overcharge', 'low_condenser_airflow', 'non_condensables'],
    ],
    ['restriction', [18, 8, 19, 8], ['liquid_line_restriction']],
    ['valve leakage', [7, 2, 2, 8], ['valve_leakage']],
  ])('TXV in heating, %s', (_signature, signals, expectedFaults) => {
    expect(getFirstFaults({ refrigerantId, systemType: 'heat_pump_heating' }, signals)).toEqual(
      expectedFaults,
    );
  });
});

it('lists non-condensables behind a fixed-orifice overcharge, which has the same signature', () => {
  const faultCodes = getFaultCodes({
    metering: 'fixed_orifice',
    superheatK: 1,
    subcoolingK: 13,
    condenserTdK: 18,
  });

  expect(faultCodes.slice(1)).toContain('non_condensables');
});

it('ranks the blocked condenser of the ORNL rooftop unit above the overcharge that its grade implies', () => {
  const signals = { superheatK: -0.54, subcoolingK: 7.74, evaporatorTdK: 13.13, condenserTdK: 29.74 };

  expect(getFaultCodes({ metering: 'fixed_orifice', ...signals })).toEqual([
    'low_condenser_airflow',
    'overcharge',
  ]);
});

it('quotes the measured values for and against a fault', () => {
  const { faultRanks } = evaluateSignals({ superheatK: 15, subcoolingK: 2, evaporatorTdK: 23 });

  expect(faultRanks[1]).toMatchObject({
    faultCode: 'liquid_line_restriction',
    forEvidence: [
      { code: 'superheat_high', valueK: 15 },
      { code: 'evaporator_td_high', valueK: 23 },
    ],
    againstEvidence: [{ code: 'subcooling_low', valueK: 2 }],
  });
});

it('lists the checks of a fault from quick to long', () => {
  const [{ checks }] = evaluateSignals({ subcoolingK: 2 }).faultRanks;

  const effortIndexes = checks.map((checkCode) => EFFORTS.indexOf(getCheckEffort(checkCode)));

  expect(effortIndexes).toEqual([0, 0, 1, 1, 2, 2]);
});

it('reports no fault for healthy readings', () => {
  expect(evaluateSignals()).toMatchObject({ diagnosisStatus: 'no_fault', faultRanks: [], ambiguity: null });
});

describe('partial readings', () => {
  it.each([
    ['overcharge', { condenserTdK: 18, subcoolingK: 13 }],
    ['undercharge', { evaporatorTdK: 25, superheatK: 13 }],
  ])('keeps %s among the causes on a fixed orifice without a target', (faultCode, signals) => {
    expect(getFaultCodes({ metering: 'fixed_orifice', omittedSlots: ['return_rh'], ...signals })).toContain(
      faultCode,
    );
  });

  it('names the missing readings beside "no fault"', () => {
    expect(evaluateSignals({ omittedSlots: ['outdoor_dry_bulb'] })).toMatchObject({
      diagnosisStatus: 'no_fault',
      missingDiagnosisSlots: ['outdoor_dry_bulb'],
    });
  });

  it('does not report "no fault" when no signal was measured', () => {
    expect(buildReadingSet({ readings: [] }).evaluation.diagnosisStatus).toBe('insufficient_readings');
  });

  it('cannot separate undercharge from a restriction on the suction side alone', () => {
    const { ambiguity } = evaluateSignals({
      superheatK: 18,
      evaporatorTdK: 25,
      omittedSlots: ['liquid_pressure', 'liquid_line'],
    });

    expect(ambiguity.faultCodes).toEqual(['undercharge', 'liquid_line_restriction']);
  });

  it('keeps overcharge among the causes of high head pressure without the liquid line', () => {
    expect(getFaultCodes({ condenserTdK: 20, omittedSlots: ['liquid_line'] })).toContain('overcharge');
  });
});

describe('answers', () => {
  it('lets a confirming test outrank a fault that leads by two signals', () => {
    const signals = { superheatK: 15, subcoolingK: 2, evaporatorTdK: 23 };

    expect(getFaultCodes({ ...signals, checkAnswers: { drier_temperature_drop: 'yes' } })).toEqual([
      'liquid_line_restriction',
      'undercharge',
    ]);
  });

  it('keeps a fault listed with an opposing answer as evidence against it', () => {
    const { faultRanks } = evaluateSignals({ subcoolingK: 2, checkAnswers: { oil_at_joints: 'no' } });

    expect(faultRanks).toMatchObject([
      { faultCode: 'undercharge', againstEvidence: [{ code: 'oil_at_joints', answer: 'no' }] },
    ]);
  });

  it('lists an observed fault that the signals do not show', () => {
    expect(getFaultCodes({ checkAnswers: { outdoor_fan: 'yes' } })).toEqual(['low_condenser_airflow']);
  });

  it('credits an outdoor check to the evaporator in heating', () => {
    expect(getFaultCodes({ systemType: 'heat_pump_heating', checkAnswers: { outdoor_fan: 'yes' } })).toEqual([
      'low_evaporator_airflow',
    ]);
  });
});
