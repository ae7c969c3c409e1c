/** Usage: npm run dev [-- <expo start options>] */
import { fork } from 'node:child_process';
import path from 'node:path';
import { spawnExpo } from '../scripts/spawnExpo';
import { parseConfig } from '../server/src/config';
import { devConfigSchema } from './server/devConfig';

const {
  PREVIEW_PORT: previewPort,
  DEV_API_HOST: apiHost,
  DEV_API_PORT: apiPort,
} = parseConfig(devConfigSchema, process.env);

// The API is its own process, so Metro keeps serving the offline app if the API cannot start.
const api = fork(path.join(__dirname, 'server/main.ts'));
process.on('exit', () => api.kill());

const metro = spawnExpo(['start', 'dev', '--dev-client', `--port=${previewPort}`, ...process.argv.slice(2)], {
  EXPO_PUBLIC_API_URL: `http://${apiHost}:${apiPort}`,
});
metro.on('exit', (exitCode) => process.exit(exitCode));
for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  process.on(signal, () => metro.kill(signal));
}

console.log(`App preview: http://localhost:${previewPort}`);
