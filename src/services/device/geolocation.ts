import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

export type PositionResult =
  | { status: 'located'; lat: number; lng: number; altitudeM: number | null }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface Geolocation {
  /** Requests the location permission if it has not been granted. */
  getCurrentPosition: () => Promise<PositionResult>;
}

export const geolocation: Geolocation = {
  async getCurrentPosition() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) {
      return { status: 'denied' };
    }
    try {
      const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
      // A position without altitude reports 0 m, with an accuracy of 0 on Android and −1 on iOS.
      const hasAltitude = (coords.altitudeAccuracy ?? 0) > 0;
      return {
        status: 'located',
        lat: coords.latitude,
        lng: coords.longitude,
        altitudeM: hasAltitude ? coords.altitude : null,
      };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
