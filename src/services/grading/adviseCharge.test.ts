import { evaluateSignals } from '../../../tests/support/buildReadingSetFromSignals';

const UNDERCHARGED = { subcoolingK: 1, condenserTdK: 7 };
const OVERCHARGED = { subcoolingK: 11, condenserTdK: 14 };

it.each([
  ['add', 'an undercharged TXV system', UNDERCHARGED],
  ['remove', 'an overcharged TXV system', OVERCHARGED],
  [
    'add',
    'an undercharged fixed-orifice system',
    { ...UNDERCHARGED, metering: 'fixed_orifice', superheatK: 15 },
  ],
  ['add', 'a slight deviation from a typed target', { targetSubcoolingK: 5.6, subcoolingK: 3 }],
  ['add', 'steady probe readings', { ...UNDERCHARGED, isSteadyState: true }],
  ['add', 'an undercharge with no visible oil', { ...UNDERCHARGED, checkAnswers: { oil_at_joints: 'no' } }],
  ['none', 'a charge on target', {}],
])('advises "%s" for %s', (chargeAdvice, _condition, overrides) => {
  expect(evaluateSignals(overrides)).toMatchObject({ chargeAdvice, withheldAdvice: null });
});

it.each([
  [
    { reason: 'missing_inputs', missingSlots: ['suction_line'] },
    { ...UNDERCHARGED, omittedSlots: ['suction_line'] },
  ],
  [
    { reason: 'missing_inputs', missingSlots: ['outdoor_dry_bulb'] },
    { ...UNDERCHARGED, omittedSlots: ['outdoor_dry_bulb', 'return_dry_bulb'] },
  ],
  [
    { reason: 'missing_inputs', missingSlots: ['return_dry_bulb'] },
    { systemType: 'heat_pump_heating', subcoolingK: 1, omittedSlots: ['return_dry_bulb'] },
  ],
  [{ reason: 'not_steady_state' }, { ...UNDERCHARGED, isSteadyState: false }],
  [{ reason: 'assumed_target' }, { subcoolingK: 3 }],
  [{ reason: 'assumed_heating_target' }, { systemType: 'heat_pump_heating', subcoolingK: 1 }],
  [{ reason: 'ambiguous' }, { subcoolingK: 12, condenserTdK: 18 }],
  [
    { reason: 'other_fault', faultCode: 'low_condenser_airflow' },
    { metering: 'fixed_orifice', superheatK: 0, condenserTdK: 24 },
  ],
  [
    { reason: 'other_fault', faultCode: 'liquid_line_restriction' },
    { subcoolingK: 9, superheatK: 20, evaporatorTdK: 25 },
  ],
  [{ reason: 'no_charge_fault' }, { metering: 'fixed_orifice', superheatK: 9 }],
  [{ reason: 'no_charge_fault' }, { ...UNDERCHARGED, checkAnswers: { charge_weight_low: 'no' } }],
])('withholds advice with %j', (withheldAdvice, overrides) => {
  expect(evaluateSignals(overrides)).toMatchObject({ chargeAdvice: 'none', withheldAdvice });
});

it('withholds advice while the technician has observed a lower-ranked fault', () => {
  const evaluation = evaluateSignals({
    ...UNDERCHARGED,
    superheatK: 20,
    checkAnswers: { filter_and_registers: 'yes' },
  });

  expect(evaluation.faultRanks[0].faultCode).toBe('undercharge');
  expect(evaluation.withheldAdvice).toEqual({ reason: 'other_fault', faultCode: 'low_evaporator_airflow' });
});

it('does not advise removing refrigerant with low condenser airflow and a clean coil face', () => {
  const blockedCondenser = { metering: 'fixed_orifice', superheatK: 0, condenserTdK: 24 };

  const evaluation = evaluateSignals({ ...blockedCondenser, checkAnswers: { outdoor_coil_face: 'no' } });

  expect(evaluation.chargeAdvice).toBe('none');
});
