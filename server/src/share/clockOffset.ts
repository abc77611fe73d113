import { MS_PER_MINUTE } from '@lodgepole/core/units/time';

/**
 * The server's clock minus the phone's. It is in whole minutes, so that network latency does not
 * turn a return time of 6:00 into 5:59.
 */
export function getClockOffsetMs(sentAt: string | undefined, now: Date): number {
  if (sentAt === undefined) return 0;
  return Math.round((now.getTime() - Date.parse(sentAt)) / MS_PER_MINUTE) * MS_PER_MINUTE;
}
