import { z } from 'zod';
import { mediaConfigSchema } from './media/mediaConfig';

const MIN_SECRET_LENGTH = 32;
export const DEFAULT_CONNECTION_TIMEOUT_MS = 10_000;

const commaSeparatedSchema = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const apiConfigSchema = databaseConfigSchema.extend({
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  DATABASE_CONNECTION_TIMEOUT_MS: z.coerce.number().int().min(1).default(DEFAULT_CONNECTION_TIMEOUT_MS),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  EMAIL_FROM: z.email(),
  SIGN_IN_CODE_SECRET: z.string().min(MIN_SECRET_LENGTH),
  PUBLIC_URL: httpUrlSchema,
  PHOTON_URL: httpUrlSchema.optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: commaSeparatedSchema.pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))),
  CORS_ORIGINS: commaSeparatedSchema.pipe(z.array(httpUrlSchema)),
  PHOTO_QUOTA_GB: z.coerce.number().positive().default(100),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export const serverConfigSchema = apiConfigSchema.and(mediaConfigSchema);
export type ServerConfig = z.infer<typeof serverConfigSchema>;

export type Environment = Record<string, string | undefined>;

/** Throws an error that names each invalid variable and never its value. An empty variable counts as unset. */
export function parseConfig<TConfig>(schema: z.ZodType<TConfig>, environment: Environment): TConfig {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (error) {
    const lines = error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
    throw new Error(['Invalid configuration:', ...lines].join('\n'));
  }
  return data;
}
