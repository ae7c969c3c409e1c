import { getFaultCodes } from '../../../tests/support/buildReadingSetFromSignals';

it('accepts the warm condenser of a healthy old R-22 unit once its class is known', () => {
  const oldUnit = { refrigerantId: 'R-22', condenserTdK: 17.5 };

  expect(getFaultCodes(oldUnit)).toEqual(['low_condenser_airflow']);
  expect(getFaultCodes({ ...oldUnit, efficiencyClass: 'seer_below_10' })).toEqual([]);
});

it('detects a blocked condenser earlier on a high-efficiency unit', () => {
  const signals = { condenserTdK: 14.5, subcoolingK: 7 };

  expect(getFaultCodes(signals)).toEqual([]);
  expect(getFaultCodes({ ...signals, efficiencyClass: 'seer_16_plus' })).toEqual(['low_condenser_airflow']);
});

it.each([
  [
    'the efficiency class in heating',
    { systemType: 'heat_pump_heating', efficiencyClass: 'seer_16_plus', condenserTdK: 20 },
  ],
  [
    'the low signals of an inverter at part load',
    { isInverterOutsideTestMode: true, superheatK: 1, subcoolingK: 1, evaporatorTdK: 9, condenserTdK: 4 },
  ],
  [
    'low superheat on a fixed orifice in heating without a target',
    { systemType: 'heat_pump_heating', metering: 'fixed_orifice', superheatK: 0 },
  ],
  [
    'the high superheat of a fixed orifice in air more humid than the chart',
    { metering: 'fixed_orifice', superheatK: 16, values: { return_rh: 90 } },
  ],
])('draws no fault from %s', (_condition, overrides) => {
  expect(getFaultCodes(overrides)).toEqual([]);
});

it('still ranks a blocked condenser on an inverter outside its test mode', () => {
  expect(getFaultCodes({ isInverterOutsideTestMode: true, condenserTdK: 24 })).toEqual([
    'low_condenser_airflow',
  ]);
});
