import type { ProfilePoint } from '@lodgepole/core/api/trails';
import type { LatLon, LineString, Position } from '@lodgepole/core/geo/coordinates';
import { getPositionAlong, measureLine } from '@lodgepole/core/geo/measuredLine';
import type { PlannedRoute } from '@lodgepole/core/routes/plannedRoute';
import { range } from 'es-toolkit';

import { getAppDatabase } from '../database/appDatabase';
import type { Services } from '../services';

/** About one for each pixel across a thumbnail. */
const OUTLINE_EDGE_COUNT = 100;

/** What a list shows of a route. */
export interface RouteSummary extends Pick<PlannedRoute, 'id' | 'name' | 'distanceM' | 'gainM'> {
  savedAtMs: number;
  /** One segment, in the shape of `Hike.outline`. */
  outline: Position[][];
}

type JsonColumns<Entity, Key extends keyof Entity> = Omit<Entity, Key> & Record<Key, string>;
type SummaryRow = JsonColumns<RouteSummary, 'outline'>;
type RouteRow = JsonColumns<
  Omit<PlannedRoute, 'avoidPrivateLand'>,
  'stops' | 'geometry' | 'elevationProfile'
> & { avoidPrivateLand: number | null };

function sampleOutline({ coordinates }: LineString): Position[] {
  const line = measureLine(coordinates);
  return range(OUTLINE_EDGE_COUNT + 1).map((index) =>
    getPositionAlong(line, (line.lengthM * index) / OUTLINE_EDGE_COUNT),
  );
}

/** Inserts the route, or replaces the one with its `id`. */
export function writeRoute(services: Services, route: PlannedRoute, savedAtMs: number): void {
  getAppDatabase(services).execute(
    `INSERT OR REPLACE INTO routes
       (id, name, saved_at_ms, distance_m, gain_m, stops, outline, geometry, elevation_profile,
        avoid_private_land)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      route.id,
      route.name,
      savedAtMs,
      route.distanceM,
      route.gainM,
      JSON.stringify(route.stops),
      JSON.stringify([sampleOutline(route.geometry)]),
      JSON.stringify(route.geometry),
      JSON.stringify(route.elevationProfile),
      route.avoidPrivateLand === undefined ? null : Number(route.avoidPrivateLand),
    ],
  );
}

/** Newest first. The routes of one file keep its order. */
export function readRouteSummaries(services: Services): RouteSummary[] {
  const rows = getAppDatabase(services).selectRows<SummaryRow>(
    `SELECT id, name, saved_at_ms AS savedAtMs, distance_m AS distanceM, gain_m AS gainM, outline
     FROM routes
     ORDER BY saved_at_ms DESC, rowid`,
  );
  return rows.map((row) => ({ ...row, outline: JSON.parse(row.outline) as Position[][] }));
}

export function readRoute(services: Services, routeId: string): PlannedRoute | null {
  const [row] = getAppDatabase(services).selectRows<RouteRow>(
    `SELECT id, name, distance_m AS distanceM, gain_m AS gainM, stops, geometry,
       elevation_profile AS elevationProfile, avoid_private_land AS avoidPrivateLand
     FROM routes
     WHERE id = ?`,
    [routeId],
  );
  if (!row) return null;
  return {
    ...row,
    stops: JSON.parse(row.stops) as LatLon[],
    avoidPrivateLand: row.avoidPrivateLand === null ? undefined : Boolean(row.avoidPrivateLand),
    geometry: JSON.parse(row.geometry) as LineString,
    elevationProfile: JSON.parse(row.elevationProfile) as ProfilePoint[],
  };
}

export function updateRouteName(services: Services, routeId: string, name: string): void {
  getAppDatabase(services).execute('UPDATE routes SET name = ? WHERE id = ?', [name, routeId]);
}

export function deleteRouteRow(services: Services, routeId: string): void {
  getAppDatabase(services).execute('DELETE FROM routes WHERE id = ?', [routeId]);
}
