import type { Clock } from '../lib/platform/clock';

export const systemClock: Clock = {
  getNowMs: () => Date.now(),

  startInterval(callback, intervalMs) {
    const timer = setInterval(callback, intervalMs);
    return () => clearInterval(timer);
  },
};
