import { hasFeature } from '@lodgepole/core/tiers/features';

import { getCurrentTier } from '../billing/entitlementStore';
import { tryWrite } from '../database/tryWrite';
import type { Services } from '../services';
import { showToast } from '../toast/toastStore';
import { scheduleFileCleanup } from './packFiles';
import { createDownload, type OfflineRegion } from './region';
import {
  deleteRegionRow,
  insertRegion,
  listRegions,
  patchDownload,
  patchRegion,
} from './regionStore';

export const FREE_REGION_LIMIT = 2;

/** Every region takes a slot, whatever its status. Only adding one is limited. */
export function canAddRegion(services: Services): boolean {
  const isUnlimited = hasFeature(getCurrentTier(services), 'unlimitedRegions');
  return isUnlimited || listRegions(services).length < FREE_REGION_LIMIT;
}

/** Queues the download. Returns false if the region could not be stored. */
export function addRegion(
  services: Services,
  { name, bbox }: Pick<OfflineRegion, 'name' | 'bbox'>,
): boolean {
  const id = services.system.createUuid();
  return tryWrite(services, 'Couldn’t start the download.', () =>
    insertRegion(services, { id, name, bbox, pack: null, download: createDownload('all') }),
  );
}

export function pauseDownload(services: Services, regionId: string): void {
  patchDownload(services, regionId, { isPaused: true });
}

/** Continues a paused or failed download from the bytes on disk. */
export function resumeDownload(services: Services, regionId: string): void {
  patchDownload(services, regionId, { isPaused: false, failureCause: null });
}

/** The saved pack stays in use until its replacement is verified. */
export function startUpdate(services: Services, regionId: string): void {
  patchRegion(services, regionId, { download: createDownload('all') });
}

export function cancelUpdate(services: Services, regionId: string): void {
  patchRegion(services, regionId, { download: null });
  scheduleFileCleanup(services);
}

export function renameRegion(services: Services, regionId: string, name: string): void {
  patchRegion(services, regionId, { name });
}

export function deleteRegion(services: Services, regionId: string): void {
  tryWrite(services, 'Couldn’t delete this region.', () => {
    deleteRegionRow(services, regionId);
    scheduleFileCleanup(services);
    showToast(services, 'Region deleted');
  });
}
