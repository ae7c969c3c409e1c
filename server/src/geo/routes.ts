import { geoSearchRequestSchema, geoSearchResponseSchema } from '../../../common/api/geo';
import { getCaller } from '../auth/access';
import type { RoutesPlugin } from '../http/routesPlugin';
import { consumeRateLimit, type RateLimit } from '../rateLimits/rateLimiter';
import { searchPhoton } from './searchPhoton';

export const ADDRESS_SEARCH_LIMIT: RateLimit = {
  name: 'address_searches_per_user',
  maxCount: 30,
  windowSeconds: 60,
};

/** Photon's data is from OpenStreetMap, whose licence requires this credit. */
const ATTRIBUTION = '© OpenStreetMap contributors';

export const geoRoutes: RoutesPlugin = (server, { config, database }, done) => {
  server.get(
    '/geo/search',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Search for an address worldwide',
        description: 'Any failure of the geocoder is a 503 with the code geocoder_unavailable.',
        querystring: geoSearchRequestSchema,
        response: { 200: geoSearchResponseSchema },
      },
    },
    async (request) => {
      await consumeRateLimit(database, ADDRESS_SEARCH_LIMIT, getCaller(request).userId);
      const results = await searchPhoton(config, request.query, request.headers['accept-language']);
      return { results, attribution: ATTRIBUTION };
    },
  );
  done();
};
