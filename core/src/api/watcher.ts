import { z } from 'zod';

import { batterySchema, sharedCourseSchema, shareFixSchema, sosCauseSchema } from './share';

/** Every time but a fix's `t` is by the server's clock. */
export const watcherStateSchema = z.object({
  state: z.enum(['active', 'sos', 'ended']),
  /** The most urgent fact about the share, which the page leads with. */
  phase: z.enum([
    'ended',
    'sos',
    'overdue',
    'stale',
    'sos_canceled',
    'waiting',
    'no_gps',
    'paused',
    'live',
  ]),
  serverTime: z.iso.datetime(),
  units: z.enum(['imperial', 'metric']),
  lastContactAt: z.iso.datetime(),
  latestFix: shareFixSchema.nullable(),
  lastFixAt: z.string().nullable(),
  expectedReturnAt: z.string().nullable(),
  isOverdue: z.boolean(),
  isSilent: z.boolean(),
  isPaused: z.boolean(),
  battery: batterySchema.nullable(),
  /** Null until SOS is first raised. */
  sos: z.object({ isActive: z.boolean(), cause: sosCauseSchema, changedAt: z.string() }).nullable(),
  end: z
    .object({
      reason: z.enum(['stopped', 'inactivity']),
      endedAt: z.iso.datetime(),
      expiresAt: z.iso.datetime(),
    })
    .nullable(),
  /** Changes with `track` or `course`. Both are omitted if the request names the current value. */
  mapRevision: z.int(),
  /** In time order, and thinned when it is long. */
  track: z.array(shareFixSchema).optional(),
  course: sharedCourseSchema.nullable().optional(),
});
export type WatcherState = z.infer<typeof watcherStateSchema>;
