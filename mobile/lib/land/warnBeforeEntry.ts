import {
  advanceEntryWarning,
  describeEntryWarning,
  type EntryWarning,
} from '@lodgepole/core/land/entryWarning';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { type Fix, hasPosition } from '@lodgepole/core/track/fix';
import { isEqual } from 'es-toolkit';

import { isFeatureUnlocked } from '../billing/entitlementStore';
import { showNotice } from '../notifications/notices';
import { getRecordingStore, updateRecording } from '../recording/recordingStore';
import type { Services } from '../services';
import { getSettingsStore } from '../settings/settingsStore';
import { getNeighborhoodStore, refreshNeighborhood, selectCellsAround } from './neighborhood';

/** A repeated or late fix is skipped, because it could end a warning that still applies. */
const getLastCheckedFix = memoizeWeakly((_services: Services) => ({ timeMs: -Infinity }));

function isRecordingUnpaused(services: Services): boolean {
  const { hike, pause } = getRecordingStore(services).getState();
  return hike !== null && pause === null;
}

function checkFix(services: Services, fix: Fix): EntryWarning | null {
  const cells = selectCellsAround(getNeighborhoodStore(services).getState(), fix);
  const lastCheckedFix = getLastCheckedFix(services);
  if (!cells || fix.timeMs <= lastCheckedFix.timeMs || !isRecordingUnpaused(services)) return null;
  lastCheckedFix.timeMs = fix.timeMs;

  const { landWarnings } = getRecordingStore(services).getState();
  const { state, warning } = advanceEntryWarning(landWarnings, cells, fix);
  if (!isEqual(state, landWarnings)) updateRecording(services, { landWarnings: state });
  return warning;
}

async function notifyEntry(services: Services, warning: EntryWarning): Promise<void> {
  const settingsStore = getSettingsStore(services);
  await settingsStore.hydration;
  const { headline, detail } = describeEntryWarning(warning, settingsStore.getState().units);
  await showNotice(services, { id: `${warning.access}Land`, title: headline, body: detail });
}

/** Notifies a recording hiker once before private or closed land. */
export async function warnBeforeEntry(services: Services, fixes: Fix[]): Promise<void> {
  const validFixes = fixes.filter(hasPosition);
  const latestFix = validFixes.at(-1);
  if (!latestFix || !isRecordingUnpaused(services)) return;
  if (!(await isFeatureUnlocked(services, 'landOwnership'))) return;

  for (const fix of validFixes) {
    // A fix waits for the network only when the loaded cells cannot answer for it.
    if (!selectCellsAround(getNeighborhoodStore(services).getState(), fix)) {
      await refreshNeighborhood(services, fix);
    }
    const warning = checkFix(services, fix);
    if (warning) await notifyEntry(services, warning);
  }
  await refreshNeighborhood(services, latestFix);
}
