import { MS_PER_MINUTE } from '@lodgepole/core/units/time';

/** Why the warning before private land cannot be given. */
export type OutageReason = 'tierLapsed' | 'notLoaded' | 'noData';

export interface WarningAvailability {
  /** Null while the warnings work. */
  outageReason: OutageReason | null;
  /** When the warnings last stopped or resumed. */
  changedAtMs: number;
  notifiedReasons: OutageReason[];
}

/** Allows three retries of a failed load, and is shorter than the walk to a warned boundary. */
export const OUTAGE_NOTICE_DELAY_MS = MS_PER_MINUTE;

/** A shorter recovery counts as part of the outage, so an intermittent signal notifies once. */
export const MIN_RECOVERY_DURATION_MS = 30 * MS_PER_MINUTE;

/** Returns the state after a fix with `outageReason`, and the reason to notify of, if one is due. */
export function advanceAvailability(
  previous: WarningAvailability | null,
  outageReason: OutageReason | null,
  nowMs: number,
): { availability: WarningAvailability; reasonToNotify: OutageReason | null } {
  const isUnchanged = previous && (previous.outageReason === null) === (outageReason === null);
  const changedAtMs = isUnchanged ? previous.changedAtMs : nowMs;
  const durationMs = nowMs - changedAtMs;
  const hasRecovered = outageReason === null && durationMs >= MIN_RECOVERY_DURATION_MS;
  const notifiedReasons = previous && !hasRecovered ? previous.notifiedReasons : [];

  const isDue = outageReason === 'tierLapsed' || durationMs >= OUTAGE_NOTICE_DELAY_MS;
  if (outageReason === null || !isDue || notifiedReasons.includes(outageReason)) {
    return { availability: { outageReason, changedAtMs, notifiedReasons }, reasonToNotify: null };
  }
  return {
    availability: {
      outageReason,
      changedAtMs,
      notifiedReasons: [...notifiedReasons, outageReason],
    },
    reasonToNotify: outageReason,
  };
}
