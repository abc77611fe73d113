import { isEqual, sortBy, sumBy } from 'es-toolkit';

import type { LandCell, LandParcel, LandPointResponse } from '../api/land';
import { getBboxAround, getDistanceToBboxM, intersectBboxes } from '../geo/bbox';
import type { LatLon, Position } from '../geo/coordinates';
import { fromCellPoint, type Rings, visitEdges } from './cellGeometry';
import type { LandCellReader } from './cellSearch';

/** Reaches the corners of a phone's screen from z12 inward. */
const MAX_OUTLINE_RADIUS_M = 8000;

/** About 120 KB of JSON. */
export const MAX_OUTLINE_VERTEX_COUNT = 5000;

function isOnCellBorder(
  { bbox: [west, south, east, north] }: LandCell,
  start: Position,
  end: Position,
): boolean {
  const [lon, lat] = start;
  return (
    (lon === end[0] && (lon === west || lon === east)) ||
    (lat === end[1] && (lat === south || lat === north))
  );
}

/** The edges of `rings`, without those that only result from clipping to the cell. */
function listBoundaryLines(cell: LandCell, rings: Rings): Position[][] {
  const lines: Position[][] = [];
  visitEdges(rings, (startX, startY, endX, endY) => {
    const start = fromCellPoint(cell, startX, startY);
    const end = fromCellPoint(cell, endX, endY);
    if (isOnCellBorder(cell, start, end)) return;
    const line = lines.at(-1);
    const lineEnd = line?.at(-1);
    if (line && lineEnd?.[0] === start[0] && lineEnd[1] === start[1]) line.push(end);
    else lines.push([start, end]);
  });
  return lines;
}

export async function readParcelOutline(
  readCells: LandCellReader,
  parcel: LandParcel,
  point: LatLon,
): Promise<LandPointResponse['outline']> {
  const bbox = intersectBboxes(parcel.bbox, getBboxAround(point, MAX_OUTLINE_RADIUS_M));
  if (!bbox) return null;
  const cells = (await readCells(bbox)).filter((cell) => intersectBboxes(cell.bbox, bbox));
  const geometry = { type: 'MultiLineString' as const, coordinates: [] as Position[][] };
  let vertexCount = 0;
  for (const cell of sortBy(cells, [(candidate) => getDistanceToBboxM(point, candidate.bbox)])) {
    const lines = cell.pieces
      .filter((piece) => piece.parcel?.id === parcel.id)
      .flatMap(({ rings }) => listBoundaryLines(cell, rings));
    vertexCount += sumBy(lines, (line) => line.length);
    if (vertexCount > MAX_OUTLINE_VERTEX_COUNT) return { geometry, isTruncated: true };
    geometry.coordinates.push(...lines);
  }
  return { geometry, isTruncated: !isEqual(bbox, parcel.bbox) };
}
