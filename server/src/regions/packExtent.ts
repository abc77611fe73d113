import { ApiError } from '@lodgepole/core/api/errors';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { fromTilePoint, getCornerTiles } from '@lodgepole/core/geo/tiles';
import { BASEMAP_SOURCE, TERRAIN_SOURCE, type TileSource } from '@lodgepole/core/map/tileSources';
import { range, sumBy } from 'es-toolkit';

/** 40,000 km² take 16,000 tiles in northern Alaska. Only a polar bbox needs more than this. */
const MAX_TILE_COUNT = 25_000;

/** About 10,000 km² at 39° N. Past this, terrain and land end one zoom early, to halve the size. */
const MAX_FULL_DETAIL_TILE_COUNT = 700;

/** In tiles. Keeps the bounds from touching the next row and column. */
const EDGE_INSET = 1e-6;

export function countTiles(bbox: Bbox, z: number): number {
  const [first, last] = getCornerTiles(bbox, z);
  return (last.x - first.x + 1) * (last.y - first.y + 1);
}

export function getPackMaxZoom(source: TileSource, bounds: Bbox): number {
  const isLarge = countTiles(bounds, BASEMAP_SOURCE.maxZoom) > MAX_FULL_DETAIL_TILE_COUNT;
  return isLarge && source.name !== 'basemap' ? source.maxZoom - 1 : source.maxZoom;
}

export function listPackZooms(source: TileSource, bounds: Bbox): number[] {
  return range(source.minZoom, getPackMaxZoom(source, bounds) + 1);
}

/** Extends `bbox` to whole terrain tiles, so that all sources of the pack end at the same edge. */
export function getPackBounds(bbox: Bbox): Bbox {
  const tileCount = countTiles(bbox, BASEMAP_SOURCE.maxZoom);
  if (tileCount > MAX_TILE_COUNT) {
    throw new ApiError(
      'invalid_request',
      `bbox tile count ${tileCount} exceeds MAX_TILE_COUNT (${MAX_TILE_COUNT})`,
    );
  }
  const z = getPackMaxZoom(TERRAIN_SOURCE, bbox);
  const [first, last] = getCornerTiles(bbox, z);
  const northWest = fromTilePoint({ z, x: first.x + EDGE_INSET, y: first.y + EDGE_INSET });
  const southEast = fromTilePoint({ z, x: last.x + 1 - EDGE_INSET, y: last.y + 1 - EDGE_INSET });
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

export function countPackTiles(source: TileSource, bounds: Bbox): number {
  return sumBy(listPackZooms(source, bounds), (z) => countTiles(bounds, z));
}
