import { buildSite } from '../../../tests/support/buildCompanyRecords';
import { createDirectionsUrl, getDestination } from './directions';

it.each([
  ['apple', 'daddr'],
  ['google', 'destination'],
])('passes an address with & and # to %s maps as one parameter', (mapsApp, parameter) => {
  const url = new URL(createDirectionsUrl('Main & 5th #2', mapsApp));

  expect(url.searchParams.get(parameter)).toBe('Main & 5th #2');
});

it('writes a point as latitude, then longitude', () => {
  expect(createDirectionsUrl({ lat: 43.6, lng: -70.2 }, 'apple')).toBe(
    'https://maps.apple.com/?daddr=43.6%2C-70.2',
  );
});

it.each([
  ['the address when there is one', { address: '41 Dock Road', lat: 1, lng: 2 }, '41 Dock Road'],
  ['the pin without an address', { address: '', lat: 0, lng: 0 }, { lat: 0, lng: 0 }],
  ['nothing without either', { address: '' }, null],
])('leads to %s', (_description, fields, expectedDestination) => {
  expect(getDestination(buildSite(fields))).toEqual(expectedDestination);
});
