import { MS_PER_MINUTE, MS_PER_SECOND } from '../units/time';
import type { Stillness } from './stillness';

export const MIN_INTERVAL_MIN = 10;
export const MAX_INTERVAL_MIN = 60;

/** The time that the hiker has to answer the prompt. */
export const COUNTDOWN_DURATION_MS = 120 * MS_PER_SECOND;

export interface CheckIn {
  intervalMin: number;
  stillness: Stillness;
  /** Set by `restartMissedCountdown`. It has no effect on a later prompt. */
  countdownRestartedAtMs?: number;
}

export type CheckInPhase = 'waiting' | 'prompting' | 'unanswered';

interface CheckInDeadlines {
  promptAtMs: number;
  unansweredAtMs: number;
}

export function getCheckInDeadlines({
  intervalMin,
  stillness,
  countdownRestartedAtMs = 0,
}: CheckIn): CheckInDeadlines {
  const promptAtMs = stillness.sinceMs + intervalMin * MS_PER_MINUTE;
  const countdownStartMs = Math.max(promptAtMs, countdownRestartedAtMs);
  return { promptAtMs, unansweredAtMs: countdownStartMs + COUNTDOWN_DURATION_MS };
}

/** Derived from the time alone, so it needs no running timer and no fixes. */
export function getCheckInPhase(checkIn: CheckIn, nowMs: number): CheckInPhase {
  const { promptAtMs, unansweredAtMs } = getCheckInDeadlines(checkIn);
  if (nowMs < promptAtMs) return 'waiting';
  return nowMs < unansweredAtMs ? 'prompting' : 'unanswered';
}

/** Restarts an ended countdown once per prompt, so that repeated restarts cannot postpone SOS. */
export function restartMissedCountdown(checkIn: CheckIn, nowMs: number): CheckIn {
  const { promptAtMs, unansweredAtMs } = getCheckInDeadlines(checkIn);
  const wasRestarted = (checkIn.countdownRestartedAtMs ?? 0) > promptAtMs;
  if (nowMs < unansweredAtMs || wasRestarted) return checkIn;
  return { ...checkIn, countdownRestartedAtMs: nowMs };
}
