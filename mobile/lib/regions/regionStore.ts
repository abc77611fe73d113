import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { compact, orderBy } from 'es-toolkit';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getAppDatabase } from '../database/appDatabase';
import { type Services, useServices } from '../services';
import type { DownloadActivity, OfflineRegion, RegionDownload, SavedPack } from './region';

interface RegionState {
  /** In order of creation, which is also the order of the download queue. */
  regions: OfflineRegion[];
  activity: DownloadActivity | null;
}

function readRegions(services: Services): OfflineRegion[] {
  const rows = getAppDatabase(services).selectRows<Record<keyof OfflineRegion, string>>(
    'SELECT id, name, bbox, pack, download FROM regions ORDER BY rowid',
  );
  return rows.map((row) => ({
    ...row,
    bbox: JSON.parse(row.bbox) as Bbox,
    pack: JSON.parse(row.pack) as SavedPack | null,
    download: JSON.parse(row.download) as RegionDownload | null,
  }));
}

function writeRegion(services: Services, { id, name, bbox, pack, download }: OfflineRegion): void {
  getAppDatabase(services).execute(
    `INSERT INTO regions (id, name, bbox, pack, download)
     VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE
     SET name = excluded.name, pack = excluded.pack, download = excluded.download`,
    [id, name, JSON.stringify(bbox), JSON.stringify(pack), JSON.stringify(download)],
  );
}

export const getRegionStore = memoizeWeakly((services: Services) =>
  createStore<RegionState>(() => ({ regions: readRegions(services), activity: null })),
);

export function listRegions(services: Services): OfflineRegion[] {
  return getRegionStore(services).getState().regions;
}

export function findRegion(services: Services, regionId: string): OfflineRegion | undefined {
  return listRegions(services).find(({ id }) => id === regionId);
}

export function insertRegion(services: Services, region: OfflineRegion): void {
  const regions = [...listRegions(services), region];
  writeRegion(services, region);
  getRegionStore(services).setState({ regions });
}

/** The change applies even when it cannot be stored, so that a full disk can be reported. */
export function patchRegion(
  services: Services,
  regionId: string,
  change: Partial<OfflineRegion>,
): void {
  const previous = findRegion(services, regionId);
  if (!previous) return;
  const next = { ...previous, ...change };
  try {
    writeRegion(services, next);
  } catch (error) {
    console.warn(`Write of region ${regionId} failed`, error);
  }
  const regions = listRegions(services).map((region) => (region === previous ? next : region));
  getRegionStore(services).setState({ regions });
}

/** Does nothing for a region that has no download. */
export function patchDownload(
  services: Services,
  regionId: string,
  change: Partial<RegionDownload>,
): void {
  const download = findRegion(services, regionId)?.download;
  if (download) patchRegion(services, regionId, { download: { ...download, ...change } });
}

export function deleteRegionRow(services: Services, regionId: string): void {
  getAppDatabase(services).execute('DELETE FROM regions WHERE id = ?', [regionId]);
  const regions = listRegions(services).filter(({ id }) => id !== regionId);
  getRegionStore(services).setState({ regions });
}

function selectSavedPacks({ regions }: RegionState): SavedPack[] {
  return orderBy(compact(regions.map(({ pack }) => pack)), ['downloadedAtMs'], ['desc']);
}

/** Newest first. */
export function listSavedPacks(services: Services): SavedPack[] {
  return selectSavedPacks(getRegionStore(services).getState());
}

/** Newest first. The list keeps its identity while a download progresses. */
export function useSavedPacks(): SavedPack[] {
  return useStore(getRegionStore(useServices()), useShallow(selectSavedPacks));
}

export function useRegions(): OfflineRegion[] {
  return useStore(getRegionStore(useServices()), (state) => state.regions);
}
