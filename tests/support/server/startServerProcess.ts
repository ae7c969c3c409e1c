import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { Environment } from '../../../server/src/config';
import { findFreePort } from './findFreePort';
import { waitUntil } from './waitUntil';

const ENTRY_POINT = path.join(__dirname, '../../../server/src/main.ts');

/** Runs the production entry point as a child process on a free port, and waits until it is healthy. */
export async function startServerProcess(environment: Environment) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_POINT], {
    env: { ...process.env, ...environment, PORT: String(port) },
    stdio: 'inherit',
  });
  const exit = once(child, 'exit');

  const isHealthy = () =>
    fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );

  await waitUntil(() => {
    if (child.exitCode !== null) {
      throw new Error(`The server exited with code ${child.exitCode} before it was healthy`);
    }
    return isHealthy();
  });

  return {
    url,
    isHealthy,
    /** Returns the exit code, which is null after SIGKILL. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
