import type { LandCell } from '@lodgepole/core/api/land';
import { findOwnership } from '@lodgepole/core/land/cellSearch';
import { advanceEntryWarning, type EntryWarning } from '@lodgepole/core/land/entryWarning';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { type Fix, hasPosition } from '@lodgepole/core/track/fix';
import { isEqual } from 'es-toolkit';

import { isFeatureUnlocked } from '../billing/entitlementStore';
import { getRecordingStore, updateRecording } from '../recording/recordingStore';
import type { Services } from '../services';
import { dismissOutageNotice, notifyEntry, notifyOutage } from './landNotices';
import { getNeighborhoodStore, refreshNeighborhood, selectCellsAround } from './neighborhood';
import { advanceAvailability, type OutageReason } from './warningAvailability';

/** A repeated or late fix is skipped, because it could end a warning that still applies. */
const getLastCheckedFix = memoizeWeakly((_services: Services) => ({ timeMs: -Infinity }));

function isRecordingUnpaused(services: Services): boolean {
  const { hike, pause } = getRecordingStore(services).getState();
  return hike !== null && pause === null;
}

function findLoadedCells(services: Services, fix: Fix): LandCell[] | null {
  return selectCellsAround(getNeighborhoodStore(services).getState(), fix);
}

function checkFix(services: Services, fix: Fix): EntryWarning | null {
  const cells = findLoadedCells(services, fix);
  const lastCheckedFix = getLastCheckedFix(services);
  if (!cells || fix.timeMs <= lastCheckedFix.timeMs || !isRecordingUnpaused(services)) return null;
  lastCheckedFix.timeMs = fix.timeMs;

  const { landWarnings } = getRecordingStore(services).getState();
  const { state, warning } = advanceEntryWarning(landWarnings, cells, fix);
  if (!isEqual(state, landWarnings)) updateRecording(services, { landWarnings: state });
  return warning;
}

function findDataOutageReason(services: Services, fix: Fix): OutageReason | null {
  const cells = findLoadedCells(services, fix);
  if (!cells) return 'notLoaded';
  return findOwnership(cells, fix).status === 'no_data' ? 'noData' : null;
}

async function updateAvailability(
  services: Services,
  outageReason: OutageReason | null,
): Promise<void> {
  const previous = getRecordingStore(services).getState().landWarningAvailability;
  const wasNeverUnlocked = outageReason === 'tierLapsed' && previous === null;
  if (wasNeverUnlocked || !isRecordingUnpaused(services)) return;

  const nowMs = services.clock.getNowMs();
  const { availability, reasonToNotify } = advanceAvailability(previous, outageReason, nowMs);
  if (isEqual(availability, previous)) return;
  updateRecording(services, { landWarningAvailability: availability });
  if (reasonToNotify) await notifyOutage(services, reasonToNotify);
  else if (availability.notifiedReasons.length === 0) await dismissOutageNotice(services);
}

/** Notifies a recording hiker once before private or closed land, and once if it no longer can. */
export async function warnBeforeEntry(services: Services, fixes: Fix[]): Promise<void> {
  const validFixes = fixes.filter(hasPosition);
  const latestFix = validFixes.at(-1);
  if (!latestFix || !isRecordingUnpaused(services)) return;
  if (!(await isFeatureUnlocked(services, 'landOwnership'))) {
    return updateAvailability(services, 'tierLapsed');
  }

  for (const fix of validFixes) {
    // A fix waits for the network only when the loaded cells cannot answer for it.
    if (!findLoadedCells(services, fix)) await refreshNeighborhood(services, fix);
    const warning = checkFix(services, fix);
    if (warning) await notifyEntry(services, warning);
  }
  await updateAvailability(services, findDataOutageReason(services, latestFix));
  await refreshNeighborhood(services, latestFix);
}
