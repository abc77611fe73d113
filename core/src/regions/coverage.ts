import { intersectBboxes } from '../geo/bbox';
import type { Bbox } from '../geo/coordinates';

function subtractBbox(bbox: Bbox, cover: Bbox): Bbox[] {
  const overlap = intersectBboxes(bbox, cover);
  if (!overlap) return [bbox];
  const [west, south, east, north] = bbox;
  const [overlapWest, overlapSouth, overlapEast, overlapNorth] = overlap;
  const parts: Bbox[] = [];
  if (south < overlapSouth) parts.push([west, south, east, overlapSouth]);
  if (overlapNorth < north) parts.push([west, overlapNorth, east, north]);
  if (west < overlapWest) parts.push([west, overlapSouth, overlapWest, overlapNorth]);
  if (overlapEast < east) parts.push([overlapEast, overlapSouth, east, overlapNorth]);
  return parts;
}

/** The part of `bbox` outside all of `covers`, as boxes that do not overlap. */
export function listUncoveredBboxes(bbox: Bbox, covers: Bbox[]): Bbox[] {
  let parts = [bbox];
  for (const cover of covers) parts = parts.flatMap((part) => subtractBbox(part, cover));
  return parts;
}

export function isBboxCovered(bbox: Bbox, covers: Bbox[]): boolean {
  return listUncoveredBboxes(bbox, covers).length === 0;
}
