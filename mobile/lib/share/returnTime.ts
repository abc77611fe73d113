import { MS_PER_HOUR, MS_PER_MINUTE } from '@lodgepole/core/units/time';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

export const RETURN_TIME_STEP_MS = 30 * MS_PER_MINUTE;

/** The first half hour that is at least `hourCount` hours away. */
export function suggestReturnTimeMs(nowMs: number, hourCount: number): number {
  return Math.ceil((nowMs + hourCount * MS_PER_HOUR) / RETURN_TIME_STEP_MS) * RETURN_TIME_STEP_MS;
}

/** `today`, `tomorrow` or `Sat, Jul 17`. */
export function formatReturnDay(timeMs: number, nowMs: number): string {
  const dayCount = differenceInCalendarDays(timeMs, nowMs);
  return ['today', 'tomorrow'][dayCount] ?? format(timeMs, 'EEE, MMM d');
}
