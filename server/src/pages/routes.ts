import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import type { RoutesPlugin } from '../http/routesPlugin';
import { FONT_FILES } from './fonts';

const FONT_MAX_AGE_SECONDS = 30 * 24 * 60 * 60;

export const fontRoutes: RoutesPlugin = (server, _dependencies, done) => {
  server.get(
    '/fonts/:fileName',
    {
      config: { access: 'public' },
      schema: {
        hide: true,
        params: z.object({ fileName: z.enum(FONT_FILES.map(({ fileName }) => fileName)) }),
      },
    },
    async ({ params }, reply) => {
      const font = await readFile(require.resolve(`@fontsource-variable/inter/files/${params.fileName}`));
      return reply
        .type('font/woff2')
        .header('cache-control', `public, max-age=${FONT_MAX_AGE_SECONDS}`)
        .send(font);
    },
  );
  done();
};
