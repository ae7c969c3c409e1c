import { z } from 'zod';

/** The environment variables of `npm run dev`. */
export const devConfigSchema = z.object({
  DEV_DATABASE_NAME: z.string().default('sightglass_dev'),
  // Anyone who reaches the dev API can read its sign-in codes, so it is on loopback unless this says otherwise.
  DEV_API_HOST: z.string().default('localhost'),
  DEV_API_PORT: z.coerce.number().int().default(3000),
  PREVIEW_PORT: z.coerce.number().int().default(8081),
});
