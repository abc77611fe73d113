import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';

import { getCatalogVersionStore } from '../catalog/catalogVersion';
import { getInstallId } from '../installId/installId';
import { syncLocationUpdates } from '../location/locationUpdates';
import { startRecordingEngine } from '../recording/recordingEngine';
import type { Services } from '../services';
import { getSettingsStore } from '../settings/settingsStore';

/** Loads stored state and resumes unfinished work, once. It never waits for the network. */
export const startApp = memoizeWeakly(async (services: Services): Promise<void> => {
  await Promise.all([
    getSettingsStore(services).hydration,
    getCatalogVersionStore(services).hydration,
    getInstallId(services),
  ]);
  startRecordingEngine(services);
  await syncLocationUpdates(services);
});
