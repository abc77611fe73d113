import { TERRAIN_SOURCE } from '@lodgepole/core/map/tileSources';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { createElevationModel } from '@lodgepole/core/terrain/elevationModel';

import type { Catalog } from '../catalog/catalog';
import { TERRAIN_TILESET } from '../tiles/tilesets';

/** 64 MB, which holds an area about 60 km across. */
const MAX_CACHED_TILE_COUNT = 256;

/** Samples the catalog's terrain tiles. It is fastest when successive positions are close. */
export const getElevationModel = memoizeWeakly((catalog: Catalog) =>
  createElevationModel({
    readTile: async (tile) => TERRAIN_TILESET.getReader(catalog).readTile(tile),
    zoom: TERRAIN_SOURCE.maxZoom,
    maxCachedTileCount: MAX_CACHED_TILE_COUNT,
  }),
);
