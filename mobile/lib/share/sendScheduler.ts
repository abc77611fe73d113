interface SendAttempt {
  /** Identifies what is sent. A new key starts at once, and aborts the attempt in flight. */
  key: string;
  nowMs: number;
  /** The time between two attempts with the same key. */
  intervalMs: number;
  send: (signal: AbortSignal) => Promise<void>;
}

/** Runs at most one attempt at a time. It has no timer, because Android suspends those. */
export interface SendScheduler {
  sendIfDue(attempt: SendAttempt): Promise<void>;
  /** Aborts the attempt in flight, and makes the next one due. */
  reset(): void;
}

export function createSendScheduler(): SendScheduler {
  let lastAttempt: SendAttempt | null = null;
  let activeController: AbortController | null = null;

  function isDue({ key, nowMs, intervalMs }: SendAttempt): boolean {
    if (lastAttempt?.key !== key) return true;
    // The absolute value, because the phone's clock can be set back.
    return !activeController && Math.abs(nowMs - lastAttempt.nowMs) >= intervalMs;
  }

  return {
    async sendIfDue(attempt) {
      if (!isDue(attempt)) return;
      activeController?.abort();
      const controller = new AbortController();
      activeController = controller;
      lastAttempt = attempt;
      try {
        await attempt.send(controller.signal);
      } finally {
        if (activeController === controller) activeController = null;
      }
    },

    reset() {
      activeController?.abort();
      lastAttempt = null;
    },
  };
}
