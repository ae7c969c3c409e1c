import { MAX_REPORT_BODY_BYTES, reportRequestSchema } from '../../../common/api/reports';
import { reportSchema } from '../../../common/records/report';
import { reportSnapshotSchema } from '../../../common/reports/snapshot';
import { getCaller } from '../auth/access';
import { idParamsSchema } from '../http/idParams';
import type { RoutesPlugin } from '../http/routesPlugin';
import { createReport } from './createReport';
import { requireReport } from './reportQueries';
import { revokeReport } from './revokeReport';

export const reportRoutes: RoutesPlugin = (server, dependencies, done) => {
  const { database } = dependencies;

  server.post(
    '/reports',
    {
      config: { access: 'active_seat' },
      bodyLimit: MAX_REPORT_BODY_BYTES,
      schema: {
        summary: 'Freeze a report and issue its link',
        description:
          'Its site, reading sets and photos must have synced. The channel `email` queues an email.',
        body: reportRequestSchema,
        response: { 200: reportSchema },
      },
    },
    (request) => createReport(dependencies, getCaller(request), request.body),
  );

  server.get(
    '/reports/:id/snapshot',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Get a report as it was sent, also after its link is revoked',
        params: idParamsSchema,
        response: { 200: reportSnapshotSchema },
      },
    },
    async (request) => {
      const key = { companyId: getCaller(request).companyId, id: request.params.id };
      return (await requireReport(database, key)).snapshot;
    },
  );

  server.post(
    '/reports/:id/revoke',
    {
      config: { access: 'member' },
      schema: {
        summary: "Revoke a report's link permanently",
        params: idParamsSchema,
        response: { 200: reportSchema },
      },
    },
    (request) => revokeReport(database, getCaller(request), request.params.id),
  );
  done();
};
