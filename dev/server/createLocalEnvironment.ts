import type { Environment } from '../../server/src/config';

/** The server's required variables, for development and tests. */
export function createLocalEnvironment(options: {
  databaseUrl: string;
  smtpUrl: string;
  port: number;
  mediaDirectory: string;
}): Environment {
  return {
    DATABASE_URL: options.databaseUrl,
    SMTP_URL: options.smtpUrl,
    EMAIL_FROM: 'no-reply@sightglass.example',
    SIGN_IN_CODE_SECRET: 'secret-for-development-and-tests-only',
    MEDIA_DIRECTORY: options.mediaDirectory,
    PORT: String(options.port),
    PUBLIC_URL: `http://127.0.0.1:${options.port}`,
  };
}
