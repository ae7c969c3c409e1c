import type { PhotonFeature } from '../../server/src/geo/photonResponse';

const PORTLAND = { city: 'Portland', state: 'Maine', postcode: '04101', country: 'United States' };

function createFeature(lat: number, lng: number, properties: PhotonFeature['properties']): PhotonFeature {
  return { geometry: { coordinates: [lng, lat] }, properties };
}

/** The addresses that the stand-in geocoder knows. The coordinates are approximate. */
export const DEMO_ADDRESSES: PhotonFeature[] = [
  createFeature(43.6524, -70.2589, { ...PORTLAND, housenumber: '18', street: 'Maple Street' }),
  createFeature(43.6571, -70.2497, { ...PORTLAND, housenumber: '41', street: 'Dock Road' }),
  createFeature(43.6789, -70.2761, { ...PORTLAND, housenumber: '260', street: 'Ocean Avenue' }),
  createFeature(43.6592, -70.2573, { ...PORTLAND, housenumber: '389', street: 'Congress Street' }),
  createFeature(43.6548, -70.2632, { ...PORTLAND, type: 'street', name: 'Congress Street' }),
  createFeature(43.6701, -70.2819, { ...PORTLAND, type: 'street', name: 'Forest Avenue' }),
  createFeature(43.6591, -70.2568, {
    type: 'city',
    name: 'Portland',
    state: 'Maine',
    country: 'United States',
  }),
  createFeature(39.7392, -104.9903, {
    type: 'city',
    name: 'Denver',
    state: 'Colorado',
    country: 'United States',
  }),
  createFeature(48.8632, 2.3891, {
    housenumber: '10',
    street: 'Avenue Gambetta',
    city: 'Paris',
    country: 'France',
  }),
  createFeature(52.5163, 13.3889, {
    type: 'street',
    name: 'Friedrichstraße',
    city: 'Berlin',
    country: 'Deutschland',
  }),
  createFeature(-23.5505, -46.6333, { type: 'city', name: 'São Paulo', country: 'Brasil' }),
  createFeature(35.6769, 139.7639, { type: 'city', name: '東京都', country: '日本' }),
];
