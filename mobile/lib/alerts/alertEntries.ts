import { getAreaDistanceM } from '@lodgepole/core/alerts/areaGeometry';
import { FIRE_TRAIL_MARGIN_M } from '@lodgepole/core/alerts/feeds';
import { type Alert, severitySchema } from '@lodgepole/core/api/alerts';
import { isInBbox } from '@lodgepole/core/geo/bbox';
import { type Bbox, type LatLon, type Position, toLatLon } from '@lodgepole/core/geo/coordinates';
import { subdivideLine } from '@lodgepole/core/geo/subdivideLine';
import { sampleEvenly } from '@lodgepole/core/sampleEvenly';
import { formatProximity, type UnitSystem } from '@lodgepole/core/units/length';
import { maxBy, sortBy, uniqBy } from 'es-toolkit';

import { type AlertSnapshot, listActiveAlerts, type ReceivedAlert } from './snapshot';
import { NEARBY_RADIUS_M, type WatchedArea } from './watchedAreas';

/** The phone tests a line at points. The count bounds the cost for a long line. */
const TRAIL_SAMPLE_SPACING_M = 100;
const MAX_TRAIL_SAMPLE_COUNT = 100;

export interface AlertEntry extends ReceivedAlert {
  /** Where the alert is, relative to the hiker, a region or a trail. */
  locationLabel: string;
  distanceM: number;
}

/** Plumes of one density, like reporting areas of one category, differ only in position. */
function getDuplicateKey({ feed, hazard, id }: Alert): string {
  return feed === 'hms' || feed === 'airnow' ? `${feed}/${hazard}` : id;
}

function sortEntries(entries: AlertEntry[]): AlertEntry[] {
  return sortBy(entries, [
    ({ alert }) => severitySchema.options.indexOf(alert.severity),
    'distanceM',
  ]);
}

function listDistinctEntries(entries: AlertEntry[]): AlertEntry[] {
  return uniqBy(sortEntries(entries), ({ alert }) => getDuplicateKey(alert));
}

function formatDistanceFromHiker({ feed }: Alert, distanceM: number, units: UnitSystem): string {
  if (feed === 'airnow') return 'Near you';
  return distanceM === 0 ? 'Where you are' : `${formatProximity(distanceM, units)} away`;
}

/** By severity, then by distance. An alert in several areas is listed under the first. */
export function listAreaEntries(
  areas: WatchedArea[],
  location: LatLon | null,
  units: UnitSystem,
  nowMs: number,
): AlertEntry[] {
  function listEntries({ snapshot, regionName }: WatchedArea): AlertEntry[] {
    return listActiveAlerts(snapshot, nowMs).flatMap((received) => {
      if (regionName !== null)
        return { ...received, distanceM: Infinity, locationLabel: regionName };
      const distanceM = location ? getAreaDistanceM(location, received.alert.area) : Infinity;
      if (distanceM > NEARBY_RADIUS_M) return [];
      return {
        ...received,
        distanceM,
        locationLabel: formatDistanceFromHiker(received.alert, distanceM, units),
      };
    });
  }

  const entries = areas.flatMap((area) => listDistinctEntries(listEntries(area)));
  return sortEntries(uniqBy(entries, ({ alert }) => alert.id));
}

export function listTrailEntries(
  snapshot: AlertSnapshot | undefined,
  subject: 'trail' | 'route',
  units: UnitSystem,
  nowMs: number,
): AlertEntry[] {
  const entries = listActiveAlerts(snapshot, nowMs).map((received) => {
    const distanceM = received.alert.trailDistanceM ?? 0;
    const locationLabel =
      distanceM === 0
        ? `On this ${subject}`
        : `${formatProximity(distanceM, units)} from this ${subject}`;
    return { ...received, distanceM, locationLabel };
  });
  return listDistinctEntries(entries);
}

/** The equivalent of `GET /alerts/trails/:id` for any line, from the newest snapshot that covers it. */
export function deriveTrailSnapshot(
  snapshots: (AlertSnapshot & { bbox: Bbox })[],
  positions: Position[],
): AlertSnapshot | undefined {
  const samples = sampleEvenly(
    subdivideLine(positions, TRAIL_SAMPLE_SPACING_M),
    MAX_TRAIL_SAMPLE_COUNT,
  );
  const points = [...samples, ...positions.slice(-1)].map(toLatLon);
  const snapshot = maxBy(
    snapshots.filter(({ bbox }) => points.every((point) => isInBbox(point, bbox))),
    ({ serverTime }) => Date.parse(serverTime),
  );
  if (!snapshot) return undefined;
  const alerts = snapshot.alerts
    .map((alert) => ({
      ...alert,
      trailDistanceM: Math.min(...points.map((point) => getAreaDistanceM(point, alert.area))),
    }))
    .filter(({ fire, trailDistanceM }) => trailDistanceM <= (fire ? FIRE_TRAIL_MARGIN_M : 0));
  return { ...snapshot, alerts };
}
