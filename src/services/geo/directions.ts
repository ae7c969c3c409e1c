import type { Coordinates } from '../../../common/api/geo';
import type { Site } from '../../../common/records/site';

/** An address or a point. */
export type Destination = string | Coordinates;

/** Both links open the maps app, or its web page when the app is not installed. */
const DIRECTIONS_URLS = {
  apple: 'https://maps.apple.com/?daddr=',
  google: 'https://www.google.com/maps/dir/?api=1&destination=',
};

export function getCoordinates({ lat, lng }: Pick<Site, 'lat' | 'lng'>): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** The address comes first, because a pin from address search can be the midpoint of a long street. */
export function getDestination(site: Site): Destination | null {
  return site.address || getCoordinates(site);
}

export function createDirectionsUrl(destination: Destination, mapsApp: keyof typeof DIRECTIONS_URLS): string {
  const query = typeof destination === 'string' ? destination : `${destination.lat},${destination.lng}`;
  return DIRECTIONS_URLS[mapsApp] + encodeURIComponent(query);
}
