import type { Clock } from '@lodgepole/mobile/lib/platform/clock';

export interface FakeClock extends Clock {
  /** Moves time forward. Each interval that came due fires once, as after a suspended app wakes. */
  advanceTime(durationMs: number): void;
}

interface Interval {
  callback: () => void;
  intervalMs: number;
  dueAtMs: number;
}

export function createFakeClock(startMs = Date.parse('2027-07-17T16:00:00Z')): FakeClock {
  const intervals = new Set<Interval>();
  let nowMs = startMs;

  return {
    getNowMs: () => nowMs,

    startInterval(callback, intervalMs) {
      const interval = { callback, intervalMs, dueAtMs: nowMs + intervalMs };
      intervals.add(interval);
      return () => void intervals.delete(interval);
    },

    advanceTime(durationMs) {
      nowMs += durationMs;
      for (const interval of intervals) {
        if (interval.dueAtMs > nowMs) continue;
        interval.dueAtMs = nowMs + interval.intervalMs;
        interval.callback();
      }
    },
  };
}
