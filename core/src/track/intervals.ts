import { sumBy } from 'es-toolkit';

import { MS_PER_SECOND } from '../units/time';

/** A span between a start or resume and the next pause. `endMs` is null while it lasts. */
export interface RecordingInterval {
  startMs: number;
  endMs: number | null;
}

/** Returns -1 for a time before the start or during a pause. */
export function findIntervalIndex(intervals: RecordingInterval[], timeMs: number): number {
  return intervals.findIndex(
    ({ startMs, endMs }) => timeMs >= startMs && timeMs <= (endMs ?? Infinity),
  );
}

export function closeIntervals(
  intervals: RecordingInterval[],
  timeMs: number,
): RecordingInterval[] {
  return intervals.map(({ startMs, endMs }) => ({
    startMs,
    endMs: endMs ?? Math.max(startMs, timeMs),
  }));
}

export function getRecordedDurationS(intervals: RecordingInterval[], nowMs: number): number {
  const durationMs = sumBy(intervals, ({ startMs, endMs }) =>
    Math.max(0, (endMs ?? nowMs) - startMs),
  );
  return Math.floor(durationMs / MS_PER_SECOND);
}
