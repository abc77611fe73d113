import type { TileId } from '@lodgepole/core/geo/tiles';
import { TERRAIN_SOURCE, TERRAIN_TILE_SIZE } from '@lodgepole/core/map/tileSources';
import { decodeTerrainTile } from '@lodgepole/core/terrain/terrainRgb';
import { range } from 'es-toolkit';

import type { MbtilesWriter } from '../../tiles/mbtiles';
import { extendEdges } from './dataEdges';
import { createResampler } from './resample';
import {
  createTerrainWindowReader,
  getTileWindow,
  type RenderedTile,
  type TerrainWindowReader,
  writeTerrainTiles,
} from './terrainTiles';

/**
 * Gives each pixel without data the height of the zoom above, from the root down. The surface then
 * levels out with distance from the data, and the hillshade draws no cliff.
 */
export async function fillEdgeTiles(writer: MbtilesWriter, edgeTiles: TileId[]): Promise<void> {
  for (const z of range(TERRAIN_SOURCE.maxZoom + 1)) {
    const tiles = edgeTiles.filter((tile) => tile.z === z);
    await writeTerrainTiles(writer, renderFilledTiles(writer, tiles));
  }
}

function* renderFilledTiles(storedTiles: MbtilesWriter, tiles: TileId[]): Generator<RenderedTile> {
  const readSurface = createTerrainWindowReader(storedTiles, 'surfaceM');
  for (const tile of tiles) {
    const png = storedTiles.readTile(tile);
    if (!png) continue;
    const { elevationsM } = decodeTerrainTile(png);
    yield { tile, elevationsM, surfaceM: fillSurface(tile, elevationsM, readSurface) };
  }
}

function fillSurface(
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
