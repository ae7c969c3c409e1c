import { convertFahrenheitToCelsius } from '../../../common/units/units';
import { buildReading, buildReadingSet } from '../../../tests/support/buildReadingSet';
import { evaluateSignals } from '../../../tests/support/buildReadingSetFromSignals';

const evaluateValues = (overrides) => buildReadingSet(overrides).evaluation;

describe('TXV', () => {
  it('grades R-410A at 2,689 kPa and 38 °C as slightly high against the assumed target', () => {
    const { signals, subcooling } = evaluateValues({ values: { liquid_pressure: 2689, liquid_line: 38 } });

    expect(signals.subcoolingK).toBeCloseTo(7.9, 1);
    expect(subcooling).toMatchObject({ grade: 'slightly_high', isTargetAssumed: true });
  });

  describe.each([
    ['6 K', 6],
    ['8 °F', 8 / 1.8],
    ['13 °F', 13 / 1.8],
  ])('with a target of %s', (_label, targetSubcoolingK) => {
    it.each([
      [-3.31, 'low'],
      [-3.3, 'slightly_low'],
      [-1.71, 'slightly_low'],
      [-1.7, 'on_target'],
      [1.7, 'on_target'],
      [1.71, 'slightly_high'],
      [3.3, 'slightly_high'],
      [3.31, 'high'],
    ])('grades a subcooling deviation of %d K as %s', (deviationK, chargeDirection) => {
      const { grade } = evaluateSignals({ targetSubcoolingK, subcoolingK: targetSubcoolingK + deviationK });

      expect(grade).toEqual({ chargeGraded: true, chargeDirection });
    });
  });

  it.each([
    [2.1, 'low'],
    [2.2, 'on_target'],
    [13.9, 'on_target'],
    [14, 'high'],
  ])('grades %d K of superheat as %s without judging the charge', (superheatK, expectedGrade) => {
    const { superheat, grade } = evaluateSignals({ superheatK });

    expect(superheat.grade).toBe(expectedGrade);
    expect(grade.chargeDirection).toBe('on_target');
  });

  it('grades subcooling in heating, also below 55 °F outdoors', () => {
    const { grade } = evaluateSignals({
      systemType: 'heat_pump_heating',
      targetSubcoolingK: 5,
      subcoolingK: 1,
    });

    expect(grade.chargeDirection).toBe('low');
  });

  it('counts a stale reading as missing', () => {
    const readings = [
      buildReading('liquid_pressure', 2689),
      buildReading('liquid_line', 38, { isStale: true }),
    ];

    expect(evaluateValues({ readings }).grade).toEqual({
      chargeGraded: false,
      reason: 'missing_inputs',
      missingSlots: ['liquid_line'],
    });
  });
});

describe('fixed orifice', () => {
  const metering = 'fixed_orifice';

  function evaluateAirF(wetBulbF, outdoorF) {
    const values = {
      return_wet_bulb: convertFahrenheitToCelsius(wetBulbF),
      outdoor_dry_bulb: convertFahrenheitToCelsius(outdoorF),
    };
    return evaluateValues({ metering, values, omittedSlots: ['return_rh'] });
  }

  it('gives a target of 12.5 °F from 80 °F, 50 % RH and 95 °F alone', () => {
    const readings = [
      buildReading('return_dry_bulb', convertFahrenheitToCelsius(80)),
      buildReading('return_rh', 50),
      buildReading('outdoor_dry_bulb', convertFahrenheitToCelsius(95)),
    ];

    expect(evaluateValues({ metering, readings }).targetSuperheatK * 1.8).toBeCloseTo(12.5, 1);
  });

  it.each([
    [1, 'low', 'high'],
    [4, 'slightly_low', 'slightly_high'],
    [9, 'slightly_high', 'slightly_low'],
    [12, 'high', 'low'],
  ])('grades %d K of superheat as %s and the charge as %s', (superheatK, superheatGrade, chargeDirection) => {
    expect(evaluateSignals({ metering, superheatK })).toMatchObject({
      superheat: { grade: superheatGrade },
      grade: { chargeDirection },
    });
  });

  it.each(['return_dry_bulb', 'return_rh', 'outdoor_dry_bulb'])('gives no grade without %s', (slot) => {
    const { grade, superheat } = evaluateValues({ metering, omittedSlots: [slot] });

    expect(grade).toEqual({ chargeGraded: false, reason: 'missing_inputs', missingSlots: [slot] });
    expect(superheat).toBeNull();
  });

  it.each([
    ['a target of 5 °F', 61, 93],
    ['115 °F outdoors', 72, 115],
    ['55 °F outdoors', 60, 55],
    ['a wet bulb of 50 °F', 50, 56],
    ['a wet bulb of 76 °F', 76, 95],
  ])('grades at exactly %s', (_limit, wetBulbF, outdoorF) => {
    expect(evaluateAirF(wetBulbF, outdoorF).grade.chargeGraded).toBe(true);
  });

  it.each([
    ['a target below 5 °F', 61, 93.1],
    ['outdoor air above 115 °F', 72, 115.1],
    ['a wet bulb below 50 °F', 49.9, 56],
    ['a wet bulb above 76 °F', 76.1, 95],
  ])('has no target for %s', (_limit, wetBulbF, outdoorF) => {
    expect(evaluateAirF(wetBulbF, outdoorF)).toMatchObject({
      targetSuperheatK: null,
      grade: { reason: 'target_out_of_chart_range' },
    });
  });

  it('grades heating against the typed target', () => {
    const { superheat } = evaluateSignals({
      metering,
      systemType: 'heat_pump_heating',
      targetSuperheatK: 3,
      superheatK: 8,
    });

    expect(superheat).toMatchObject({ targetK: 3, grade: 'high' });
  });

  it('ignores a typed heating target in cooling', () => {
    expect(evaluateValues({ metering, targetSuperheatK: 20 }).targetSuperheatK).toBeCloseTo(6.7, 1);
  });
});

it.each([
  ['inverter_outside_test_mode', { isInverterOutsideTestMode: true }],
  ['low_outdoor_temperature', { values: { outdoor_dry_bulb: convertFahrenheitToCelsius(54.9) } }],
  ['missing_heating_target', { metering: 'fixed_orifice', systemType: 'heat_pump_heating' }],
  ['wet_bulb_above_dry_bulb', { metering: 'fixed_orifice', values: { return_wet_bulb: 30 } }],
])('gives no grade for %s', (reason, overrides) => {
  expect(evaluateValues(overrides)).toMatchObject({
    grade: { chargeGraded: false, reason },
    superheat: null,
    subcooling: null,
  });
});

it.each([
  ['refrigeration', { systemType: 'refrigeration', values: { suction_line: 30 } }],
  ['unknown_refrigerant', { refrigerantId: 'R-999' }],
  ['suction_above_critical', { values: { suction_pressure: 5000 } }],
  ['suction_above_critical', { refrigerantId: 'R-744', values: { suction_pressure: 8000 } }],
  ['liquid_above_critical', { values: { liquid_pressure: 5000 } }],
  ['suction_outside_table', { values: { suction_pressure: -100 } }],
  ['liquid_outside_table', { values: { liquid_pressure: -100 } }],
  ['equal_pressures', { values: { suction_pressure: 1500, liquid_pressure: 1500 } }],
  ['equal_pressures', { values: { suction_pressure: 2650, liquid_pressure: 2600 } }],
  ['reversed_pressures', { values: { suction_pressure: 2689, liquid_pressure: 900 } }],
  ['negative_superheat', { values: { suction_line: 5 } }],
  ['negative_subcooling', { values: { liquid_line: 48 } }],
  ['transcritical', { refrigerantId: 'R-744', values: { suction_pressure: 3500, liquid_pressure: 9000 } }],
])('gives neither a grade nor faults for %s', (reason, overrides) => {
  expect(evaluateValues(overrides)).toMatchObject({
    grade: { chargeGraded: false, reason },
    diagnosisStatus: 'not_ranked',
    faultRanks: [],
  });
});

it('accepts superheat and subcooling of exactly −1.5 K', () => {
  expect(evaluateSignals({ superheatK: -1.5, subcoolingK: -1.5 }).inputErrors).toEqual([]);
});

it('grades a TXV system whose wet bulb is impossible, because the grade does not use it', () => {
  expect(evaluateValues({ values: { return_wet_bulb: 30 } }).grade.chargeGraded).toBe(true);
});

it('gives superheat but no subcooling for a transcritical R-744 system', () => {
  const values = { suction_pressure: 3500, liquid_pressure: 9000 };

  expect(evaluateValues({ systemType: 'refrigeration', refrigerantId: 'R-744', values })).toMatchObject({
    signals: { superheatK: expect.any(Number), subcoolingK: null },
    inputErrors: [],
    warnings: ['transcritical'],
  });
});
