import { isEqual } from 'es-toolkit';
import type { Geometry, Polygon, Position } from 'geojson';

/** A triangle and its closing vertex. */
const MIN_RING_LENGTH = 4;

function closeRing(ring: Position[]): Position[] {
  const positions = ring.map((position) => position.slice(0, 2));
  const [first] = positions;
  return !first || isEqual(first, positions.at(-1)) ? positions : [...positions, first];
}

function toPolygons(rings: Position[][]): Polygon[] {
  const [shell = [], ...holes] = rings.map(closeRing);
  if (shell.length < MIN_RING_LENGTH) return [];
  const coordinates = [shell, ...holes.filter((hole) => hole.length >= MIN_RING_LENGTH)];
  return [{ type: 'Polygon', coordinates }];
}

/** The polygons of `geometry` in a form that PostGIS can repair: 2D, with closed rings. */
export function listPolygons(geometry: Geometry): Polygon[] {
  switch (geometry.type) {
    case 'Polygon':
      return toPolygons(geometry.coordinates);
    case 'MultiPolygon':
      return geometry.coordinates.flatMap(toPolygons);
    case 'GeometryCollection':
      return geometry.geometries.flatMap(listPolygons);
    default:
      return [];
  }
}
