import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from '../logger';

const LOG_METHODS = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;

/** Forwards the message only, because graphile-worker's metadata holds task payloads. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[LOG_METHODS[level]](message));
}
