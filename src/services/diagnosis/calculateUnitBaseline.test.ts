import {
  buildReadingSetFromSignals,
  evaluateSignals,
} from '../../../tests/support/buildReadingSetFromSignals';
import { calculateUnitBaseline } from './calculateUnitBaseline';

function buildHealthySets(condenserTdsK, overrides = {}) {
  return condenserTdsK.map((condenserTdK) => buildReadingSetFromSignals({ condenserTdK, ...overrides }));
}

it('widens the healthy range by 2.8 K on each side', () => {
  expect(calculateUnitBaseline(buildHealthySets([8, 9, 10]))).toMatchObject({
    healthySetCount: 3,
    condenserTdK: { min: 5.2, max: 12.8 },
  });
});

it('gives no baseline from two sets', () => {
  expect(calculateUnitBaseline(buildHealthySets([8, 9]))).toBeNull();
});

it('gives no band for a signal that fewer than three sets measured', () => {
  const healthySets = [
    ...buildHealthySets([8, 9]),
    ...buildHealthySets([10], { omittedSlots: ['outdoor_dry_bulb'] }),
  ];

  expect(calculateUnitBaseline(healthySets)).toMatchObject({
    evaporatorTdK: { min: 15.2, max: 20.8 },
    condenserTdK: null,
  });
});

it('ignores a set with invalid readings', () => {
  const healthySets = [...buildHealthySets([8, 9]), ...buildHealthySets([10], { superheatK: -10 })];

  expect(calculateUnitBaseline(healthySets)).toBeNull();
});

it('refuses sets from both modes', () => {
  const healthySets = [
    ...buildHealthySets([8, 9]),
    ...buildHealthySets([16], { systemType: 'heat_pump_heating' }),
  ];

  expect(() => calculateUnitBaseline(healthySets)).toThrow('must share one operating mode');
});

it('detects a blockage that the general bands miss', () => {
  const unitBaseline = calculateUnitBaseline(buildHealthySets([8, 8.5, 9]));

  expect(evaluateSignals({ condenserTdK: 13 }).faultRanks).toEqual([]);
  expect(evaluateSignals({ condenserTdK: 13, unitBaseline }).faultRanks).toMatchObject([
    { faultCode: 'low_condenser_airflow' },
  ]);
});

it('accepts a unit whose healthy values are outside the general bands', () => {
  const unitBaseline = calculateUnitBaseline(buildHealthySets([18, 19, 20]));

  expect(evaluateSignals({ condenserTdK: 19, unitBaseline }).faultRanks).toEqual([]);
});
