import { intersectBboxes } from '@lodgepole/core/geo/bbox';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { getTileBbox, listChildTiles, type TileId } from '@lodgepole/core/geo/tiles';
import { TERRAIN_SOURCE, TERRAIN_TILE_SIZE } from '@lodgepole/core/map/tileSources';

import type { DemFile } from './demFile';
import { renderMosaic } from './mosaic';
import { copyOverlap, createRaster, divideValues, type Raster } from './raster';
import { getTileWindow } from './terrainTiles';

interface PyramidTile {
  tile: TileId;
  elevationsM: Float32Array;
}

/**
 * Yields `tile` and each of its descendants that has data, children first, and returns the
 * elevations of `tile`. The depth-first order keeps one tile per zoom in memory.
 */
export async function* renderPyramid(
  files: DemFile[],
  bbox: Bbox | null,
  tile: TileId,
): AsyncGenerator<PyramidTile, Float32Array | null> {
  const area = bbox ? intersectBboxes(getTileBbox(tile), bbox) : getTileBbox(tile);
  if (!area || !files.some((file) => intersectBboxes(file.bbox, area))) return null;

  const raster = createRaster(getTileWindow(tile));
  if (tile.z === TERRAIN_SOURCE.maxZoom) {
    raster.values = await renderMosaic(files, tile);
  } else {
    for (const child of listChildTiles(tile)) {
      const childElevationsM = yield* renderPyramid(files, bbox, child);
      if (childElevationsM) copyOverlap(halveResolution(child, childElevationsM), raster);
    }
  }
  if (raster.values.every(Number.isNaN)) return null;
  yield { tile, elevationsM: raster.values };
  return raster.values;
}

/** Each output pixel is the mean of those of its four input pixels that have data. */
function halveResolution({ x, y }: TileId, elevationsM: Float32Array): Raster {
  const size = TERRAIN_TILE_SIZE / 2;
  const sumsM = new Float32Array(size * size);
  const counts = new Float32Array(size * size);
  for (let row = 0; row < TERRAIN_TILE_SIZE; row++) {
    for (let column = 0; column < TERRAIN_TILE_SIZE; column++) {
      const elevationM = elevationsM[row * TERRAIN_TILE_SIZE + column] ?? NaN;
      if (Number.isNaN(elevationM)) continue;
      const index = (row >> 1) * size + (column >> 1);
      sumsM[index] = (sumsM[index] ?? 0) + elevationM;
      counts[index] = (counts[index] ?? 0) + 1;
    }
  }
  const values = divideValues(sumsM, counts);
  return { left: x * size, top: y * size, width: size, height: size, values };
}
