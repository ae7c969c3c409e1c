import {
  codeLookupSchema,
  frameUpdateResponseSchema,
  frameUpdateSchema,
  latestFrameSchema,
  shareRequestSchema,
  shareSchema,
  stopShareResponseSchema,
  viewerTokenSchema,
} from '../../../common/api/shares';
import { getSharePath } from '../../../common/sharing/links';
import { getBearerToken } from '../auth/access';
import { ApiError } from '../http/ApiError';
import { idParamsSchema } from '../http/idParams';
import type { RoutesPlugin } from '../http/routesPlugin';
import { getClientAddress } from '../rateLimits/requestRateLimit';
import { createShare, deleteShare, storeFrame } from './publisherQueries';
import { exchangeShareCode, findLatestFrame } from './viewerQueries';

export const shareRoutes: RoutesPlugin = (server, { config, database }, done) => {
  server.post(
    '/shares',
    {
      config: { access: 'active_seat' },
      schema: {
        summary: 'Start a live share',
        description: "It ends the bearer token's previous share. Only that token can update or stop it.",
        body: shareRequestSchema,
        response: { 200: shareSchema },
      },
    },
    async (request) => {
      const { id, code, publicToken, expiresAt } = await createShare(
        database,
        getBearerToken(request),
        request.body.frame,
      );
      const link = config.PUBLIC_URL + getSharePath(publicToken);
      return { id, code, link, qrPayload: link, expiresAt };
    },
  );

  server.put(
    '/shares/:id/frame',
    {
      config: { access: 'active_seat' },
      schema: {
        summary: "Replace a share's values",
        params: idParamsSchema,
        body: frameUpdateSchema,
        response: { 200: frameUpdateResponseSchema },
      },
    },
    async (request) => ({
      storedSequence: await storeFrame(database, getBearerToken(request), request.params.id, request.body),
    }),
  );

  server.delete(
    '/shares/:id',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Stop a share and delete its values',
        params: idParamsSchema,
        response: { 200: stopShareResponseSchema },
      },
    },
    async (request) => {
      await deleteShare(database, getBearerToken(request), request.params.id);
      return { isStopped: true } as const;
    },
  );

  server.post(
    '/shares/lookup',
    {
      config: { access: 'public' },
      schema: {
        summary: "Exchange a share's code for its token",
        body: codeLookupSchema,
        response: { 200: viewerTokenSchema },
      },
    },
    async (request) => ({
      token: await exchangeShareCode(database, request.body.code, getClientAddress(request)),
    }),
  );

  server.get(
    '/s/:token/frame',
    {
      config: { access: 'public' },
      schema: {
        summary: "Get a share's latest values",
        description: 'Unknown, stopped and expired shares give the same 404.',
        params: viewerTokenSchema,
        response: { 200: latestFrameSchema },
      },
    },
    async ({ params }) => {
      const latestFrame = await findLatestFrame(database, params.token);
      if (!latestFrame) {
        throw new ApiError('not_found', 'No active share has this token');
      }
      return latestFrame;
    },
  );
  done();
};
