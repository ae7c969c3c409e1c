import { buildServer } from '../../server/src/buildServer';
import { parseConfig, serverConfigSchema } from '../../server/src/config';
import { createDependencies } from '../../server/src/dependencies';

/** The server is only built to list its routes, so nothing connects to these addresses. */
const UNUSED_ENVIRONMENT = {
  DATABASE_URL: 'postgres://unused.invalid',
  SMTP_URL: 'smtp://unused.invalid',
  EMAIL_FROM: 'unused@unused.invalid',
  SIGN_IN_CODE_SECRET: 'unused'.repeat(6),
  MEDIA_DIRECTORY: 'unused',
  PUBLIC_URL: 'https://unused.invalid',
};

export async function generateOpenApiDocument(): Promise<object> {
  const server = buildServer(createDependencies(parseConfig(serverConfigSchema, UNUSED_ENVIRONMENT)));
  await server.ready();
  return server.swagger();
}
