import { chunk, sortBy, uniqBy } from 'es-toolkit';

import type {
  NearbyTrailsQuery,
  Trail,
  TrailDetail,
  TrailFilters,
  TrailListResponse,
} from '../api/trails';
import { getDistanceToBboxM } from '../geo/bbox';
import type { LatLon } from '../geo/coordinates';
import { getDistanceToLineM } from '../geo/distanceToLine';
import type { SelectRows } from '../search/searchIndex';
import { sortTrails } from '../trails/sortTrails';
import { listPackRecords } from './packRecords';

type BoundsRow = { id: string } & Record<'west' | 'south' | 'east' | 'north', number>;

interface Candidate {
  id: string;
  /** A lower bound for the distance to the trail's line. */
  bboxDistanceM: number;
}

type NearbyTrail = Trail & { distanceM: number };

/** The answer of `GET /trails/:id`, from the first of `catalogs` that has the trail. */
export async function findPackTrail(
  catalogs: SelectRows[],
  trailId: string,
): Promise<TrailDetail | null> {
  const [trail] = await listPackRecords(catalogs, 'trail_details', [trailId]);
  return trail ?? null;
}

/** The answer of `GET /trails/nearby`, among the trails of `catalogs`. */
export async function listNearbyPackTrails(
  catalogs: SelectRows[],
  { lat, lon, sort, limit, ...filters }: NearbyTrailsQuery,
): Promise<TrailListResponse> {
  const origin = { lat, lon };
  const candidates = await listCandidates(catalogs, origin, filters);
  let nearestTrails: NearbyTrail[] = [];
  for (const batch of chunk(candidates, limit)) {
    const maxDistanceM = nearestTrails[limit - 1]?.distanceM ?? Infinity;
    const ids = batch.filter((row) => row.bboxDistanceM <= maxDistanceM).map((row) => row.id);
    if (ids.length === 0) break;
    const trails = (await listPackRecords(catalogs, 'trails', ids)).map((trail) => ({
      ...trail,
      distanceM: Math.round(getDistanceToLineM(origin, trail.geometry.coordinates)),
    }));
    nearestTrails = sortByDistance([...nearestTrails, ...trails], origin).slice(0, limit);
  }
  return {
    trails: sortTrails(nearestTrails, sort),
    isTruncated: candidates.length > limit,
  };
}

/** Hikes that share an approach are equally near, and the one that stays nearest leads. */
function sortByDistance(trails: NearbyTrail[], { lat, lon }: LatLon): NearbyTrail[] {
  return sortBy(trails, [
    'distanceM',
    ({ centroid }) => Math.hypot(centroid.lat - lat, centroid.lon - lon),
    'id',
  ]);
}

/** The trails that match `filters`, in ascending `bboxDistanceM`. */
async function listCandidates(
  catalogs: SelectRows[],
  origin: LatLon,
  filters: TrailFilters,
): Promise<Candidate[]> {
  const rows = await Promise.all(catalogs.map((catalog) => selectBounds(catalog, filters)));
  const candidates = uniqBy(rows.flat(), ({ id }) => id).map(({ id, west, south, east, north }) => {
    return {
      id,
      bboxDistanceM: Math.floor(getDistanceToBboxM(origin, [west, south, east, north])),
    };
  });
  return sortBy(candidates, ['bboxDistanceM']);
}

function selectBounds(selectRows: SelectRows, filters: TrailFilters): Promise<BoundsRow[]> {
  const { difficulty, routeType, minLengthM, maxLengthM, minGainM, maxGainM } = filters;
  const conditions = ['true'];
  const parameters: (string | number)[] = [];
  const addCondition = (condition: string, value: string[] | number | undefined): void => {
    if (value === undefined) return;
    conditions.push(condition);
    parameters.push(Array.isArray(value) ? JSON.stringify(value) : value);
  };
  addCondition('difficulty IN (SELECT value FROM json_each(?))', difficulty);
  addCondition('route_type IN (SELECT value FROM json_each(?))', routeType);
  addCondition('length_m >= ?', minLengthM);
  addCondition('length_m <= ?', maxLengthM);
  addCondition('gain_m >= ?', minGainM);
  addCondition('gain_m <= ?', maxGainM);
  return selectRows(
    `SELECT id, west, south, east, north FROM trail_index WHERE ${conditions.join(' AND ')}`,
    parameters,
  );
}
