import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { HTTP_STATUS_BY_ERROR_CODE } from '../../../common/api/errors';
import { shareCodeSchema, viewerTokenSchema } from '../../../common/api/shares';
import { getSharePath, SHARE_FORM_PATH } from '../../../common/sharing/links';
import { isCodeError } from '../../../common/sharing/viewerText';
import { ApiError } from '../http/ApiError';
import type { RoutesPlugin } from '../http/routesPlugin';
import { handlePageError, SECRET_URL_HEADERS, sendPage } from '../pages/sendPage';
import { getClientAddress } from '../rateLimits/requestRateLimit';
import { createCodeFormPage, createViewerPage, ENDED_PAGE, VIEWER_SCRIPT_PATH } from './pages';
import { renderReadings } from './renderReadings';
import { exchangeShareCode, findLatestFrame } from './viewerQueries';
import { getViewerUnits, unitsQuerySchema } from './viewerUnits';

const VIEWER_SCHEMA = { params: viewerTokenSchema, querystring: unitsQuerySchema };

function parseShareCode(typedCode: string): string {
  const { data: code } = shareCodeSchema.safeParse(typedCode);
  if (code === undefined) {
    throw new ApiError('invalid_request', 'querystring.code: not a share code');
  }
  return code;
}

export const sharePageRoutes: RoutesPlugin = (server, { database }, done) => {
  server.setErrorHandler(handlePageError);

  server.get(
    SHARE_FORM_PATH,
    {
      config: { access: 'public' },
      schema: {
        summary: "The code form, as HTML. A correct code redirects to the share's page.",
        querystring: z.object({ code: z.string().optional() }),
      },
    },
    async (request, reply) => {
      const typedCode = request.query.code;
      if (typedCode === undefined) {
        return sendPage(reply, createCodeFormPage());
      }
      try {
        const token = await exchangeShareCode(database, parseShareCode(typedCode), getClientAddress(request));
        return reply.redirect(getSharePath(token), 303);
      } catch (error) {
        if (error instanceof ApiError && isCodeError(error.code)) {
          reply.status(HTTP_STATUS_BY_ERROR_CODE[error.code]);
          return sendPage(reply, createCodeFormPage(typedCode, error.code));
        }
        throw error;
      }
    },
  );

  server.get(
    '/s/:token',
    { config: { access: 'public' }, schema: { summary: "A share's page, as HTML", ...VIEWER_SCHEMA } },
    async ({ params, query, headers }, reply) => {
      const latestFrame = await findLatestFrame(database, params.token);
      if (!latestFrame) {
        return sendPage(reply.status(404), ENDED_PAGE);
      }
      const units = getViewerUnits(query.units, headers['accept-language']);
      return sendPage(reply, createViewerPage(params.token, latestFrame, units));
    },
  );

  server.get(
    '/s/:token/readings',
    { config: { access: 'public' }, schema: { hide: true, ...VIEWER_SCHEMA } },
    async ({ params, query, headers }, reply) => {
      const latestFrame = await findLatestFrame(database, params.token);
      if (!latestFrame) {
        return reply.status(404).send();
      }
      const { markup } = renderReadings(latestFrame, getViewerUnits(query.units, headers['accept-language']));
      return reply.type('text/html; charset=utf-8').headers(SECRET_URL_HEADERS).send(markup);
    },
  );

  server.get(
    VIEWER_SCRIPT_PATH,
    { config: { access: 'public' }, schema: { hide: true } },
    async (_request, reply) =>
      reply.type('text/javascript').send(await readFile(path.join(__dirname, 'viewerScript.js'))),
  );
  done();
};
