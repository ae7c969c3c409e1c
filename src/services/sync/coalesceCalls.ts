import { Mutex } from 'async-mutex';

/** Returns a function that runs `task` one at a time. All calls that are made during a run share the next run. */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const mutex = new Mutex();
  let nextRun: Promise<void> | undefined;

  return () => {
    nextRun ??= mutex.runExclusive(() => {
      nextRun = undefined;
      return task();
    });
    return nextRun;
  };
}
