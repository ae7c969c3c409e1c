import fc from 'fast-check';
import { convertFahrenheitToCelsius, KPA_PER_PSI } from '../../../common/units/units';
import { PROPERTY_OPTIONS } from '../../../tests/support/propertyOptions';
import { convertGaugeToAbsoluteKPa } from './atmosphere';
import { getRefrigerant, REFRIGERANTS } from './refrigerants';
import {
  getSaturationPressureKPaAbsolute,
  getSaturationTemperatureC,
  getTablePressureRangeKPaAbsolute,
  getTableTemperatureRangeC,
  isAboveCriticalPressure,
  isInDryIceBand,
} from './saturation';

const R410A = getRefrigerant('R-410A');
const R744 = getRefrigerant('R-744');

describe('saturation lookup', () => {
  it.each([
    { id: 'R-410A', point: 'bubble', psig: 318.6, temperatureF: 100, source: 'iGas' },
    { id: 'R-410A', point: 'dew', psig: 145.2, temperatureF: 51, source: 'iGas' },
    { id: 'R-22', point: 'bubble', psig: 201.8, temperatureF: 102, source: 'iGas' },
    { id: 'R-454B', point: 'dew', psig: 565.4, temperatureF: 150, source: 'Arkema' },
    { id: 'R-448A', point: 'bubble', psig: 22, temperatureF: -13.5, source: 'Honeywell' },
    { id: 'R-438A', point: 'bubble', psig: 400, temperatureF: 148.1, source: 'DuPont' },
    { id: 'R-438A', point: 'dew', psig: 400, temperatureF: 153.4, source: 'DuPont' },
  ])(
    'is within 0.5 K of the $source chart for $id $point at $psig psig',
    ({ id, point, psig, temperatureF }) => {
      const pressureKPaAbsolute = convertGaugeToAbsoluteKPa(psig * KPA_PER_PSI, 0);

      const temperatureC = getSaturationTemperatureC(getRefrigerant(id), pressureKPaAbsolute, point);

      expect(Math.abs(temperatureC - convertFahrenheitToCelsius(temperatureF))).toBeLessThan(0.5);
    },
  );

  it('spans the triple point to the critical point of R-744 (Span and Wagner, 1996)', () => {
    expect(getTableTemperatureRangeC(R744)).toEqual({ min: -56.558, max: 30.978 });
    expect(getTablePressureRangeKPaAbsolute(R744, 'dew')).toEqual({ min: 517.96, max: 7377.3 });
  });

  it.each([517.9, 7377.4, -1, NaN])('has no R-744 temperature at %d kPa', (pressureKPaAbsolute) => {
    expect(getSaturationTemperatureC(R744, pressureKPaAbsolute, 'dew')).toBeUndefined();
  });

  it.each([-60.1, 71.1, NaN])('has no R-410A pressure at %d °C', (temperatureC) => {
    expect(getSaturationPressureKPaAbsolute(R410A, temperatureC, 'bubble')).toBeUndefined();
  });

  it.each(REFRIGERANTS)('converts any $id temperature to pressure and back', (refrigerant) => {
    const { min, max } = getTableTemperatureRangeC(refrigerant);
    const temperaturesC = fc
      .integer({ min: Math.ceil(min * 100), max: Math.floor(max * 100) })
      .map((hundredths) => hundredths / 100);

    fc.assert(
      fc.property(temperaturesC, fc.constantFrom('bubble', 'dew'), (temperatureC, point) => {
        const pressure = getSaturationPressureKPaAbsolute(refrigerant, temperatureC, point);

        expect(getSaturationTemperatureC(refrigerant, pressure, point)).toBeCloseTo(temperatureC, 9);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('isAboveCriticalPressure', () => {
  it.each([
    [7377, false],
    [7378, true],
  ])('for R-744 at %d kPa is %s', (pressureKPaAbsolute, expected) => {
    expect(isAboveCriticalPressure(R744, pressureKPaAbsolute)).toBe(expected);
  });

  it('is false when the critical point is unknown', () => {
    expect(isAboveCriticalPressure(getRefrigerant('R-438A'), 14_000)).toBe(false);
  });
});

describe('isInDryIceBand', () => {
  it.each([
    [0, true],
    [518, true],
    [519, false],
  ])('for R-744 at %d kPa is %s', (pressureKPaAbsolute, expected) => {
    expect(isInDryIceBand(R744, pressureKPaAbsolute)).toBe(expected);
  });

  it('is false for a refrigerant that forms no dry ice', () => {
    expect(isInDryIceBand(R410A, 300)).toBe(false);
  });
});
