import { useStore } from 'zustand';

import { useCatalogVersion } from '../catalog/catalogVersion';
import { useIsOnline } from '../network/connectivityStore';
import { useServices } from '../services';
import { getRegionStatus, getTotalBytes, type OfflineRegion, type RegionStatus } from './region';
import { describeDownload } from './regionLabels';
import { getRegionStore } from './regionStore';

export interface RegionDisplay {
  status: RegionStatus;
  /** Null for a region that is ready. */
  statusText: string | null;
  /** From 0 to 1. Null when no download is under way. */
  progress: number | null;
}

export function useRegionDisplay(region: OfflineRegion): RegionDisplay {
  const services = useServices();
  const isOnline = useIsOnline();
  const activity = useStore(getRegionStore(services), (state) =>
    state.activity?.regionId === region.id ? state.activity : null,
  );
  const status = getRegionStatus(region, activity, useCatalogVersion()?.dataVersion);
  const { download } = region;
  if (!download) {
    return {
      status,
      statusText: status === 'outdated' ? 'Newer map available' : null,
      progress: null,
    };
  }
  const progress = download.downloadedBytes / Math.max(1, getTotalBytes(download.files));
  return {
    status,
    statusText: describeDownload(services, download, { activity, isOnline }),
    progress: status === 'failed' ? null : progress,
  };
}
