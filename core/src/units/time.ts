import type { Quantity } from './quantity';

export const MS_PER_SECOND = 1000;
export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 60 * SECONDS_PER_MINUTE;
export const MS_PER_MINUTE = SECONDS_PER_MINUTE * MS_PER_SECOND;
export const MS_PER_HOUR = SECONDS_PER_HOUR * MS_PER_SECOND;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

interface DurationParts {
  hours: number;
  minutes: number;
  seconds: number;
}

function splitDuration(durationS: number): DurationParts {
  const wholeSeconds = Math.max(0, Math.floor(durationS));
  return {
    hours: Math.floor(wholeSeconds / SECONDS_PER_HOUR),
    minutes: Math.floor((wholeSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE),
    seconds: wholeSeconds % SECONDS_PER_MINUTE,
  };
}

function roundToMinute(durationS: number): number {
  return Math.round(durationS / SECONDS_PER_MINUTE) * SECONDS_PER_MINUTE;
}

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `1:24:08`, or `1:34` under an hour. */
export function formatStopwatch(durationS: number): string {
  const { hours, minutes, seconds } = splitDuration(durationS);
  return hours > 0
    ? `${hours}:${padDigits(minutes)}:${padDigits(seconds)}`
    : `${minutes}:${padDigits(seconds)}`;
}

/** `6 h 10 min`, or `45 min` under an hour. */
export function formatDuration(durationS: number): string {
  const { hours, minutes } = splitDuration(roundToMinute(durationS));
  return hours > 0 ? `${hours} h ${padDigits(minutes)} min` : `${minutes} min`;
}

/** `6:10` `h`, or `45` `min` under an hour. */
export function toDurationQuantity(durationS: number): Quantity {
  const { hours, minutes } = splitDuration(roundToMinute(durationS));
  return hours > 0
    ? { value: `${hours}:${padDigits(minutes)}`, unit: 'h' }
    : { value: String(minutes), unit: 'min' };
}

/** `just now`, `12 min ago`, `3 h ago` or `2 days ago`. */
export function formatAge(ageMs: number): string {
  if (ageMs < MS_PER_MINUTE) return 'just now';
  if (ageMs < MS_PER_HOUR) return `${Math.floor(ageMs / MS_PER_MINUTE)} min ago`;
  if (ageMs < MS_PER_DAY) return `${Math.floor(ageMs / MS_PER_HOUR)} h ago`;
  const dayCount = Math.floor(ageMs / MS_PER_DAY);
  return dayCount === 1 ? '1 day ago' : `${dayCount} days ago`;
}
