import type { WatcherState } from '@lodgepole/core/api/watcher';
import { MS_PER_MINUTE } from '@lodgepole/core/units/time';
import { addMilliseconds, min } from 'date-fns';

import { LINK_LIFETIME_MS } from '../share/lifetime';
import type { ShareRecord } from './queries';

/** Five uploads in a row. Missing one or two is routine on a trail. */
const STALE_AGE_MS = 5 * MS_PER_MINUTE;

/** After this, a canceled SOS is a note on the page rather than its headline. */
const SOS_CANCELED_PHASE_MS = 30 * MS_PER_MINUTE;

type ShareFacts = Omit<WatcherState, 'phase'>;

function getState({ endedAt, isSosActive }: ShareRecord): WatcherState['state'] {
  if (endedAt) return 'ended';
  return isSosActive ? 'sos' : 'active';
}

function getPhase(facts: ShareFacts, now: Date): WatcherState['phase'] {
  const getAgeMs = (time: string): number => now.getTime() - Date.parse(time);
  if (facts.state !== 'active') return facts.state;
  if (facts.isOverdue) return 'overdue';
  if (facts.isSilent) return 'stale';
  if (facts.sos && getAgeMs(facts.sos.changedAt) < SOS_CANCELED_PHASE_MS) return 'sos_canceled';
  if (facts.lastFixAt === null) return 'waiting';
  if (getAgeMs(facts.lastFixAt) >= STALE_AGE_MS) return 'no_gps';
  return facts.isPaused ? 'paused' : 'live';
}

/** Everything that a watcher sees but the track and the course. */
export function buildWatcherState(share: ShareRecord, now: Date): WatcherState {
  const { latestFix, lastContactAt, sosChangedAt, endedAt } = share;
  const toServerTime = (time: Date | string): Date => addMilliseconds(time, share.clockOffsetMs);
  const expectedReturnAt = share.expectedReturnAt && toServerTime(share.expectedReturnAt);
  const facts: ShareFacts = {
    state: getState(share),
    serverTime: now.toISOString(),
    units: share.units,
    lastContactAt: lastContactAt.toISOString(),
    latestFix,
    lastFixAt: latestFix && min([toServerTime(latestFix.t), lastContactAt]).toISOString(),
    expectedReturnAt: expectedReturnAt?.toISOString() ?? null,
    isOverdue: !endedAt && expectedReturnAt !== null && expectedReturnAt <= now,
    isSilent: !endedAt && now.getTime() - lastContactAt.getTime() >= STALE_AGE_MS,
    isPaused: !endedAt && share.isPaused,
    battery: share.battery,
    sos: sosChangedAt && {
      isActive: share.isSosActive,
      cause: share.sosCause,
      changedAt: sosChangedAt.toISOString(),
    },
    end: endedAt && {
      reason: share.endReason ?? 'inactivity',
      endedAt: endedAt.toISOString(),
      expiresAt: addMilliseconds(endedAt, LINK_LIFETIME_MS).toISOString(),
    },
    mapRevision: share.mapRevision,
  };
  return { ...facts, phase: getPhase(facts, now) };
}
