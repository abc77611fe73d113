import { useEffect, useState } from 'react';

import { useServices } from '../services';

/** The current time, refreshed every `intervalMs`. */
export function useNowMs(intervalMs: number): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());
  useEffect(
    () => clock.startInterval(() => setNowMs(clock.getNowMs()), intervalMs),
    [clock, intervalMs],
  );
  return nowMs;
}
