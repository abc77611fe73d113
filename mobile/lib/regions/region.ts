import type { PackFile, PackFileName } from '@lodgepole/core/api/regions';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { sumBy } from 'es-toolkit';

/** For an area with no named place. */
export const DEFAULT_REGION_NAME = 'My region';

/** Verified files of one `dataVersion`. Only these reach the map. */
export interface SavedPack {
  dataVersion: string;
  /** The region's bbox, extended to whole tiles. */
  bounds: Bbox;
  files: PackFile[];
  downloadedAtMs: number;
}

export type FailureCause = 'storage' | 'checksum' | 'missingFiles' | 'server' | 'appVersion';

export interface RegionDownload {
  /** `land` adds the land file to the saved pack, if that still has the server's `dataVersion`. */
  scope: 'all' | 'land';
  isPaused: boolean;
  failureCause: FailureCause | null;
  /** Null, and `files` empty, until the server has built the pack. */
  packId: string | null;
  files: PackFile[];
  downloadedBytes: number;
}

/** During an update, a region has both a `pack` and a `download`. */
export interface OfflineRegion {
  id: string;
  name: string;
  bbox: Bbox;
  pack: SavedPack | null;
  download: RegionDownload | null;
}

export type DownloadPhase = 'building' | 'transferring' | 'reconnecting';

/** What the download engine is doing. It is not stored. */
export interface DownloadActivity {
  regionId: string;
  phase: DownloadPhase;
  /** From 0 to 1. */
  buildProgress: number;
}

export type RegionStatus = 'queued' | 'downloading' | 'paused' | 'failed' | 'ready' | 'outdated';

export function createDownload(scope: RegionDownload['scope']): RegionDownload {
  return {
    scope,
    isPaused: false,
    failureCause: null,
    packId: null,
    files: [],
    downloadedBytes: 0,
  };
}

export function getTotalBytes(files: PackFile[]): number {
  return sumBy(files, ({ sizeBytes }) => sizeBytes);
}

export function findPackFile(pack: SavedPack, name: PackFileName): PackFile | undefined {
  return pack.files.find((file) => file.name === name);
}

export function isDownloadPending({ download }: OfflineRegion): boolean {
  return download !== null && !download.isPaused && download.failureCause === null;
}

export function getRegionStatus(
  { id, pack, download }: OfflineRegion,
  activity: DownloadActivity | null,
  serverDataVersion: string | undefined,
): RegionStatus {
  if (download?.failureCause) return 'failed';
  if (download?.isPaused) return 'paused';
  if (download) return activity?.regionId === id ? 'downloading' : 'queued';
  // A dataVersion starts with its import time, so a newer one sorts later.
  const isOutdated = pack && serverDataVersion && serverDataVersion > pack.dataVersion;
  return isOutdated ? 'outdated' : 'ready';
}
