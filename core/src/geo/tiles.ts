import { clamp } from 'es-toolkit';

import type { Bbox, LatLon } from './coordinates';
import { toRadians } from './distance';

export const WEB_MERCATOR_WIDTH_M = 40_075_016.686;

const MAX_MERCATOR_LATITUDE = 85.051129;

/** An XYZ tile: `y` counts from the north. */
export interface TileId {
  z: number;
  x: number;
  y: number;
}

export const ROOT_TILE: TileId = { z: 0, x: 0, y: 0 };

/** Web Mercator position in fractional tile units at zoom `z`. */
export function toTilePoint({ lat, lon }: LatLon, z: number): { x: number; y: number } {
  const latRad = toRadians(clamp(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE));
  return {
    x: ((lon + 180) / 360) * 2 ** z,
    y: ((1 - Math.asinh(Math.tan(latRad)) / Math.PI) / 2) * 2 ** z,
  };
}

/** The inverse of `toTilePoint`. */
export function fromTilePoint({ z, x, y }: TileId): LatLon {
  const latRad = Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z)));
  return { lat: (latRad * 180) / Math.PI, lon: (x / 2 ** z) * 360 - 180 };
}

export function getTileAt(point: LatLon, z: number): TileId {
  const { x, y } = toTilePoint(point, z);
  const maxIndex = 2 ** z - 1;
  return { z, x: clamp(Math.floor(x), 0, maxIndex), y: clamp(Math.floor(y), 0, maxIndex) };
}

export function getTileBbox({ z, x, y }: TileId): Bbox {
  const northWest = fromTilePoint({ z, x, y });
  const southEast = fromTilePoint({ z, x: x + 1, y: y + 1 });
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

export function listChildTiles({ z, x, y }: TileId): TileId[] {
  return [0, 1].flatMap((row) =>
    [0, 1].map((column) => ({ z: z + 1, x: 2 * x + column, y: 2 * y + row })),
  );
}

/** The tile of zoom `z` that contains `tile`. */
export function getAncestorTile(tile: TileId, z: number): TileId {
  return { z, x: tile.x >> (tile.z - z), y: tile.y >> (tile.z - z) };
}

/** The north-west and the south-east tile of a bbox. */
export function getCornerTiles([west, south, east, north]: Bbox, z: number): [TileId, TileId] {
  return [getTileAt({ lat: north, lon: west }, z), getTileAt({ lat: south, lon: east }, z)];
}

/** The bbox of the tiles of zoom `z` that `bbox` touches. */
export function expandToTiles(bbox: Bbox, z: number): Bbox {
  const [first, last] = getCornerTiles(bbox, z);
  const [west, , , north] = getTileBbox(first);
  const [, south, east] = getTileBbox(last);
  return [west, south, east, north];
}

export function* iterateTiles(bbox: Bbox, z: number): Generator<TileId> {
  const [first, last] = getCornerTiles(bbox, z);
  for (let x = first.x; x <= last.x; x++) {
    for (let y = first.y; y <= last.y; y++) yield { z, x, y };
  }
}
