import { ConnectionError } from '../api/apiClient';

interface SendRequest {
  /** Identifies what is sent. A new key starts at once, and aborts the attempt in flight. */
  key: string;
  nowMs: number;
  /** The time between two attempts with the same key. */
  intervalMs: number;
  send: (signal: AbortSignal) => Promise<void>;
}

interface Attempt {
  key: string;
  startedAtMs: number;
  controller: AbortController;
  isInFlight: boolean;
  completion: Promise<void>;
}

/** Runs at most one attempt at a time. It has no timer, because Android suspends those. */
export interface SendScheduler {
  /** Also waits for an attempt that another caller started, to keep the location task alive for it. */
  sendIfDue(request: SendRequest): Promise<void>;
  /** Aborts the attempt in flight, and makes the next one due. */
  reset(): void;
}

function logSendFailure(error: unknown): void {
  // Having no signal is routine, and the card shows it.
  if (!(error instanceof ConnectionError)) console.warn('Live share request failed', error);
}

function startAttempt({ key, nowMs, send }: SendRequest): Attempt {
  const controller = new AbortController();
  const attempt: Attempt = {
    key,
    startedAtMs: nowMs,
    controller,
    isInFlight: true,
    completion: send(controller.signal)
      .catch(logSendFailure)
      .finally(() => (attempt.isInFlight = false)),
  };
  return attempt;
}

function isDue(lastAttempt: Attempt | null, { key, nowMs, intervalMs }: SendRequest): boolean {
  if (lastAttempt?.key !== key) return true;
  // The absolute value, because the phone's clock can be set back.
  return !lastAttempt.isInFlight && Math.abs(nowMs - lastAttempt.startedAtMs) >= intervalMs;
}

export function createSendScheduler(): SendScheduler {
  let lastAttempt: Attempt | null = null;
  return {
    async sendIfDue(request) {
      if (isDue(lastAttempt, request)) {
        lastAttempt?.controller.abort();
        lastAttempt = startAttempt(request);
      }
      await lastAttempt?.completion;
    },

    reset() {
      lastAttempt?.controller.abort();
      lastAttempt = null;
    },
  };
}
