import { sortBy, uniqBy } from 'es-toolkit';

import type { LandCell, LandDesignation, LandParcel, LandStatus } from '../api/land';
import { getDistanceToBboxM, isInBbox } from '../geo/bbox';
import type { Bbox, LatLon } from '../geo/coordinates';
import { getRingsDistanceM, isInRings } from './cellGeometry';

/** Returns every cell whose bbox intersects `bbox`, ordered by id. Extra cells are harmless. */
export type LandCellReader = (bbox: Bbox) => Promise<LandCell[]>;

export interface Ownership {
  status: LandStatus;
  parcel: LandParcel | null;
}

interface NearestPiece {
  parcel: LandParcel | null;
  distanceM: number;
}

/** Rounding to cell coordinates leaves gaps narrower than this between adjacent pieces. */
export const MAX_ROUNDING_GAP_M = 1;

/** Adjacent records of one unit, such as a forest's halves in two states, have no boundary. */
export function isSameUnit(first: LandParcel | null, second: LandParcel | null): boolean {
  if (!first || !second) return first === second;
  if (first.name === null) return first.id === second.id;
  return (
    first.name === second.name && first.owner === second.owner && first.access === second.access
  );
}

/** The matching piece whose edge is nearest to `point`, if one is within `maxDistanceM`. */
export function findNearestPiece(
  cells: LandCell[],
  point: LatLon,
  maxDistanceM: number,
  isMatch: (parcel: LandParcel | null) => boolean,
): NearestPiece | null {
  const candidates = cells.map((cell) => ({
    cell,
    cellDistanceM: getDistanceToBboxM(point, cell.bbox),
  }));
  let nearest: NearestPiece | null = null;
  let radiusM = maxDistanceM;
  for (const { cell, cellDistanceM } of sortBy(candidates, ['cellDistanceM'])) {
    if (cellDistanceM > radiusM) break;
    for (const { parcel, rings } of cell.pieces) {
      const distanceM = isMatch(parcel) ? getRingsDistanceM(cell, rings, point) : Infinity;
      if (distanceM >= radiusM) continue;
      nearest = { parcel, distanceM };
      radiusM = distanceM;
    }
  }
  return nearest;
}

export function findOwnership(cells: LandCell[], point: LatLon): Ownership {
  const [containingPiece] = cells
    .filter((cell) => isInBbox(point, cell.bbox))
    .flatMap((cell) => cell.pieces.find(({ rings }) => isInRings(cell, rings, point)) ?? []);
  const piece = containingPiece ?? findNearestPiece(cells, point, MAX_ROUNDING_GAP_M, () => true);
  if (!piece) return { status: 'no_data', parcel: null };
  return { status: piece.parcel ? 'parcel' : 'no_record', parcel: piece.parcel };
}

/**
 * The distance to the nearest different land, or null beyond `maxDistanceM`. Measuring to other
 * pieces, not to the edge of the point's own, keeps cell borders from counting as boundaries.
 */
export function findBoundaryDistanceM(
  cells: LandCell[],
  point: LatLon,
  { status, parcel }: Ownership,
  maxDistanceM: number,
): number | null {
  if (status === 'no_data') return null;
  const nearest = findNearestPiece(
    cells,
    point,
    maxDistanceM,
    (other) => !isSameUnit(parcel, other),
  );
  return nearest?.distanceM ?? null;
}

export function listDesignations(cells: LandCell[], point: LatLon): LandDesignation[] {
  const designations = cells
    .filter((cell) => isInBbox(point, cell.bbox))
    .flatMap((cell) => cell.designations.filter(({ rings }) => isInRings(cell, rings, point)))
    .map(({ designation }) => designation);
  return uniqBy(designations, ({ kind, name }) => `${kind}:${name}`);
}
