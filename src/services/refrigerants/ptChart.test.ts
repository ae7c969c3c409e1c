import { DEFAULT_UNITS } from '../../../common/units/units';
import { buildPtChart, findNearestRowIndex } from './ptChart';
import { getRefrigerant } from './refrigerants';

const R22 = getRefrigerant('R-22');

const getTemperatures = (rows) => rows.map((row) => row.displayTemperature);

it('has a row every 5 °F in imperial units', () => {
  const rows = buildPtChart(R22, 0, DEFAULT_UNITS.imperial);

  expect(getTemperatures(rows).slice(0, 3)).toEqual([-75, -70, -65]);
});

it('has a row every 2 °C in metric units', () => {
  const rows = buildPtChart(R22, 0, DEFAULT_UNITS.metric);

  expect(getTemperatures(rows).slice(0, 3)).toEqual([-60, -58, -56]);
});

it('has no row outside the table', () => {
  const temperatures = getTemperatures(buildPtChart(getRefrigerant('R-744'), 0, DEFAULT_UNITS.metric));

  expect([temperatures.at(0), temperatures.at(-1)]).toEqual([-56, 30]);
});

it('lists gauge pressures at the elevation', () => {
  const rows = buildPtChart(R22, 1500, DEFAULT_UNITS.metric);

  expect(rows.find((row) => row.temperatureC === 0).pressuresKPaGauge.dew).toBeCloseTo(498 - 84.6, 0);
});

it('finds the row nearest to a temperature', () => {
  const rows = buildPtChart(R22, 0, DEFAULT_UNITS.metric);

  expect(rows[findNearestRowIndex(rows, 5.2)].displayTemperature).toBe(6);
});
