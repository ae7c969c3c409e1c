/** Usage: npm run dev [-- <expo start options>] */
import { z } from 'zod';
import { spawnExpo } from '../scripts/spawnExpo';

const previewPort = z.string().default('8081').parse(process.env.PREVIEW_PORT);

const metro = spawnExpo(['start', 'dev', '--dev-client', '--port', previewPort, ...process.argv.slice(2)]);
metro.on('exit', (exitCode) => process.exit(exitCode));
for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  process.on(signal, () => metro.kill(signal));
}

console.log(`App preview: http://localhost:${previewPort}`);
