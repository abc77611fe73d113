import type { LandCell, LandParcel } from '../../api/land';
import { intersectBboxes } from '../../geo/bbox';
import type { LatLon } from '../../geo/coordinates';
import { UNITS_PER_DEGREE } from '../cellGeometry';
import type { LandCellReader } from '../cellSearch';

// The test area lies at the equator, where meters east and north are simple to convert.
const METERS_PER_DEGREE = 111_195.08;
const CELL_WIDTH_M = 1000;
const CELL_HEIGHT_M = 20_000;

/** A north-south strip between two eastings. A null parcel is land without a record. */
export type Strip = [westM: number, eastM: number, parcel: LandParcel | null];

const toUnits = (distanceM: number) =>
  Math.round((distanceM / METERS_PER_DEGREE) * UNITS_PER_DEGREE);
const toDegrees = (distanceM: number) => toUnits(distanceM) / UNITS_PER_DEGREE;

export function toPoint(eastM: number, northM = 10_000): LatLon {
  return { lon: toDegrees(eastM), lat: toDegrees(northM) };
}

export function buildParcel(overrides: Partial<LandParcel> = {}): LandParcel {
  return {
    id: 'forest',
    name: 'Test National Forest',
    owner: 'USFS',
    ownerClass: 'forest_service',
    manager: 'USFS',
    managerName: null,
    access: 'public',
    isAccessInferred: false,
    isAccessDisputed: false,
    areaM2: 1_000_000,
    bbox: [0, 0, 1, 1],
    source: { credit: 'Test data', publishedAt: '2026' },
    ...overrides,
  };
}

export const FOREST = buildParcel();
export const PARK = buildParcel({
  id: 'park',
  name: 'Test State Park',
  owner: 'SPR',
  ownerClass: 'state',
});
export const WATERSHED = buildParcel({
  id: 'watershed',
  name: 'Test Watershed',
  owner: 'RWD',
  ownerClass: 'local',
  access: 'closed',
});
export const RANCH = buildParcel({
  id: 'ranch',
  name: null,
  owner: 'PVT',
  ownerClass: 'private',
  access: 'private',
});

/** Cuts the strips into cells 1 km wide, as the import does. */
export function buildCells(strips: Strip[]): LandCell[] {
  const cellCount = Math.ceil(Math.max(...strips.map(([, eastM]) => eastM)) / CELL_WIDTH_M);
  return Array.from({ length: cellCount }, (_value, id) => {
    const [cellWestM, cellEastM] = [id * CELL_WIDTH_M, (id + 1) * CELL_WIDTH_M];
    const top = toUnits(CELL_HEIGHT_M);
    const pieces = strips.flatMap(([westM, eastM, parcel]) => {
      const left = toUnits(Math.max(westM, cellWestM)) - toUnits(cellWestM);
      const right = toUnits(Math.min(eastM, cellEastM)) - toUnits(cellWestM);
      const ring = [left, 0, right, 0, right, top, left, top, left, 0];
      return left < right ? { parcel, rings: [ring] } : [];
    });
    return {
      id,
      bbox: [toDegrees(cellWestM), 0, toDegrees(cellEastM), toDegrees(CELL_HEIGHT_M)],
      pieces,
      designations: [],
    };
  });
}

export function createCellReader(strips: Strip[]): LandCellReader {
  const cells = buildCells(strips);
  return async (bbox) => cells.filter((cell) => intersectBboxes(cell.bbox, bbox));
}
