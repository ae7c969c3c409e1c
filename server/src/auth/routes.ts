import { z } from 'zod';
import {
  codeRequestSchema,
  currentMemberSchema,
  verifyRequestSchema,
  verifyResponseSchema,
} from '../../../common/api/auth';
import { removeMember } from '../companies/members';
import type { RoutesPlugin } from '../http/routesPlugin';
import { getClientAddress } from '../rateLimits/requestRateLimit';
import { getBearerToken, getCaller } from './access';
import { revokeSession } from './sessions';
import { requestSignInCode, signIn } from './signIn';

const emptyResponseSchema = z.object({});

export const authRoutes: RoutesPlugin = (server, dependencies, done) => {
  const { database } = dependencies;

  server.post(
    '/auth/code',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Email a sign-in code',
        description: 'The response does not show whether the address belongs to a user.',
        body: codeRequestSchema,
        response: { 202: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      await requestSignInCode(database, request.body.email, getClientAddress(request));
      return reply.status(202).send({});
    },
  );

  server.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchange a sign-in code for a bearer token',
        body: verifyRequestSchema,
        response: { 200: verifyResponseSchema },
      },
    },
    (request) => signIn(dependencies, request.body, getClientAddress(request)),
  );

  server.get(
    '/auth/member',
    {
      config: { access: 'member' },
      schema: { summary: "Get the caller's company, role and seat", response: { 200: currentMemberSchema } },
    },
    (request) => getCaller(request),
  );

  server.post(
    '/auth/sign-out',
    {
      config: { access: 'member' },
      schema: { summary: 'Revoke the bearer token', response: { 200: emptyResponseSchema } },
    },
    async (request) => {
      await revokeSession(database, getBearerToken(request));
      return {};
    },
  );

  server.post(
    '/auth/leave',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Leave the company',
        description:
          "The company keeps the caller's records. Each of the caller's tokens then gets membership_ended.",
        response: { 200: emptyResponseSchema },
      },
    },
    async (request) => {
      const caller = getCaller(request);
      await removeMember(database, caller, caller.userId);
      return {};
    },
  );
  done();
};
