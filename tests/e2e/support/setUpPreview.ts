import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { request } from 'playwright-core';
import { findFreePort } from '../../support/server/findFreePort';
import { createTestDatabase } from '../../support/server/testDatabase';

const DEV_DIRECTORY = path.join(__dirname, '../../../dev');

/** With a cold cache, Metro transforms every module of the app. */
const STARTUP_TIMEOUT_MS = 20 * 60_000;

/** What the dev API and Metro print when they listen, and what the API prints when it cannot start. */
const READY_PATTERNS = [/^API: http/m, /^Waiting on /m];
const API_FAILURE_PATTERN = /^No API/m;

/** Runs the entry point of `npm run dev`. */
function spawnDevProcess(environment: Record<string, string>) {
  const devArguments = [path.join(DEV_DIRECTORY, 'start.ts'), '--localhost', '--max-workers', '2'];
  // CI turns off Metro's file watcher.
  const child = spawn(process.execPath, ['--import', 'tsx', ...devArguments], {
    env: { ...process.env, ...environment, CI: '1' },
  });
  // Metro and the API inherit the pipes, so `close` follows the exit of all three processes.
  const closed = once(child, 'close');
  let output = '';

  const ready = new Promise<void>((resolve, reject) => {
    const rejectWithOutput = () => reject(new Error(`The dev servers did not start:\n${output}`));
    function handleOutput(chunk: Buffer) {
      output += chunk;
      if (API_FAILURE_PATTERN.test(output)) {
        rejectWithOutput();
      } else if (READY_PATTERNS.every((pattern) => pattern.test(output))) {
        resolve();
      }
    }
    child.stdout.on('data', handleOutput);
    child.stderr.on('data', handleOutput);
    child.on('close', rejectWithOutput);
  });

  async function stop() {
    child.kill();
    await closed;
  }
  return { ready, stop };
}

/** Requests the bundle once, so that no test's timeout includes the build. */
async function buildBundle(previewUrl: string) {
  const client = await request.newContext({
    baseURL: previewUrl,
    timeout: STARTUP_TIMEOUT_MS,
    failOnStatusCode: true,
  });
  try {
    const indexPage = await (await client.get('/')).text();
    const [, bundlePath] = /<script src="([^"]+)"/.exec(indexPage);
    await client.get(bundlePath);
  } finally {
    await client.dispose();
  }
}

/** Runs the browser preview and the dev API for the calling test file, on free ports and a new database. */
export function setUpPreview() {
  const preview = { url: '', apiUrl: '' };
  let database: Awaited<ReturnType<typeof createTestDatabase>> | undefined;
  let devProcess: ReturnType<typeof spawnDevProcess> | undefined;

  beforeAll(async () => {
    database = await createTestDatabase();
    const [previewPort, apiPort] = await Promise.all([findFreePort(), findFreePort()]);
    Object.assign(preview, { url: `http://localhost:${previewPort}`, apiUrl: `http://127.0.0.1:${apiPort}` });
    devProcess = spawnDevProcess({
      PREVIEW_PORT: String(previewPort),
      DEV_API_HOST: '127.0.0.1',
      DEV_API_PORT: String(apiPort),
      DEV_DATABASE_NAME: database.name,
    });
    await devProcess.ready;
    await buildBundle(preview.url);
  }, STARTUP_TIMEOUT_MS);

  afterAll(async () => {
    await devProcess?.stop();
    if (database) {
      await database.drop();
      await rm(path.join(DEV_DIRECTORY, '.data', database.name), { recursive: true, force: true });
    }
  });
  return preview;
}
