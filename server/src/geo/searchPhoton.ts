import type { AddressResult, GeoSearchRequest } from '../../../common/api/geo';
import type { ServerConfig } from '../config';
import { ApiError } from '../http/ApiError';
import { parsePhotonResponse } from './photonResponse';

const RESULT_LIMIT = 5;
const TIMEOUT_MS = 5000;
/** About 1 km, so that the geocoder does not learn an exact position. */
const BIAS_FRACTION_DIGITS = 2;

/** Photon refuses unknown parameters, so the caller's query string is never forwarded. */
function createSearchParameters({ q, lat, lng }: GeoSearchRequest): URLSearchParams {
  const parameters = new URLSearchParams({ q, limit: String(RESULT_LIMIT) });
  if (lat !== undefined && lng !== undefined) {
    parameters.set('lat', lat.toFixed(BIAS_FRACTION_DIGITS));
    parameters.set('lon', lng.toFixed(BIAS_FRACTION_DIGITS));
  }
  return parameters;
}

/** Every failure has this code, because the app would read a forwarded 401 or 403 as a sign-in failure. */
function throwUnavailable(message: string): never {
  throw new ApiError('geocoder_unavailable', message);
}

export async function searchPhoton(
  config: Pick<ServerConfig, 'PHOTON_URL' | 'PUBLIC_URL'>,
  search: GeoSearchRequest,
  acceptLanguage = '*',
): Promise<AddressResult[]> {
  if (!config.PHOTON_URL) {
    throwUnavailable('PHOTON_URL is not set');
  }
  const response = await fetch(`${config.PHOTON_URL}/api?${createSearchParameters(search).toString()}`, {
    // Unlike the lang parameter, this header falls back when Photon lacks the language.
    headers: { 'user-agent': `Sightglass (${config.PUBLIC_URL})`, 'accept-language': acceptLanguage },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(() => throwUnavailable(`The geocoder is unreachable or took more than ${TIMEOUT_MS} ms`));
  if (!response.ok) {
    await response.body?.cancel();
    throwUnavailable(`The geocoder responded with status ${response.status}`);
  }
  // A parse error can quote the searched address, so it must not reach the log.
  return response
    .json()
    .then(parsePhotonResponse)
    .catch(() => throwUnavailable("The geocoder's response is not a Photon FeatureCollection"));
}
