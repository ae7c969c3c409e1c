import { parsePhotonResponse } from './photonResponse';

function parseFeatures(...propertiesList) {
  const features = propertiesList.map((properties) => ({ geometry: { coordinates: [0, 0] }, properties }));
  return parsePhotonResponse({ features });
}

// The Paris and New York values are from recorded Photon responses. Data © OpenStreetMap contributors, ODbL.
it('reads the coordinates as longitude, then latitude', () => {
  const feature = { geometry: { coordinates: [2.3890894, 48.8631927] }, properties: { city: 'Paris' } };

  expect(parsePhotonResponse({ features: [feature] })).toMatchObject([{ lat: 48.8631927, lng: 2.3890894 }]);
});

it('labels a house that has no name', () => {
  const results = parseFeatures({
    type: 'house',
    housenumber: '10',
    street: 'Avenue Gambetta',
    locality: 'Quartier Saint-Fargeau',
    district: 'Paris',
    city: 'Paris',
    state: 'Île-de-France',
    postcode: '75020',
    country: 'France',
    osm_id: 1988097192,
  });

  expect(results).toMatchObject([
    { label: '10 Avenue Gambetta, Paris, Île-de-France, 75020, France', precision: 'address' },
  ]);
});

it('labels a named building without repeating a part', () => {
  const [result] = parseFeatures({
    name: 'Madison Square Garden',
    housenumber: '4',
    street: 'Pennsylvania Plaza',
    city: 'New York',
    state: 'New York',
    postcode: '10001',
    country: 'United States of America',
    extent: [-73.9944446, 40.751161, -73.9925924, 40.7498531],
  });

  expect(result.label).toBe(
    'Madison Square Garden, 4 Pennsylvania Plaza, New York, 10001, United States of America',
  );
});

it('uses the county when the city and district are missing', () => {
  expect(parseFeatures({ name: 'Mill Lane', county: 'Cumberland' })[0].label).toBe('Mill Lane, Cumberland');
});

it.each([
  ['street', 'street'],
  ['city', 'area'],
  [undefined, 'area'],
])('gives type %s without a house number the precision %s', (type, expectedPrecision) => {
  expect(parseFeatures({ type, name: 'Forest' })[0].precision).toBe(expectedPrecision);
});

it('keeps coordinates of zero', () => {
  expect(parseFeatures({ name: 'Buoy' })).toMatchObject([{ lat: 0, lng: 0 }]);
});

it('omits a feature that has no address part', () => {
  expect(parseFeatures({})).toEqual([]);
});

it('lists the segments of one street once', () => {
  expect(parseFeatures({ name: 'Mill Lane' }, { name: 'Mill Lane' })).toHaveLength(1);
});
