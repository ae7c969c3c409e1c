import { getLocales } from 'expo-localization';
import type { UnitPreferences } from '../../../common/units/units';

export type Region = Pick<UnitPreferences, 'unitSystem' | 'decimalSeparator'>;

export function getRegion(): Region {
  const [locale] = getLocales();
  return {
    unitSystem: locale.temperatureUnit === 'fahrenheit' ? 'imperial' : 'metric',
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
  };
}
