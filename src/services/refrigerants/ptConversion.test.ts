import { convertPtInput } from './ptConversion';
import { getRefrigerant } from './refrigerants';

const convertPressure = (id, valueSI, elevationM = 0) =>
  convertPtInput({ refrigerant: getRefrigerant(id), elevationM, quantity: 'pressure', valueSI });

const convertTemperature = (id, valueSI, elevationM = 0) =>
  convertPtInput({ refrigerant: getRefrigerant(id), elevationM, quantity: 'temperature', valueSI });

it('converts the gauge pressure of a blend to a dew and a bubble temperature', () => {
  expect(convertPressure('R-448A', 345)).toMatchObject({
    resultsSI: { dew: expect.closeTo(-4.1, 1), bubble: expect.closeTo(-10, 1) },
    rangeError: undefined,
  });
});

it('gives a lower temperature for the same gauge pressure at elevation', () => {
  const seaLevelC = convertPressure('R-22', 470).resultsSI.dew;

  expect(convertPressure('R-22', 470, 1600).resultsSI.dew).toBeCloseTo(seaLevelC - 1, 1);
});

it('gives a higher gauge pressure for the same temperature at elevation', () => {
  const seaLevelKPa = convertTemperature('R-22', 5).resultsSI.dew;

  expect(convertTemperature('R-22', 5, 1600).resultsSI.dew).toBeCloseTo(seaLevelKPa + 17.8, 1);
});

it('returns the range instead of results for a temperature outside the table', () => {
  expect(convertTemperature('R-22', 91)).toMatchObject({
    resultsSI: { dew: undefined, bubble: undefined },
    rangeError: { missingPoint: 'both', rangeSI: { min: -60, max: 90 }, isAboveCriticalPoint: false },
  });
});

it('states a pressure range as gauge pressure at the elevation', () => {
  expect(convertPressure('R-744', 0, 1500).rangeError.rangeSI.min).toBeCloseTo(517.96 - 84.556, 2);
});

it('keeps the dew result for a pressure that is below the bubble column only', () => {
  expect(convertPressure('R-407C', -70)).toMatchObject({
    resultsSI: { dew: expect.any(Number), bubble: undefined },
    rangeError: { missingPoint: 'bubble' },
  });
});

it('reports a pressure above the critical point', () => {
  expect(convertPressure('R-744', 9000).rangeError.isAboveCriticalPoint).toBe(true);
});

it('reports a temperature above the critical point', () => {
  expect(convertTemperature('R-744', 35).rangeError.isAboveCriticalPoint).toBe(true);
});

it('gives no result and no error before a value is typed', () => {
  expect(convertPressure('R-744', null)).toEqual({
    resultQuantity: 'temperature',
    resultsSI: {},
    isInDryIceBand: false,
  });
});

it.each([
  [0, false],
  [1600, true],
])('at %d m, reports 425 kPa gauge of R-744 in the dry-ice band: %s', (elevationM, expected) => {
  expect(convertPressure('R-744', 425, elevationM).isInDryIceBand).toBe(expected);
});
