import type { LandCell } from '../api/land';
import type { Bbox, LatLon } from '../geo/coordinates';
import { findBoundaryDistanceM, findOwnership, type Ownership } from './cellSearch';
import { OWNER_CLASSES } from './ownerClasses';
import { WORDING_BY_STATUS } from './wording';

export interface LandFix extends LatLon {
  accuracyM: number;
}

export interface CurrentLand extends Ownership {
  /** The accuracy circle crosses a boundary. */
  isNearBoundary: boolean;
}

const GRID_STEPS_PER_DEGREE = 50;

/** Keeps a bbox that is already on the grid from growing through rounding. */
const GRID_TOLERANCE = 1e-9;

/** The smallest bbox of whole 0.02° grid squares that holds `bbox`. It suits a cache key. */
export function expandToGrid([west, south, east, north]: Bbox): Bbox {
  const expandRange = (min: number, max: number): [number, number] => {
    const start = Math.floor(min * GRID_STEPS_PER_DEGREE + GRID_TOLERANCE);
    const end = Math.max(Math.ceil(max * GRID_STEPS_PER_DEGREE - GRID_TOLERANCE), start + 1);
    return [start / GRID_STEPS_PER_DEGREE, end / GRID_STEPS_PER_DEGREE];
  };
  const [minLon, maxLon] = expandRange(west, east);
  const [minLat, maxLat] = expandRange(south, north);
  return [minLon, minLat, maxLon, maxLat];
}

/**
 * The bbox whose cells `findCurrentLand` and `advanceEntryWarning` need: the square of a 0.02°
 * grid that holds `point`, and the eight around it. It changes only every 2 km or so, which makes
 * it a cache key, and it does not reveal the exact position to the server.
 */
export function getNeighborhoodBbox({ lat, lon }: LatLon): Bbox {
  const column = Math.floor(lon * GRID_STEPS_PER_DEGREE);
  const row = Math.floor(lat * GRID_STEPS_PER_DEGREE);
  return [
    Math.max((column - 1) / GRID_STEPS_PER_DEGREE, -180),
    Math.max((row - 1) / GRID_STEPS_PER_DEGREE, -90),
    Math.min((column + 2) / GRID_STEPS_PER_DEGREE, 180),
    Math.min((row + 2) / GRID_STEPS_PER_DEGREE, 90),
  ];
}

export function findCurrentLand(cells: LandCell[], fix: LandFix): CurrentLand {
  const ownership = findOwnership(cells, fix);
  const boundaryDistanceM = findBoundaryDistanceM(cells, fix, ownership, fix.accuracyM);
  return { ...ownership, isNearBoundary: boundaryDistanceM !== null };
}

export function describeCurrentLand({ status, parcel }: Ownership): string {
  if (!parcel) return WORDING_BY_STATUS[status === 'no_data' ? 'no_data' : 'no_record'].headline;
  const { phrase } = OWNER_CLASSES[parcel.access === 'private' ? 'private' : parcel.ownerClass];
  return parcel.access === 'closed' ? `You’re on closed ${phrase}` : `You’re on ${phrase}`;
}
