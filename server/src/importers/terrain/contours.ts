import type { TileId } from '@lodgepole/core/geo/tiles';
import {
  BASEMAP_SOURCE,
  type ContourProperties,
  TERRAIN_TILE_SIZE,
} from '@lodgepole/core/map/tileSources';
import { METERS_PER_FOOT, type UnitSystem } from '@lodgepole/core/units/length';
import { chunk } from 'es-toolkit';
import maplibreContour from 'maplibre-contour';
import simplify from 'simplify-js';

import { GEOMETRY_TYPE, type TileFeature } from '../../tiles/vectorTile';
import { expandWindow, type Raster } from './raster';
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
const BUFFER_PIXEL_COUNT = 1;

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

  return (['imperial', 'metric'] as const).flatMap((units) => {
    const isolines = traceIsolines(corners, METERS_PER_UNIT[units], intervals[units]);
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

/** Isolines are traced between pixel corners, which unlike centers lie on the tile's edge. */
function averageToCorners({ left, top, width, height, values }: Raster): Raster {
  const corners = new Float32Array((width - 1) * (height - 1));
  for (let row = 0; row < height - 1; row++) {
    for (let column = 0; column < width - 1; column++) {
      const index = row * width + column;
      const upperSum = (values[index] ?? NaN) + (values[index + 1] ?? NaN);
      const lowerSum = (values[index + width] ?? NaN) + (values[index + width + 1] ?? NaN);
      corners[row * (width - 1) + column] = (upperSum + lowerSum) / 4;
    }
  }
  return { left: left + 1, top: top + 1, width: width - 1, height: height - 1, values: corners };
}

/** Returns lines as `[x0, y0, x1, y1, ...]` from the corner of the buffer, by elevation. */
function traceIsolines(
  { width, height, values }: Raster,
  metersPerUnit: number,
  interval: number,
): Record<number, number[][]> {
  const heightTile = new maplibreContour.HeightTile(
    width,
    height,
    (column, row) => (values[row * width + column] ?? NaN) / metersPerUnit,
  );
  return maplibreContour.generateIsolines(interval, heightTile, (width - 1) * UNITS_PER_PIXEL, 0);
}

function toTilePoints(flatLine: number[]): TilePoint[] {
  const offset = BUFFER_PIXEL_COUNT * UNITS_PER_PIXEL;
  return chunk(flatLine, 2).map(([x = 0, y = 0]) => ({ x: x - offset, y: y - offset }));
}

function isTinyRing(points: TilePoint[]): boolean {
  const [first] = points;
  const last = points.at(-1);
  if (!first || first.x !== last?.x || first.y !== last.y) return false;
  return points.every(({ x, y }) => Math.hypot(x - first.x, y - first.y) < MIN_RING_SIZE);
}
