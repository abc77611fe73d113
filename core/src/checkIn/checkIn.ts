import { MS_PER_MINUTE, MS_PER_SECOND } from '../units/time';
import type { Stillness } from './stillness';

export const MIN_INTERVAL_MIN = 10;
export const MAX_INTERVAL_MIN = 60;

/** The time that the hiker has to answer the prompt. */
export const COUNTDOWN_DURATION_MS = 120 * MS_PER_SECOND;

export interface CheckIn {
  intervalMin: number;
  stillness: Stillness;
}

export type CheckInPhase = 'waiting' | 'prompting' | 'unanswered';

interface CheckInDeadlines {
  promptAtMs: number;
  unansweredAtMs: number;
}

export function getCheckInDeadlines({ intervalMin, stillness }: CheckIn): CheckInDeadlines {
  const promptAtMs = stillness.sinceMs + intervalMin * MS_PER_MINUTE;
  return { promptAtMs, unansweredAtMs: promptAtMs + COUNTDOWN_DURATION_MS };
}

/** Derived from the time alone, so it needs no running timer and no fixes. */
export function getCheckInPhase(checkIn: CheckIn, nowMs: number): CheckInPhase {
  const { promptAtMs, unansweredAtMs } = getCheckInDeadlines(checkIn);
  if (nowMs < promptAtMs) return 'waiting';
  return nowMs < unansweredAtMs ? 'prompting' : 'unanswered';
}
