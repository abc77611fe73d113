import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { type Fix, hasPosition } from '@lodgepole/core/track/fix';
import { MS_PER_SECOND } from '@lodgepole/core/units/time';

import { getAppDatabase } from '../database/appDatabase';
import type { Services } from '../services';
import { type ActiveShare, getActiveShare, updateActiveShare } from './shareStore';

const FIX_INTERVAL_MS = 60 * MS_PER_SECOND;
const SOS_FIX_INTERVAL_MS = 15 * MS_PER_SECOND;

export type QueuedFix = Omit<Fix, 'altM'>;

/** The newest fix since the last queued one. Fixes arrive each second, so it is not stored. */
const getBuffer = memoizeWeakly((_services: Services): { fix: Fix | null } => ({ fix: null }));

export function getFixIntervalMs({ sos }: ActiveShare): number {
  return sos?.isActive ? SOS_FIX_INTERVAL_MS : FIX_INTERVAL_MS;
}

function queueFix(services: Services, shareId: string, fix: Fix): void {
  getBuffer(services).fix = null;
  updateActiveShare(services, shareId, { lastQueuedFix: fix });
  try {
    getAppDatabase(services).execute(
      'INSERT OR IGNORE INTO share_fixes (time_ms, lat, lon, accuracy_m) VALUES (?, ?, ?, ?)',
      [fix.timeMs, fix.lat, fix.lon, fix.accuracyM],
    );
  } catch (error) {
    console.warn('Write of share_fixes failed', error);
  }
}

/** Queues one of `fixes`, which are in time order, per fix interval. */
export function sampleFixes(services: Services, fixes: Fix[]): void {
  for (const fix of fixes.filter(hasPosition)) {
    const share = getActiveShare(services);
    if (!share) return;
    const lastTimeMs = share.lastQueuedFix?.timeMs ?? -Infinity;
    const intervalMs = getFixIntervalMs(share);
    const wasClockSetBack =
      lastTimeMs > services.clock.getNowMs() && lastTimeMs - fix.timeMs >= intervalMs;
    if (fix.timeMs - lastTimeMs >= intervalMs || wasClockSetBack) queueFix(services, share.id, fix);
    else if (fix.timeMs > lastTimeMs) getBuffer(services).fix = fix;
  }
}

/** Queues the newest fix ahead of its interval, so that an upload has the current position. */
export function queueNewestFix(services: Services): Fix | null {
  const share = getActiveShare(services);
  if (!share) return null;
  const { fix } = getBuffer(services);
  if (fix) queueFix(services, share.id, fix);
  return fix ?? share.lastQueuedFix;
}

export function listNewestFixes(services: Services, maxCount: number): QueuedFix[] {
  return getAppDatabase(services).selectRows<QueuedFix>(
    `SELECT time_ms AS timeMs, lat, lon, accuracy_m AS accuracyM
     FROM share_fixes
     ORDER BY time_ms DESC
     LIMIT ?`,
    [maxCount],
  );
}

export function dequeueFixes(services: Services, fixes: QueuedFix[]): void {
  getAppDatabase(services).execute(
    'DELETE FROM share_fixes WHERE time_ms IN (SELECT value FROM json_each(?))',
    [JSON.stringify(fixes.map(({ timeMs }) => timeMs))],
  );
}

export function clearFixQueue(services: Services): void {
  getBuffer(services).fix = null;
  getAppDatabase(services).execute('DELETE FROM share_fixes');
}
