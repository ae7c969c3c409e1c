import {
  convertAbsoluteToGaugeKPa,
  convertGaugeToAbsoluteKPa,
  getAtmosphericPressureKPa,
} from './atmosphere';

it.each([
  [-500, 107.478],
  [0, 101.325],
  [1500, 84.556],
  [5000, 54.02],
])('gives the standard atmosphere at %d m as %d kPa', (elevationM, expectedKPa) => {
  expect(getAtmosphericPressureKPa(elevationM)).toBeCloseTo(expectedKPa, 2);
});

it('adds the local atmosphere to a gauge pressure', () => {
  expect(convertGaugeToAbsoluteKPa(500, 1500)).toBeCloseTo(584.556, 2);
});

it('subtracts the local atmosphere from an absolute pressure', () => {
  expect(convertAbsoluteToGaugeKPa(584.556, 1500)).toBeCloseTo(500, 2);
});
