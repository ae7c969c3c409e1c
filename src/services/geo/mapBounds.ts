import type { Coordinates } from '../../../common/api/geo';

export type MapBounds = [west: number, south: number, east: number, north: number];

/** About 500 m of latitude, so that a single point is shown with its neighbourhood. */
const MARGIN_DEGREES = 0.005;

/** The Web Mercator projection ends here. */
const MAX_LATITUDE = 85;

function clampLatitude(lat: number): number {
  return Math.min(Math.max(lat, -MAX_LATITUDE), MAX_LATITUDE);
}

/** The area that shows all `points`, or the whole world when there are none. */
export function getMapBounds(points: readonly Coordinates[]): MapBounds {
  if (points.length === 0) {
    return [-180, -MAX_LATITUDE, 180, MAX_LATITUDE];
  }
  return points.reduce<MapBounds>(
    ([west, south, east, north], { lat, lng }) => [
      Math.min(west, lng - MARGIN_DEGREES),
      Math.min(south, clampLatitude(lat) - MARGIN_DEGREES),
      Math.max(east, lng + MARGIN_DEGREES),
      Math.max(north, clampLatitude(lat) + MARGIN_DEGREES),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

/** False for points in one building or block, which still overlap when the map is fitted to them. */
export function canSeparateByZoom(points: readonly Coordinates[]): boolean {
  const [west, south, east, north] = getMapBounds(points);
  const extentDegrees = Math.max(east - west, north - south) - 2 * MARGIN_DEGREES;
  return extentDegrees > MARGIN_DEGREES;
}
