import { fastify, type FastifyRequest } from 'fastify';
import { z } from 'zod';
import { normalizeSearchText } from '../../common/text';
import type { PhotonFeature } from '../../server/src/geo/photonResponse';
import { DEMO_ADDRESSES } from './demoAddresses';

type FakePhotonResponse = { statusCode: number; body: unknown } | 'no_response';

export interface FakePhotonServer {
  url: string;
  /** Oldest first. */
  requests: Pick<FastifyRequest, 'query' | 'headers'>[];
  /** Replaces the response to the next search. */
  setNextResponse: (response: FakePhotonResponse) => void;
  close: () => Promise<void>;
}

/** Like Photon, the stand-in refuses a blank `q` and an unknown parameter. */
const querySchema = z.strictObject({
  q: z.string().trim().min(1),
  limit: z.coerce.number().default(15),
  lat: z.coerce.number().optional(),
  lon: z.coerce.number().optional(),
});

/** A street matches whatever the house number, as it does where Photon has no house numbers. */
function isMatch({ properties: { type, ...addressParts } }: PhotonFeature, searchText: string): boolean {
  const addressText = normalizeSearchText(Object.values(addressParts).join(' '));
  return normalizeSearchText(searchText)
    .split(/[\s,]+/)
    .every((word) => addressText.includes(word) || (type === 'street' && /^\d/.test(word)));
}

function searchDemoAddresses(query: unknown): FakePhotonResponse {
  const { data, error } = querySchema.safeParse(query);
  if (error) {
    return { statusCode: 400, body: { message: z.prettifyError(error) } };
  }
  const features = DEMO_ADDRESSES.filter((feature) => isMatch(feature, data.q)).slice(0, data.limit);
  return { statusCode: 200, body: { type: 'FeatureCollection', features } };
}

/** Serves Photon's search route on a free loopback port. */
export async function startFakePhotonServer(): Promise<FakePhotonServer> {
  const server = fastify({ forceCloseConnections: true });
  const requests: FakePhotonServer['requests'] = [];
  const queuedResponses: FakePhotonResponse[] = [];

  server.get('/api', ({ query, headers }, reply) => {
    requests.push({ query, headers });
    const response = queuedResponses.shift() ?? searchDemoAddresses(query);
    if (response !== 'no_response') {
      reply.status(response.statusCode).send(response.body);
    }
  });

  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    requests,
    setNextResponse: (response) => void queuedResponses.push(response),
    close: () => server.close(),
  };
}
