import { createTimer } from '../timer';

interface RepeatedRequest {
  /** The time between the end of one request and the start of the next. */
  delayMs: number;
  sendRequest: () => Promise<void>;
  /** `error` is null after a success. */
  onSettled: (error: unknown) => void;
}

/** Sends one request at a time until the returned function is called. After that, no callback runs. */
export function repeatRequest({ delayMs, sendRequest, onSettled }: RepeatedRequest): () => void {
  const timer = createTimer();
  let isCancelled = false;

  function handleSettled(error: unknown): void {
    if (!isCancelled) {
      timer.start(delayMs, runRequest);
      onSettled(error);
    }
  }

  function runRequest(): void {
    sendRequest().then(() => handleSettled(null), handleSettled);
  }

  timer.start(0, runRequest);
  return () => {
    isCancelled = true;
    timer.cancel();
  };
}
