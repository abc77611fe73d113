import type { TileId } from '@lodgepole/core/geo/tiles';
import { TERRAIN_TILE_SIZE } from '@lodgepole/core/map/tileSources';
import { RGB_CHANNEL_COUNT } from '@lodgepole/core/terrain/png';
import {
  decodeTerrainTile,
  encodeTerrainPixels,
  type TerrainTile,
} from '@lodgepole/core/terrain/terrainRgb';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';

import type { MbtilesReader, MbtilesWriter } from '../../tiles/mbtiles';
import { copyOverlap, createRaster, iterateBlocks, type PixelWindow, type Raster } from './raster';

/** 64 MB: three columns of tiles across 3 degrees of latitude, as a scan by column needs. */
const MAX_CACHED_TILE_COUNT = 256;

/** Reads a window of the pixel grid that all terrain tiles of zoom `z` form together. */
export type TerrainWindowReader = (z: number, window: PixelWindow) => Raster;

export interface RenderedTile extends TerrainTile {
  tile: TileId;
}

/** Renders the next tile while sharp compresses the previous one on another thread. */
export async function writeTerrainTiles(
  writer: MbtilesWriter,
  renderedTiles: AsyncIterable<RenderedTile> | Iterable<RenderedTile>,
): Promise<void> {
  let pending: { tile: TileId; png: Promise<Buffer> } | undefined;
  for await (const rendered of renderedTiles) {
    if (pending) writer.writeTile(pending.tile, await pending.png);
    pending = { tile: rendered.tile, png: encodeTerrainTile(rendered) };
  }
  if (pending) writer.writeTile(pending.tile, await pending.png);
}

function encodeTerrainTile(tile: TerrainTile): Promise<Buffer> {
  const size = { width: TERRAIN_TILE_SIZE, height: TERRAIN_TILE_SIZE };
  return sharp(encodeTerrainPixels(tile), { raw: { ...size, channels: RGB_CHANNEL_COUNT } })
    .png({ adaptiveFiltering: true })
    .toBuffer();
}

export function getTileWindow({ x, y }: TileId): PixelWindow {
  const size = TERRAIN_TILE_SIZE;
  return { left: x * size, top: y * size, width: size, height: size };
}

export function createTerrainWindowReader(
  tiles: Pick<MbtilesReader, 'readTile'>,
  band: keyof TerrainTile,
): TerrainWindowReader {
  const cache = new LRUCache<string, Float32Array>({ max: MAX_CACHED_TILE_COUNT });

  function readValues(tile: TileId): Float32Array | undefined {
    const key = `${tile.z}/${tile.x}/${tile.y}`;
    if (!cache.has(key)) {
      const png = tiles.readTile(tile);
      if (png) cache.set(key, decodeTerrainTile(png)[band]);
    }
    return cache.get(key);
  }

  return (z, window) => {
    const raster = createRaster(window);
    for (const block of iterateBlocks(window, TERRAIN_TILE_SIZE)) {
      const values = readValues({ z, x: block.left / block.width, y: block.top / block.height });
      if (values) copyOverlap({ ...block, values }, raster);
    }
    return raster;
  };
}
