import { minBy } from 'es-toolkit';
import { getTimes } from 'suncalc';

import type { LatLon } from '../geo/coordinates';
import { MS_PER_DAY } from '../units/time';

const EVENT_KINDS = ['sunrise', 'sunset'] as const;

interface SunEvent {
  kind: (typeof EVENT_KINDS)[number];
  timeMs: number;
}

/** Over a flat horizon. Null during polar day and polar night. */
export function findNextSunEvent({ lat, lon }: LatLon, nowMs: number): SunEvent | null {
  const events = [-1, 0, 1].flatMap((dayOffset) => {
    const times = getTimes(new Date(nowMs + dayOffset * MS_PER_DAY), lat, lon);
    return EVENT_KINDS.map((kind) => ({ kind, timeMs: times[kind]?.getTime() ?? -Infinity }));
  });
  return (
    minBy(
      events.filter(({ timeMs }) => timeMs > nowMs),
      ({ timeMs }) => timeMs,
    ) ?? null
  );
}
