import { z } from 'zod';
import {
  DEFAULT_UNITS,
  unitPreferencesSchema,
  type PressureUnit,
  type UnitPreferences,
} from '../../../common/units/units';

/** The regions that use Fahrenheit, according to the Unicode CLDR. */
const FAHRENHEIT_REGIONS = ['US', 'BS', 'BZ', 'KY', 'PR', 'PW'];

/** The language and region of the first entry. Intl.Locale accepts every match. */
const FIRST_LANGUAGE_PATTERN = /^[a-z]{2,3}(-[a-z]{2})?\b/i;

/** The page's unit choices. Each is identified by its pressure unit. */
export const UNIT_CHOICES: Record<PressureUnit, UnitPreferences> = {
  psig: DEFAULT_UNITS.imperial,
  kPa: DEFAULT_UNITS.metric,
  bar: { ...DEFAULT_UNITS.metric, pressureUnit: 'bar' },
};

export const unitsQuerySchema = z.object({ units: unitPreferencesSchema.shape.pressureUnit.optional() });

/** The viewer's choice or, without one, the units of the browser's region. */
export function getViewerUnits(choice: PressureUnit | undefined, acceptLanguage = ''): UnitPreferences {
  const locale = new Intl.Locale(FIRST_LANGUAGE_PATTERN.exec(acceptLanguage)?.[0] ?? 'en').maximize();
  const regionChoice = FAHRENHEIT_REGIONS.includes(locale.region ?? '') ? 'psig' : 'kPa';
  const decimalSeparator = (0.5).toLocaleString(locale).includes(',') ? ',' : '.';
  return { ...UNIT_CHOICES[choice ?? regionChoice], decimalSeparator };
}
