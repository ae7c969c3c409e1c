/** A timeout with at most one pending callback: `start` replaces the previous one. */
export interface Timer {
  start: (delayMs: number, callback: () => void) => void;
  cancel: () => void;
}

export function createTimer(): Timer {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  return {
    start(delayMs, callback) {
      clearTimeout(timeout);
      timeout = setTimeout(callback, delayMs);
    },
    cancel: () => clearTimeout(timeout),
  };
}

/** Resolves after `delayMs`. Rejects as soon as `signal` aborts, which ends a polling loop. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => {
      signal.removeEventListener('abort', handleAbort);
      resolve();
    }, delayMs);

    function handleAbort(): void {
      clearTimeout(timeout);
      reject(new Error(`signal aborted during a delay of ${delayMs} ms`));
    }

    if (signal.aborted) {
      handleAbort();
    } else {
      signal.addEventListener('abort', handleAbort);
    }
  });
}
