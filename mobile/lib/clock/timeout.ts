import type { Clock } from '../platform/clock';

/** Calls `callback` once, after `delayMs`. Returns a function that cancels it. */
export function startTimeout(clock: Clock, delayMs: number, callback: () => void): () => void {
  const stopInterval = clock.startInterval(() => {
    stopInterval();
    callback();
  }, delayMs);
  return stopInterval;
}

/** Resolves after `delayMs`, or as soon as `signal` is aborted. */
export function waitForDelay(clock: Clock, delayMs: number, signal: AbortSignal): Promise<void> {
  if (signal.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const cancelTimeout = startTimeout(clock, delayMs, endWait);
    signal.addEventListener('abort', endWait);

    function endWait(): void {
      cancelTimeout();
      signal.removeEventListener('abort', endWait);
      resolve();
    }
  });
}
