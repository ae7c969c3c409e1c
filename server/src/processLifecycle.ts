import { describeError } from './database/errors';

export function reportFatalError(error: unknown): void {
  console.error(describeError(error));
  process.exitCode = 1;
}

/** Calls `close` on SIGINT or SIGTERM. A second signal of the same kind ends the process at once. */
export function closeOnSignal(close: () => Promise<unknown>): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void close().catch(reportFatalError));
  }
}
