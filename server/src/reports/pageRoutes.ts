import { z } from 'zod';
import { PHOTO_CONTENT_TYPE, photoDownloadQuerySchema } from '../../../common/api/photos';
import { getReportPath, getReportPhotoUrl } from '../../../common/api/reports';
import { createNoticePage } from '../../../common/html/renderPage';
import { createReportPage } from '../../../common/reports/createReportPage';
import type { RoutesPlugin } from '../http/routesPlugin';
import { handlePageError, SECRET_URL_HEADERS, sendPage } from '../pages/sendPage';
import { readPhotoMedia } from '../photos/photoMedia';
import { findPublicReport, listPublicMediaKeys } from './reportQueries';

const UNAVAILABLE_PAGE = createNoticePage(
  'This report is not available',
  'The link may be incomplete, or it may have been withdrawn. Ask the company that sent it for a new link.',
);

const tokenParamsSchema = z.object({ token: z.string() });

export const reportPageRoutes: RoutesPlugin = (server, { database, mediaStore }, done) => {
  server.setErrorHandler(handlePageError);

  server.get(
    '/r/:token',
    {
      config: { access: 'public' },
      schema: { summary: "The customer's report page, as HTML", params: tokenParamsSchema },
    },
    async ({ params }, reply) => {
      const report = await findPublicReport(database, params.token);
      if (!report) {
        return sendPage(reply.status(404), UNAVAILABLE_PAGE);
      }
      const reportPath = getReportPath(report.publicToken);
      const photos = report.mediaKeys.map((_mediaKey, index) => ({
        imageUrl: getReportPhotoUrl(reportPath, index, 'thumbnail'),
        fullSizeUrl: getReportPhotoUrl(reportPath, index, 'full'),
      }));
      return sendPage(reply, createReportPage(report.snapshot, photos));
    },
  );

  server.get(
    '/r/:token/photos/:index',
    {
      config: { access: 'public' },
      schema: {
        summary: 'A photo of the report, as JPEG',
        params: tokenParamsSchema.extend({ index: z.coerce.number().int().min(0) }),
        querystring: photoDownloadQuerySchema,
      },
    },
    async ({ params, query }, reply) => {
      const mediaKey = (await listPublicMediaKeys(database, params.token))[params.index];
      if (!mediaKey) {
        return sendPage(reply.status(404), UNAVAILABLE_PAGE);
      }
      const image = await readPhotoMedia(mediaStore, mediaKey, query.variant);
      return reply.type(PHOTO_CONTENT_TYPE).headers(SECRET_URL_HEADERS).send(image);
    },
  );
  done();
};
