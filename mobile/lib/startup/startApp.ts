import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';

import { getEntitlementStore, startEntitlementSync } from '../billing/entitlementStore';
import { getCatalogVersionStore } from '../catalog/catalogVersion';
import { getInstallId } from '../installId/installId';
import { syncLocationUpdates } from '../location/locationUpdates';
import { authorizeTileRequests } from '../map/tileAuthorization';
import { getDraftStore } from '../planner/draftStore';
import { startRecordingEngine } from '../recording/recordingEngine';
import { startDownloadEngine } from '../regions/downloadEngine';
import type { Services } from '../services';
import { startAppearanceSync } from '../settings/appearanceSync';
import { getSettingsStore } from '../settings/settingsStore';
import { startUploadQueue } from '../uploads/uploadQueue';
import { getUploadStore } from '../uploads/uploadStore';

/** Loads stored state and resumes unfinished work, once. It never waits for the network. */
export const startApp = memoizeWeakly(async (services: Services): Promise<void> => {
  // One store that fails to load must not keep a hike or a share from resuming.
  await Promise.allSettled([
    getSettingsStore(services).hydration,
    getCatalogVersionStore(services).hydration,
    getEntitlementStore(services).hydration,
    getUploadStore(services).hydration,
    getDraftStore(services).hydration,
    getInstallId(services),
    authorizeTileRequests(services),
  ]);
  startAppearanceSync(services);
  startEntitlementSync(services);
  startUploadQueue(services);
  startRecordingEngine(services);
  await Promise.all([syncLocationUpdates(services), startDownloadEngine(services)]);
});
