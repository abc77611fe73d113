import { createStore } from 'zustand';

import { createFakeClock, type FakeClock } from '../fakes/clock';
import { persistPhoneState } from './storage';

const TICK_INTERVAL_MS = 200;

/** Real time plus everything that has been skipped, which a reload keeps. */
export function createPreviewClock(): FakeClock {
  const store = createStore(() => ({ offsetMs: 0 }));
  persistPhoneState('clock', store);

  const getNowMs = (): number => Date.now() + store.getState().offsetMs;
  const intervalClock = createFakeClock(getNowMs());
  const runDueIntervals = (): void =>
    intervalClock.advanceTime(getNowMs() - intervalClock.getNowMs());
  setInterval(runDueIntervals, TICK_INTERVAL_MS);

  return {
    ...intervalClock,
    getNowMs,
    advanceTime(durationMs) {
      store.setState(({ offsetMs }) => ({ offsetMs: offsetMs + durationMs }));
      runDueIntervals();
    },
  };
}
