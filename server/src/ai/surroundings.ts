import type { ConditionReport } from '@lodgepole/core/api/reports';
import type { Place } from '@lodgepole/core/api/search';
import type { Trail } from '@lodgepole/core/api/trails';
import { type LatLon, toLatLon } from '@lodgepole/core/geo/coordinates';
import { getDistanceToLineM } from '@lodgepole/core/geo/distanceToLine';
import { lookUpOwnership } from '@lodgepole/core/land/pointLookup';
import type { UnitSystem } from '@lodgepole/core/units/length';
import { formatAge } from '@lodgepole/core/units/time';
import { uniqBy } from 'es-toolkit';

import { type AlertList, listAlertsAtPoint, listTrailAlerts } from '../alerts/queries';
import { getLandCellReader } from '../land/cellStore';
import { listRecentReports } from '../reports/queries';
import { findTrail, listNearbyTrails } from '../trails/queries';
import type { AiDependencies } from './aiDependencies';
import {
  roundLatLon,
  toAlertFacts,
  toLandFacts,
  toNearbyPlaceFacts,
  toPlaceFacts,
  toTrailFacts,
} from './facts';
import type { HikeContext, LandFacts } from './model/modelTask';
import { listNearbyPlaces, listPlacesAlongLine, type NearbyPlace } from './queries';

/** A hiker this close to a trail is on it, or at its parking lot. */
const MAX_ON_TRAIL_DISTANCE_M = 200;
/** A hiker farther than this from the trail in question is planning, not hiking it. */
const MAX_HIKING_DISTANCE_M = 5000;
const MAX_REPORT_COUNT = 8;
/** About 100 m. The model needs no finer position. */
const POSITION_DIGIT_COUNT = 3;

export interface Surroundings {
  now: Date;
  origin: HikeContext['position'];
  trail: Trail | null;
  placesAlongTrail: Place[];
  places: NearbyPlace[];
  land: LandFacts | null;
  reports: ConditionReport[];
  alerts: AlertList;
}

async function findContextTrail(
  { database, catalog }: AiDependencies,
  position: LatLon | null,
  trailId: string | null,
): Promise<Trail | null> {
  if (trailId) return findTrail(database, catalog, trailId);
  if (!position) return null;
  const query = { ...position, sort: 'distance', limit: 1 } as const;
  const { trails } = await listNearbyTrails(database, catalog, query);
  return trails.find(({ distanceM = Infinity }) => distanceM <= MAX_ON_TRAIL_DISTANCE_M) ?? null;
}

function selectOrigin(position: LatLon | null, trail: Trail | null): Surroundings['origin'] | null {
  const line = trail?.geometry.coordinates;
  if (position && (!line || getDistanceToLineM(position, line) <= MAX_HIKING_DISTANCE_M)) {
    return { ...position, of: 'hiker' };
  }
  return line?.[0] ? { ...toLatLon(line[0]), of: 'trail_start' } : null;
}

async function listAlerts(
  dependencies: AiDependencies,
  origin: LatLon,
  trail: Trail | null,
): Promise<AlertList> {
  const atOrigin = await listAlertsAtPoint(dependencies, origin);
  if (!trail) return atOrigin;
  const onTrail = await listTrailAlerts(dependencies, dependencies.catalog, trail.id);
  return { ...atOrigin, alerts: uniqBy([...atOrigin.alerts, ...onTrail.alerts], ({ id }) => id) };
}

/** Returns null without a position and without a trail that the catalog has. */
export async function loadSurroundings(
  dependencies: AiDependencies,
  position: LatLon | null,
  trailId: string | null = null,
): Promise<Surroundings | null> {
  const { database, catalog, getNow } = dependencies;
  const trail = await findContextTrail(dependencies, position, trailId);
  const origin = selectOrigin(position, trail);
  if (!origin) return null;

  const now = getNow();
  const [placesAlongTrail, places, ownership, reports, alerts] = await Promise.all([
    listPlacesAlongLine(dependencies, trail?.geometry.coordinates ?? []),
    listNearbyPlaces(dependencies, origin),
    lookUpOwnership(getLandCellReader(catalog), origin),
    listRecentReports(database, trail ? [trail.id] : [], now),
    listAlerts(dependencies, origin, trail),
  ]);
  const land = toLandFacts(ownership);
  return { now, origin, trail, placesAlongTrail, places, land, reports, alerts };
}

export function buildHikeContext(surroundings: Surroundings, units: UnitSystem): HikeContext {
  const { now, origin, trail, placesAlongTrail, places, land, reports, alerts } = surroundings;
  return {
    now: now.toISOString(),
    position: { ...roundLatLon(origin, POSITION_DIGIT_COUNT), of: origin.of },
    trail: trail && toTrailFacts(trail, units),
    placesAlongTrail: placesAlongTrail.map((place) => toPlaceFacts(place, units)),
    places: places.map((place) => toNearbyPlaceFacts(place, origin, units)),
    land,
    conditions: reports.slice(0, MAX_REPORT_COUNT).map(({ tags, note, createdAt }) => ({
      tags,
      note,
      age: formatAge(now.getTime() - Date.parse(createdAt)),
    })),
    alerts: toAlertFacts(alerts),
  };
}
