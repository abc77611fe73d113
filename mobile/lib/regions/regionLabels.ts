import { formatDataSize, toDataSizeQuantity } from '@lodgepole/core/units/dataSize';
import { format } from 'date-fns/format';

import type { Services } from '../services';
import { getMissingSpaceBytes } from './freeSpace';
import {
  type DownloadActivity,
  type FailureCause,
  getTotalBytes,
  type RegionDownload,
  type SavedPack,
} from './region';

const FAILURE_MESSAGES: Record<FailureCause, string> = {
  storage: 'Your phone ran out of storage',
  checksum: 'The download arrived damaged',
  missingFiles: 'The map is no longer on this phone',
  server: 'We couldn’t prepare this map',
  appVersion: 'Update Lodgepole to get this map',
};

export function describePack({ files, downloadedAtMs }: SavedPack): string {
  return `${formatDataSize(getTotalBytes(files))} · Saved ${format(downloadedAtMs, 'MMM d, yyyy')}`;
}

function describeFailure(
  services: Services,
  cause: FailureCause,
  { files, downloadedBytes }: RegionDownload,
): string {
  const missingBytes = getMissingSpaceBytes(services, getTotalBytes(files) - downloadedBytes);
  if (cause !== 'storage' || missingBytes === 0) return FAILURE_MESSAGES[cause];
  return `Free up ${formatDataSize(missingBytes)} on your phone`;
}

function describeAmount({ files, downloadedBytes }: RegionDownload): string {
  const downloaded = toDataSizeQuantity(downloadedBytes);
  return `${downloaded.value} of ${formatDataSize(getTotalBytes(files))}`;
}

/** The state of an unfinished download, in one line. */
export function describeDownload(
  services: Services,
  download: RegionDownload,
  { activity, isOnline }: { activity: DownloadActivity | null; isOnline: boolean },
): string {
  const hasSize = download.files.length > 0;
  if (download.failureCause) return describeFailure(services, download.failureCause, download);
  if (download.isPaused) return hasSize ? `Paused at ${describeAmount(download)}` : 'Paused';
  if (!isOnline || activity?.phase === 'reconnecting') return 'Waiting for a connection';
  if (!activity) return 'Waiting to start';
  if (activity.phase === 'building' || !hasSize) {
    return `Preparing map · ${Math.round(100 * activity.buildProgress)}%`;
  }
  return download.scope === 'land' ? 'Adding land ownership' : describeAmount(download);
}
