import { geoSearchResponseSchema, type GeoSearchResponse } from '../../../common/api/geo';
import type { ApiClient } from '../api/apiClient';
import { getApiFailure, isConnectivityError } from '../api/apiFailure';
import { listSitePins } from '../sites/listSitePins';
import type { SqlExecutor } from '../storage/database';

/** Prefers results near one of the company's sites, because a street name alone matches worldwide. */
export async function searchAddresses(
  api: ApiClient,
  executor: SqlExecutor,
  searchText: string,
  signal: AbortSignal,
): Promise<GeoSearchResponse> {
  const [nearbyPin] = await listSitePins(executor, 1);
  const bias = nearbyPin && { lat: String(nearbyPin.lat), lng: String(nearbyPin.lng) };
  return api.requestJson('GET /geo/search', geoSearchResponseSchema, {
    query: { q: searchText, ...bias },
    signal,
  });
}

export type AddressSearchFailure = 'offline' | 'rate_limited' | 'unavailable';

export function getAddressSearchFailure(error: unknown): AddressSearchFailure {
  if (isConnectivityError(error)) {
    return 'offline';
  }
  return getApiFailure(error)?.code === 'rate_limited' ? 'rate_limited' : 'unavailable';
}
