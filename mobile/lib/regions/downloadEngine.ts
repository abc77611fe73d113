import { hasFeature } from '@lodgepole/core/tiers/features';

import { getCurrentTier, getEntitlementStore } from '../billing/entitlementStore';
import { getConnectivityStore } from '../network/connectivityStore';
import type { Services } from '../services';
import { downloadRegion } from './downloadRegion';
import { deleteUnreferencedFiles, discardDamagedPacks, scheduleFileCleanup } from './packFiles';
import { createDownload, findPackFile, isDownloadPending, type OfflineRegion } from './region';
import { getRegionStore, listRegions, patchRegion } from './regionStore';

/** Queues the land file of each region that was saved without Pro. */
function queueMissingLand(services: Services): void {
  if (!hasFeature(getCurrentTier(services), 'landOwnership')) return;
  for (const { id, pack, download } of listRegions(services)) {
    if (pack && !download && !findPackFile(pack, 'land')) {
      patchRegion(services, id, { download: createDownload('land') });
    }
  }
}

/** Runs the pending downloads one at a time. Screens control it only through the region store. */
function startDownloadQueue(services: Services): void {
  const regionStore = getRegionStore(services);
  const connectivityStore = getConnectivityStore(services);
  let activeDownload: { regionId: string; controller: AbortController } | null = null;

  async function runDownload(region: OfflineRegion): Promise<void> {
    activeDownload = { regionId: region.id, controller: new AbortController() };
    await downloadRegion(services, region, activeDownload.controller.signal);
    scheduleFileCleanup(services);
    // The tier can have changed since the server listed the pack's files.
    if (region.download?.scope === 'all') queueMissingLand(services);
    regionStore.setState({ activity: null });
    activeDownload = null;
    syncQueue();
  }

  function syncQueue(): void {
    const { isOnline } = connectivityStore.getState();
    const queue = isOnline ? listRegions(services).filter(isDownloadPending) : [];
    if (activeDownload) {
      const { regionId, controller } = activeDownload;
      if (!queue.some(({ id }) => id === regionId)) controller.abort();
    } else if (queue[0]) {
      void runDownload(queue[0]);
    }
  }

  regionStore.subscribe(syncQueue);
  connectivityStore.subscribe(syncQueue);
  syncQueue();
}

/** Checks the saved packs, which must precede any map, and resumes unfinished downloads. */
export async function startDownloadEngine(services: Services): Promise<void> {
  await discardDamagedPacks(services);
  startDownloadQueue(services);
  getEntitlementStore(services).subscribe(() => queueMissingLand(services));
  queueMissingLand(services);
  await deleteUnreferencedFiles(services);
}
