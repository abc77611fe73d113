import type { LandPointResponse } from '../api/land';
import { getBboxAround } from '../geo/bbox';
import type { LatLon } from '../geo/coordinates';
import {
  findBoundaryDistanceM,
  findOwnership,
  type LandCellReader,
  listDesignations,
  MAX_ROUNDING_GAP_M,
  type Ownership,
} from './cellSearch';
import { readParcelOutline } from './parcelOutline';

/** Five miles. A boundary farther away has no bearing on a hike. */
export const MAX_BOUNDARY_DISTANCE_M = 8000;

/** The search widens in steps, so that it reads few cells where boundaries are dense. */
const SEARCH_RADII_M = [500, 2000, 4000, MAX_BOUNDARY_DISTANCE_M];

async function searchBoundaryDistanceM(
  readCells: LandCellReader,
  point: LatLon,
  ownership: Ownership,
): Promise<number | null> {
  for (const radiusM of SEARCH_RADII_M) {
    const cells = await readCells(getBboxAround(point, radiusM));
    const distanceM = findBoundaryDistanceM(cells, point, ownership, radiusM);
    // Whole meters are equal on every JavaScript engine, unlike the last digits of a cosine.
    if (distanceM !== null) return Math.round(distanceM);
  }
  return null;
}

export async function lookUpOwnership(
  readCells: LandCellReader,
  point: LatLon,
): Promise<Pick<LandPointResponse, 'status' | 'parcel' | 'designations'>> {
  const cells = await readCells(getBboxAround(point, MAX_ROUNDING_GAP_M));
  return { ...findOwnership(cells, point), designations: listDesignations(cells, point) };
}

export async function lookUpLand(
  readCells: LandCellReader,
  point: LatLon,
): Promise<Omit<LandPointResponse, 'outline'>> {
  const ownership = await lookUpOwnership(readCells, point);
  const boundaryDistanceM = await searchBoundaryDistanceM(readCells, point, ownership);
  return { ...ownership, boundaryDistanceM };
}

/** The answer of `GET /land/point`, from the server's cells or from those of a saved region. */
export async function lookUpLandWithOutline(
  readCells: LandCellReader,
  point: LatLon,
): Promise<LandPointResponse> {
  const land = await lookUpLand(readCells, point);
  return {
    ...land,
    outline: land.parcel && (await readParcelOutline(readCells, land.parcel, point)),
  };
}
