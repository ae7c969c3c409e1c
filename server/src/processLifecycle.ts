import { once } from 'node:events';
import { describeError, isUnavailableError } from './database/errors';
import type { Logger } from './logger';

export function reportFatalError(error: unknown): void {
  console.error(describeError(error));
  process.exitCode = 1;
}

/**
 * graphile-worker does not handle the failure of the query that records a task's result, so a database outage
 * would end the process. Any other unhandled rejection still does.
 */
export function tolerateDatabaseOutages(logger: Logger): void {
  process.on('unhandledRejection', (error) => {
    if (!isUnavailableError(error)) {
      throw error;
    }
    logger.error({ err: error }, 'A background query failed');
  });
}

/** Calls `close` once, on SIGINT or SIGTERM. A second signal of the same kind ends the process at once. */
export function closeOnSignal(close: () => Promise<unknown>): void {
  Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')])
    .then(close)
    .catch(reportFatalError);
}
