import { MAX_ROUTE_LENGTH_M } from '@lodgepole/core/api/routing';
import { expandBbox, getBboxAround } from '@lodgepole/core/geo/bbox';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { getDistanceM } from '@lodgepole/core/geo/distance';

import type { Snap } from './queries';

/** About 20,000 edges. A component up to this length is loaded whole. */
const MAX_WHOLE_COMPONENT_LENGTH_M = 10_000_000;

/** The first holds the legs of any day hike. */
const LENGTH_BOUNDS_M = [50_000, MAX_ROUTE_LENGTH_M];

/** Covers the error of taking midpoints and margins in degrees, up to Alaska's latitudes. */
const MARGIN_FACTOR = 1.2;

/** The edges of one component that intersect `bbox`. */
export interface SearchArea {
  cacheKey: string;
  componentId: number;
  bbox: Bbox;
  /** The area holds every path up to this length between the two snaps. */
  maxLengthM: number;
}

/**
 * No point of a path is farther from the midpoint of its ends than half its length. The margin is
 * added to the midpoint's whole-degree cell, so that nearby legs share a cache entry.
 */
function getBoundedArea(from: Snap, to: Snap, maxLengthM: number): SearchArea {
  const { componentId } = from;
  const west = Math.floor((from.lon + to.lon) / 2);
  const south = Math.floor((from.lat + to.lat) / 2);
  const bbox = expandBbox([west, south, west + 1, south + 1], (MARGIN_FACTOR * maxLengthM) / 2);
  return { cacheKey: `${componentId}:${bbox.join()}`, componentId, bbox, maxLengthM };
}

/** The areas to search for a path between two snaps of one component, smallest first. */
export function listSearchAreas(from: Snap, to: Snap): SearchArea[] {
  const { componentId, componentLengthM } = from;
  if (componentLengthM <= MAX_WHOLE_COMPONENT_LENGTH_M) {
    const bbox = getBboxAround(from, MARGIN_FACTOR * componentLengthM);
    return [{ cacheKey: String(componentId), componentId, bbox, maxLengthM: Infinity }];
  }
  const boundsM = LENGTH_BOUNDS_M.filter((boundM) => boundM >= getDistanceM(from, to));
  return boundsM.map((boundM) => getBoundedArea(from, to, boundM));
}
