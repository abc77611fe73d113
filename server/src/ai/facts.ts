import { FEED_DESCRIPTIONS } from '@lodgepole/core/alerts/feeds';
import type { LandPointResponse } from '@lodgepole/core/api/land';
import type { Place } from '@lodgepole/core/api/search';
import type { TrailSummary } from '@lodgepole/core/api/trails';
import { getBearingDeg, getCompassDirection } from '@lodgepole/core/geo/bearing';
import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { listGuidance } from '@lodgepole/core/land/guidance';
import {
  describeAccess,
  getManagerName,
  getOwnershipTitle,
  WORDING_BY_STATUS,
} from '@lodgepole/core/land/wording';
import { PLACE_KIND_LABELS } from '@lodgepole/core/places/placeKinds';
import { getTypicalDurationS } from '@lodgepole/core/trails/typicalDuration';
import {
  formatDistance,
  formatElevation,
  formatProximity,
  type UnitSystem,
} from '@lodgepole/core/units/length';
import { formatDuration } from '@lodgepole/core/units/time';
import { pick, round } from 'es-toolkit';

import type { AlertList } from '../alerts/queries';
import type {
  AlertFacts,
  LandFacts,
  NearbyPlaceFacts,
  PlaceFacts,
  TrailFacts,
} from './model/modelTask';
import type { NearbyPlace } from './queries';

export function roundLatLon({ lat, lon }: LatLon, digitCount: number): LatLon {
  return { lat: round(lat, digitCount), lon: round(lon, digitCount) };
}

export function formatOptionalElevation(
  elevationM: number | null | undefined,
  units: UnitSystem,
): string | null {
  return typeof elevationM === 'number' ? formatElevation(elevationM, units) : null;
}

export function toTrailFacts(trail: TrailSummary, units: UnitSystem): TrailFacts {
  return {
    ...pick(trail, ['id', 'name', 'areaName', 'state', 'difficulty', 'routeType']),
    length: formatDistance(trail.lengthM, units),
    gain: formatOptionalElevation(trail.gainM, units),
    // Without the gain, the duration is a lower bound that would read as an estimate.
    typicalDuration: trail.gainM === null ? null : formatDuration(getTypicalDurationS(trail)),
  };
}

export function toPlaceFacts({ name, kind, elevationM }: Place, units: UnitSystem): PlaceFacts {
  const elevation = formatOptionalElevation(elevationM, units);
  return { name, kind: PLACE_KIND_LABELS[kind].toLowerCase(), elevation };
}

export function toNearbyPlaceFacts(
  place: NearbyPlace,
  origin: LatLon,
  units: UnitSystem,
): NearbyPlaceFacts {
  return {
    ...toPlaceFacts(place, units),
    straightLineDistance: formatProximity(place.distanceM, units),
    direction: getCompassDirection(getBearingDeg(origin, place)),
  };
}

export function toLandFacts(
  land: Pick<LandPointResponse, 'status' | 'parcel' | 'designations'>,
): LandFacts | null {
  const { status, parcel, designations } = land;
  if (status === 'no_data') return null;
  const { headline, detail } = parcel ? describeAccess(parcel) : WORDING_BY_STATUS.no_record;
  return {
    unitName: parcel?.name ?? null,
    title: getOwnershipTitle(land, designations),
    manager: parcel && getManagerName(parcel),
    access: `${headline}. ${detail}`,
    wildernessName: designations.find(({ kind }) => kind === 'wilderness')?.name ?? null,
    guidance: parcel ? listGuidance(parcel, designations) : [],
  };
}

export function toAlertFacts({ alerts, feeds, serverTime }: AlertList): AlertFacts {
  const staleFeeds = feeds.filter(
    ({ id, succeededAt }) =>
      succeededAt === null ||
      Date.parse(serverTime) - Date.parse(succeededAt) > FEED_DESCRIPTIONS[id].maxAgeMs,
  );
  return {
    active: alerts.map((alert) =>
      pick(alert, ['headline', 'severity', 'guidance', 'startsAt', 'expires']),
    ),
    uncheckedSubjects: staleFeeds.map(({ id }) => FEED_DESCRIPTIONS[id].subject),
  };
}
