import { once } from 'node:events';
import { describeError } from './database/errors';

export function reportFatalError(error: unknown): void {
  console.error(describeError(error));
  process.exitCode = 1;
}

/** Calls `close` once, on SIGINT or SIGTERM. A second signal of the same kind ends the process at once. */
export function closeOnSignal(close: () => Promise<unknown>): void {
  Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')])
    .then(close)
    .catch(reportFatalError);
}
