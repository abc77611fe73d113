import type { TileId } from '@lodgepole/core/geo/tiles';
import {
  BASEMAP_SOURCE,
  type ContourProperties,
  TERRAIN_TILE_SIZE,
} from '@lodgepole/core/map/tileSources';
import { METERS_PER_FOOT, type UnitSystem } from '@lodgepole/core/units/length';
import { range } from 'es-toolkit';
import maplibreContour from 'maplibre-contour';
import simplify from 'simplify-js';

import { GEOMETRY_TYPE, type TileFeature } from '../../tiles/vectorTile';
import { averageToCorners, decimateIfSmooth, type Grid } from './contourGrid';
import { expandWindow } from './raster';
import { getTileWindow, type TerrainWindowReader } from './terrainTiles';

export const CONTOUR_EXTENT = 4096;
const UNITS_PER_PIXEL = CONTOUR_EXTENT / TERRAIN_TILE_SIZE;

/** Feet and meters between lines. 40 ft is the interval of USGS maps of mountains. */
const INTERVALS_BY_ZOOM: Record<number, Record<UnitSystem, number>> = {
  11: { imperial: 200, metric: 50 },
  12: { imperial: 80, metric: 40 },
  13: { imperial: 40, metric: 20 },
};

const LINES_PER_INDEX_LINE = 5;
const METERS_PER_UNIT: Record<UnitSystem, number> = { imperial: METERS_PER_FOOT, metric: 1 };

/** Lines run this many terrain pixels past the tile's edge, so that they join without a gap. */
const BUFFER_PIXEL_COUNT = 2;
const BUFFER_SIZE = BUFFER_PIXEL_COUNT * UNITS_PER_PIXEL;

/** In tile units, of which 8 make a screen pixel. The last zoom is also shown enlarged. */
const TOLERANCE = 4;
const MAX_ZOOM_TOLERANCE = 2;

/** A smaller ring is noise in the elevation data. */
const MIN_RING_SIZE = 2 * UNITS_PER_PIXEL;

interface TilePoint {
  x: number;
  y: number;
}

/** One feature per unit system and elevation. Lines end where the data does. */
export function buildContours(tile: TileId, readElevations: TerrainWindowReader): TileFeature[] {
  const intervals = INTERVALS_BY_ZOOM[tile.z];
  if (!intervals) throw new RangeError(`tile.z ${tile.z} has no contour interval`);
  const tolerance = tile.z === BASEMAP_SOURCE.maxZoom ? MAX_ZOOM_TOLERANCE : TOLERANCE;
  const window = expandWindow(getTileWindow(tile), BUFFER_PIXEL_COUNT + 1);
  const corners = averageToCorners(readElevations(tile.z, window));
  const grid = decimateIfSmooth(corners, tolerance / UNITS_PER_PIXEL);

  return (['imperial', 'metric'] as const).flatMap((units) => {
    const isolines = traceIsolines(grid, METERS_PER_UNIT[units], intervals[units]);
    return Object.entries(isolines).flatMap(([level, flatLines]) => {
      const elevation = Number(level);
      const isIndex = elevation % (intervals[units] * LINES_PER_INDEX_LINE) === 0;
      const tags: ContourProperties = { units, elevation, is_index: isIndex };
      const geometry = flatLines
        .map(toTilePoints)
        .filter((points) => !isTinyRing(points))
        .map((points) => simplify(points, tolerance, true))
        .map((points) => points.map(({ x, y }): [number, number] => [x, y]));
      return geometry.length > 0 ? { type: GEOMETRY_TYPE.line, tags, geometry } : [];
    });
  });
}

/** Returns lines as `[x0, y0, x1, y1, ...]` from the corner of the buffer, by elevation. */
function traceIsolines(
  { width, height, values }: Grid,
  metersPerUnit: number,
  interval: number,
): Record<number, number[][]> {
  const heightTile = new maplibreContour.HeightTile(
    width,
    height,
    (column, row) => (values[row * width + column] ?? NaN) / metersPerUnit,
  );
  return maplibreContour.generateIsolines(
    interval,
    heightTile,
    CONTOUR_EXTENT + 2 * BUFFER_SIZE,
    0,
  );
}

function toTilePoints(flatLine: number[]): TilePoint[] {
  return range(0, flatLine.length, 2).map((index) => ({
    x: (flatLine[index] ?? 0) - BUFFER_SIZE,
    y: (flatLine[index + 1] ?? 0) - BUFFER_SIZE,
  }));
}

function isTinyRing(points: TilePoint[]): boolean {
  const [first] = points;
  const last = points.at(-1);
  if (!first || first.x !== last?.x || first.y !== last.y) return false;
  return points.every(({ x, y }) => Math.hypot(x - first.x, y - first.y) < MIN_RING_SIZE);
}
