import type { Geolocation } from '../../src/services/device/geolocation';

/** Denver, where the elevation changes the result. */
export const fakeGeolocation: Geolocation = {
  getCurrentPosition: () =>
    Promise.resolve({ status: 'located', lat: 39.7392, lng: -104.9903, altitudeM: 1609 }),
};
