import type { TileId } from '@lodgepole/core/geo/tiles';
import { TERRAIN_TILE_SIZE } from '@lodgepole/core/map/tileSources';
import { range } from 'es-toolkit';

import { extendEdges } from './dataEdges';
import { createResampler } from './resample';
import { getTileWindow, type TerrainWindowReader } from './terrainTiles';

/**
 * Gives each pixel without data the height of the zoom above, which must already be filled. The
 * surface then levels out with distance from the data, and the hillshade draws no cliff.
 */
export function fillSurface(
  tile: TileId,
  elevationsM: Float32Array,
  readSurface: TerrainWindowReader,
): Float32Array {
  const window = getTileWindow(tile);
  if (tile.z === 0) {
    const raster = { ...window, values: elevationsM.slice() };
    extendEdges(raster);
    return raster.values;
  }
  const resampler = createResampler(
    range(TERRAIN_TILE_SIZE).map((column) => (window.left + column + 0.5) / 2),
    range(TERRAIN_TILE_SIZE).map((row) => (window.top + row + 0.5) / 2),
  );
  const parentRaster = readSurface(tile.z - 1, resampler.window);
  extendEdges(parentRaster);
  const parentSurfaceM = resampler.resample(parentRaster);
  return elevationsM.map((elevationM, index) =>
    Number.isNaN(elevationM) ? (parentSurfaceM[index] ?? NaN) : elevationM,
  );
}
