import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../tests/support/propertyOptions';
import { convertFromSI, convertToSI, DEFAULT_UNITS } from './units';

it('converts a temperature with the 32 degree offset', () => {
  expect(convertFromSI(10, 'temperature', DEFAULT_UNITS.imperial)).toBe(50);
});

it('converts a temperature difference without the offset', () => {
  expect(convertFromSI(10, 'temperature_difference', DEFAULT_UNITS.imperial)).toBe(18);
});

it('uses the pressure unit independently of the unit system', () => {
  expect(convertToSI(100, 'pressure', { ...DEFAULT_UNITS.metric, pressureUnit: 'psig' })).toBeCloseTo(
    689.4757,
  );
});

it('returns the SI value after a round trip through any display unit', () => {
  const quantities = fc.constantFrom(
    'pressure',
    'temperature',
    'temperature_difference',
    'relative_humidity',
    'vacuum',
    'elevation',
  );
  const unitPreferences = fc.record({
    unitSystem: fc.constantFrom('imperial', 'metric'),
    pressureUnit: fc.constantFrom('psig', 'kPa', 'bar'),
  });

  fc.assert(
    fc.property(
      fc.double({ min: -100, max: 14_000, noNaN: true }),
      quantities,
      unitPreferences,
      (valueSI, quantity, units) => {
        expect(convertToSI(convertFromSI(valueSI, quantity, units), quantity, units)).toBeCloseTo(valueSI, 8);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
