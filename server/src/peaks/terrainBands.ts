import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { createElevationModel, type ElevationModel } from '@lodgepole/core/terrain/elevationModel';
import { range } from 'es-toolkit';

import type { Catalog } from '../catalog/catalog';
import { TERRAIN_TILESET } from '../tiles/tilesets';

/** Haze hides most summits beyond this. */
export const MAX_SIGHT_DISTANCE_M = 120_000;

/** Nearer ground is within the error of a GPS fix, and on a slope it would hide half of the view. */
const MIN_OBSTACLE_DISTANCE_M = 60;

/** Farther terrain is read at a lower zoom, which keeps a full circle to some 40 tiles. */
const BANDS = [
  { startM: MIN_OBSTACLE_DISTANCE_M, endM: 1500, stepM: 30, zoom: 13 },
  { startM: 1500, endM: 4000, stepM: 50, zoom: 12 },
  { startM: 4000, endM: 12_000, stepM: 100, zoom: 11 },
  { startM: 12_000, endM: 30_000, stepM: 200, zoom: 10 },
  { startM: 30_000, endM: MAX_SIGHT_DISTANCE_M, stepM: 400, zoom: 9 },
];

/** 16 MB per band. It holds the widest band's full circle at Alaska's latitude. */
const MAX_CACHED_TILE_COUNT = 64;

export interface TerrainBand {
  /** The distances from the observer at which a sight line is sampled, ascending. */
  sampleDistancesM: number[];
  elevationModel: ElevationModel;
}

/** From the nearest band to the farthest. */
export const getTerrainBands = memoizeWeakly((catalog: Catalog): TerrainBand[] =>
  BANDS.map(({ startM, endM, stepM, zoom }) => ({
    sampleDistancesM: range(startM, endM, stepM),
    elevationModel: createElevationModel({
      readTile: async (tile) => TERRAIN_TILESET.getReader(catalog).readTile(tile),
      zoom,
      maxCachedTileCount: MAX_CACHED_TILE_COUNT,
    }),
  })),
);
