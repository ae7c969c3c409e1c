import { buildReadingSet } from '../../../tests/support/buildReadingSet';
import { evaluateSignals } from '../../../tests/support/buildReadingSetFromSignals';

it.each([
  ['superheat_near_zero', { superheatK: 0.5 }],
  ['coil_below_freezing', { evaporatorTdK: 28 }],
  ['high_condensing_temperature', { condenserTdK: 26 }],
  ['return_air_out_of_range', { values: { return_dry_bulb: 20.9 } }],
  ['return_air_out_of_range', { values: { return_dry_bulb: 27.1 } }],
  ['liquid_below_ambient', { condenserTdK: 10, subcoolingK: 12 }],
  ['wet_bulb_above_dry_bulb', { values: { return_dry_bulb: 24, return_wet_bulb: 25 } }],
])('warns of %s', (warningCode, overrides) => {
  expect(evaluateSignals(overrides).warnings).toEqual([warningCode]);
});

it.each([
  ['a healthy system', {}],
  ['return air at its limit', { values: { return_dry_bulb: 27 } }],
  ['a freezing outdoor coil in heating', { systemType: 'heat_pump_heating', evaporatorTdK: 14 }],
  ['a freezing coil in refrigeration', { systemType: 'refrigeration', evaporatorTdK: 40 }],
  ['superheat that is invalid', { superheatK: -5 }],
])('gives no warning for %s', (_condition, overrides) => {
  expect(evaluateSignals(overrides).warnings).toEqual([]);
});

it('warns of dry ice for an R-744 pressure below the triple point', () => {
  const { evaluation } = buildReadingSet({
    systemType: 'refrigeration',
    refrigerantId: 'R-744',
    values: { suction_pressure: 300 },
  });

  expect(evaluation.warnings).toEqual(['dry_ice']);
});
