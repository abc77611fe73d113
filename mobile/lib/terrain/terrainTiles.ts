import { type Position, toLatLon } from '@lodgepole/core/geo/coordinates';
import { getTileAt, type TileId } from '@lodgepole/core/geo/tiles';
import { getTileUrlTemplate, TERRAIN_SOURCE } from '@lodgepole/core/map/tileSources';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { createElevationModel, type ElevationModel } from '@lodgepole/core/terrain/elevationModel';
import { MS_PER_MINUTE } from '@lodgepole/core/units/time';
import axios from 'axios';
import { uniqBy } from 'es-toolkit';

import { getCatalogVersionStore } from '../catalog/catalogVersion';
import { getConnectivityStore } from '../network/connectivityStore';
import { readSavedTerrainTile } from '../regions/savedData';
import type { Services } from '../services';

/** A tile is about 4 km wide, so this covers several days of walking. */
const MAX_DOWNLOAD_COUNT = 64;

/** The four tiles around a corner. */
const MAX_DECODED_TILE_COUNT = 4;

const RETRY_DELAY_MS = 2 * MS_PER_MINUTE;

interface TileDownload {
  startedAtMs: number;
  /** Null while the download runs, after it failed, and where the server has no tile. */
  png: Uint8Array | null;
}

const getDownloadsByPath = memoizeWeakly((_services: Services) => new Map<string, TileDownload>());

function getTilePath({ z, x, y }: TileId): string {
  return `${z}/${x}/${y}`;
}

/** Does nothing offline, or for a tile that is cached or was tried recently. */
async function downloadTile(services: Services, tile: TileId): Promise<void> {
  const { version } = getCatalogVersionStore(services).getState();
  if (!version || !getConnectivityStore(services).getState().isOnline) return;

  const downloadsByPath = getDownloadsByPath(services);
  const path = getTilePath(tile);
  const nowMs = services.clock.getNowMs();
  const previous = downloadsByPath.get(path);
  if (previous && (previous.png || nowMs - previous.startedAtMs < RETRY_DELAY_MS)) return;

  const download: TileDownload = { startedAtMs: nowMs, png: null };
  downloadsByPath.set(path, download);
  const [oldestPath] = downloadsByPath.keys();
  if (oldestPath && downloadsByPath.size > MAX_DOWNLOAD_COUNT) downloadsByPath.delete(oldestPath);

  const urlTemplate = getTileUrlTemplate(services.apiBaseUrl, version.dataVersion, TERRAIN_SOURCE);
  try {
    const { data, headers } = await axios.get<ArrayBuffer>(
      urlTemplate.replace('{z}/{x}/{y}', path),
      {
        responseType: 'arraybuffer',
        timeout: RETRY_DELAY_MS,
        validateStatus: null,
      },
    );
    if (headers['content-type'] === 'image/png' && data.byteLength > 0)
      download.png = new Uint8Array(data);
  } catch (error) {
    console.warn(`Download of terrain tile ${path} failed`, error);
  }
}

/** The tile, if the phone has it. It never waits for the network: a download serves later calls. */
async function readTerrainTile(services: Services, tile: TileId): Promise<Uint8Array | null> {
  const savedPng = await readSavedTerrainTile(services, tile);
  if (savedPng) return savedPng;
  void downloadTile(services, tile);
  return getDownloadsByPath(services).get(getTilePath(tile))?.png ?? null;
}

/** Downloads the tiles under `positions`, for use once the signal is gone. */
export async function prefetchTerrain(services: Services, positions: Position[]): Promise<void> {
  const tiles = positions.map((position) => getTileAt(toLatLon(position), TERRAIN_SOURCE.maxZoom));
  for (const tile of uniqBy(tiles, getTilePath).slice(0, MAX_DOWNLOAD_COUNT)) {
    if (!(await readSavedTerrainTile(services, tile))) await downloadTile(services, tile);
  }
}

/** Ground elevation from the terrain tiles on the phone. */
export const getLocalElevationModel = memoizeWeakly((services: Services): ElevationModel => {
  const detailedModel = createElevationModel({
    readTile: (tile) => readTerrainTile(services, tile),
    zoom: TERRAIN_SOURCE.maxZoom,
    maxCachedTileCount: MAX_DECODED_TILE_COUNT,
  });
  // The terrain of a large region ends one zoom lower.
  const coarseModel = createElevationModel({
    readTile: (tile) => readSavedTerrainTile(services, tile),
    zoom: TERRAIN_SOURCE.maxZoom - 1,
    maxCachedTileCount: MAX_DECODED_TILE_COUNT,
  });
  return {
    async sampleElevations(positions) {
      const elevationsM = await detailedModel.sampleElevations(positions);
      if (!elevationsM.includes(null)) return elevationsM;
      const coarseElevationsM = await coarseModel.sampleElevations(positions);
      return coarseElevationsM.map((coarseM, index) => elevationsM[index] ?? coarseM);
    },
  };
});
