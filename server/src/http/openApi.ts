import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { createJsonSchemaTransform, createJsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { currentMemberSchema } from '../../../common/api/auth';
import { errorBodySchema } from '../../../common/api/errors';
import { RECORD_SCHEMAS } from '../../../common/records/entities';
import { pushItemSchema } from '../../../common/sync/push';

const NAMED_SCHEMAS = {
  Site: RECORD_SCHEMAS.site,
  Equipment: RECORD_SCHEMAS.equipment,
  Job: RECORD_SCHEMAS.job,
  ReadingSet: RECORD_SCHEMAS.reading_set,
  Photo: RECORD_SCHEMAS.photo,
  Report: RECORD_SCHEMAS.report,
  Member: RECORD_SCHEMAS.member,
  Company: RECORD_SCHEMAS.company,
  CurrentMember: currentMemberSchema,
  PushItem: pushItemSchema,
  Error: errorBodySchema,
};

/** Makes `server.swagger()` describe every route, with its access level and the common error body. */
export function registerOpenApi(server: FastifyInstance): void {
  const schemaRegistry = z.registry<{ id: string }>();
  for (const [id, schema] of Object.entries(NAMED_SCHEMAS)) {
    schemaRegistry.add(schema, { id });
  }
  const transformSchema = createJsonSchemaTransform({ schemaRegistry });

  server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Sightglass API', version: '1' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) => {
      const access = document.route.config?.access ?? 'public';
      const schema = {
        ...document.schema,
        security: access === 'public' ? [] : [{ bearerToken: [access] }],
        response: Object.assign({ default: errorBodySchema }, document.schema?.response),
      };
      return transformSchema({ ...document, schema });
    },
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });
}
