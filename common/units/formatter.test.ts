import { createUnitFormatter } from './formatter';
import { DEFAULT_UNITS } from './units';

const imperial = createUnitFormatter(DEFAULT_UNITS.imperial);
const metric = createUnitFormatter(DEFAULT_UNITS.metric);

it('formats a value that rounds to zero without a sign', () => {
  expect(metric.formatValue(-0.04, 'temperature')).toBe('0.0');
});

it('uses the decimal separator of the preferences', () => {
  const formatter = createUnitFormatter({ unitSystem: 'metric', pressureUnit: 'bar', decimalSeparator: ',' });

  expect(formatter.formatQuantity(2689, 'pressure')).toBe('26,89\u00a0bar');
});

it('omits trailing zeros from a nominal quantity', () => {
  expect(imperial.formatNominalQuantity(10 / 1.8, 'temperature_difference')).toBe('10\u00a0°F');
});

it('separates a range with a negative limit by a word', () => {
  expect(imperial.formatRange({ min: -60, max: 90 }, 'temperature')).toBe('−76 to 194\u00a0°F');
});

it('rounds limits inward', () => {
  expect(imperial.formatLimits({ min: 416.62, max: 7276 }, 'pressure')).toBe('60.5–1055.2\u00a0psig');
});

it('keeps limits that need no rounding', () => {
  expect(imperial.formatLimits({ min: -60, max: 90 }, 'temperature')).toBe('−76 to 194\u00a0°F');
});
