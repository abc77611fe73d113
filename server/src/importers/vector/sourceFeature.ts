import { getBbox } from '@lodgepole/core/geo/bbox';
import type { Bbox, Position } from '@lodgepole/core/geo/coordinates';
import type { Feature, Geometry } from 'geojson';

/** A record as the publisher wrote it. */
export type SourceFeature = Feature<Geometry | null, Record<string, unknown> | null>;

/** Reprojection can leave a vertex on the antimeridian slightly out of range. */
const MAX_LONGITUDE = 180.001;

function listPositions(geometry: Geometry): number[][] {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'MultiPoint':
    case 'LineString':
      return geometry.coordinates;
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates.flat();
    case 'MultiPolygon':
      return geometry.coordinates.flat(2);
    case 'GeometryCollection':
      return geometry.geometries.flatMap(listPositions);
    default:
      throw new Error('geometry.type is not a GeoJSON geometry type');
  }
}

/** Returns null for an empty geometry. Throws for a null coordinate, which would be read as 0. */
export function getGeometryBbox(geometry: Geometry): Bbox | null {
  const positions = listPositions(geometry) as Position[];
  const invalidPosition = positions.find(
    (position) => !Number.isFinite(position[0]) || !Number.isFinite(position[1]),
  );
  if (invalidPosition) {
    throw new Error(`position ${JSON.stringify(invalidPosition)} is not a pair of numbers`);
  }
  return positions.length > 0 ? getBbox(positions) : null;
}

export function isLonLatBbox([west, south, east, north]: Bbox): boolean {
  return west >= -MAX_LONGITUDE && east <= MAX_LONGITUDE && south >= -90 && north <= 90;
}
