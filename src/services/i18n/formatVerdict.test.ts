import { notGradedReasonSchema, warningCodeSchema } from '../../../common/measurement/grade';
import { createUnitFormatter } from '../../../common/units/formatter';
import { DEFAULT_UNITS } from '../../../common/units/units';
import { buildReadingSet } from '../../../tests/support/buildReadingSet';
import { createI18n } from './createI18n';
import { en } from './en';
import { formatNextStep, formatNotGradedReason, formatWarning } from './formatVerdict';

const { t } = createI18n();
const formatter = createUnitFormatter(DEFAULT_UNITS.imperial);

it('fills every placeholder of every reason and warning', () => {
  const texts = [
    ...notGradedReasonSchema.options.map((reason) =>
      formatNotGradedReason(t, formatter, buildReadingSet(), reason),
    ),
    ...warningCodeSchema.options.map((warningCode) =>
      formatWarning(t, formatter, warningCode, 'comfort_cooling'),
    ),
  ];

  expect(texts.filter((text) => /\{\{|^result\./.test(text))).toEqual([]);
});

it('has no percent sign in any text of a result', () => {
  expect(JSON.stringify([en.result, en.diagnosis])).not.toContain('%');
});

it("states the outdoor limit in the reader's units", () => {
  const readingSet = buildReadingSet({ values: { outdoor_dry_bulb: 10 } });

  expect(formatNextStep(t, formatter, readingSet)).toMatch(/below 55\s°F\. Weigh the charge in/);
});

it('points to the true suction port for equal pressures in heating', () => {
  const readingSet = buildReadingSet({ systemType: 'heat_pump_heating', values: { suction_pressure: 2720 } });

  expect(formatNextStep(t, formatter, readingSet)).toContain('use the true suction port');
});
