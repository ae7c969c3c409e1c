import { z } from 'zod';

const directoryConfigSchema = z.object({
  MEDIA_STORE: z.literal('directory').optional(),
  MEDIA_DIRECTORY: z.string(),
});

export const s3ConfigSchema = z.object({
  MEDIA_STORE: z.literal('s3'),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
  S3_REGION: z.string().default('us-east-1'),
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});
export type S3Config = z.infer<typeof s3ConfigSchema>;

export const mediaConfigSchema = z.discriminatedUnion(
  'MEDIA_STORE',
  [directoryConfigSchema, s3ConfigSchema],
  {
    error: 'must be directory or s3',
  },
);
export type MediaConfig = z.infer<typeof mediaConfigSchema>;
