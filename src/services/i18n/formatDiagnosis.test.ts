import { createUnitFormatter } from '../../../common/units/formatter';
import { DEFAULT_UNITS } from '../../../common/units/units';
import { createI18n } from './createI18n';
import { formatChosenFault, formatEvidence, formatFaultName } from './formatDiagnosis';

const { t } = createI18n();

it.each([
  ['low_evaporator_airflow', 'comfort_cooling', 'Low indoor airflow'],
  ['low_evaporator_airflow', 'heat_pump_heating', 'Low outdoor airflow'],
  ['low_condenser_airflow', 'heat_pump_cooling', 'Low outdoor airflow'],
  ['low_condenser_airflow', 'heat_pump_heating', 'Low indoor airflow'],
])('names %s in %s "%s"', (faultCode, systemType, expectedName) => {
  expect(formatFaultName(t, faultCode, systemType)).toBe(expectedName);
});

it("names another cause in the technician's words", () => {
  const readingSet = { chosenFault: 'other', chosenFaultText: 'Stuck damper', systemType: 'comfort_cooling' };

  expect(formatChosenFault(t, readingSet)).toBe('Stuck damper');
});

it.each([
  ['imperial', 'comfort_cooling', /45\.0\s°F colder than return air/],
  ['metric', 'heat_pump_heating', /25\.0\sK colder than outdoor air/],
])('quotes evaporator TD in %s units against the air of %s', (unitSystem, systemType, expectedText) => {
  const formatter = createUnitFormatter(DEFAULT_UNITS[unitSystem]);

  expect(formatEvidence(t, formatter, { code: 'evaporator_td_high', valueK: 25 }, systemType)).toMatch(
    expectedText,
  );
});

it.each([
  ['imperial', /more than 3\s°F/],
  ['metric', /more than 1\.7\sK/],
])('states the limit of an answered check in %s units', (unitSystem, expectedText) => {
  const formatter = createUnitFormatter(DEFAULT_UNITS[unitSystem]);
  const evidence = { code: 'drier_temperature_drop', answer: 'yes' };

  expect(formatEvidence(t, formatter, evidence, 'comfort_cooling')).toMatch(expectedText);
});
