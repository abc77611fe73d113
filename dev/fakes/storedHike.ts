import type { ProfilePoint } from '@lodgepole/core/api/trails';
import { type Position, toLatLon } from '@lodgepole/core/geo/coordinates';
import { getPositionAlong, type MeasuredLine, measureLine } from '@lodgepole/core/geo/measuredLine';
import { buildTrack } from '@lodgepole/core/track/buildTrack';
import type { TrackPoint } from '@lodgepole/core/track/fix';
import { buildOutline } from '@lodgepole/core/track/outline';
import { MS_PER_SECOND } from '@lodgepole/core/units/time';
import type { Hike } from '@lodgepole/mobile/lib/hikes/hike';
import type { SqlValue } from '@lodgepole/mobile/lib/platform/database';
import { range } from 'es-toolkit';

const FIX_SPACING_M = 5;
const FIX_INTERVAL_S = 5;
const STEPS_PER_METER = 1.4;

interface WalkedPath {
  positions: Position[];
  elevationProfile: ProfilePoint[];
}

/** 1 km north, with a 100 m climb. */
const DEFAULT_PATH: WalkedPath = {
  positions: [
    [-114.74, 44.72],
    [-114.74, 44.729],
  ],
  elevationProfile: [
    { distanceM: 0, elevationM: 2000 },
    { distanceM: 1000, elevationM: 2100 },
  ],
};

export interface StoredHike {
  hike: Hike;
  points: TrackPoint[];
}

/** The profile as a line of `[distanceM, elevationM]` positions. */
function toProfileLine(profile: ProfilePoint[]): MeasuredLine {
  const positions = profile.map(({ distanceM, elevationM }): Position => [distanceM, elevationM]);
  const distancesM = profile.map(({ distanceM }) => distanceM);
  return { positions, distancesM, lengthM: distancesM.at(-1) ?? 0 };
}

/** A hike as the recorder would have left it after a walk along `path`. */
export function buildStoredHike(overrides: Partial<Hike> = {}, path = DEFAULT_PATH): StoredHike {
  const { startedAtMs = Date.parse('2027-07-10T15:00:00Z') } = overrides;
  const line = measureLine(path.positions);
  const profileLine = toProfileLine(path.elevationProfile);
  const points = range(Math.ceil(line.lengthM / FIX_SPACING_M)).map((index) => ({
    ...toLatLon(getPositionAlong(line, index * FIX_SPACING_M)),
    timeMs: startedAtMs + index * FIX_INTERVAL_S * MS_PER_SECOND,
    altM: getPositionAlong(profileLine, index * FIX_SPACING_M)[1],
    terrainAltM: null,
    accuracyM: 5,
    intervalIndex: 0,
  }));
  const { segments, distanceM, gainM, lossM } = buildTrack(points);
  const durationS = points.length * FIX_INTERVAL_S;
  const hike: Hike = {
    id: crypto.randomUUID(),
    name: 'Morning hike',
    state: 'saved',
    startedAtMs,
    endedAtMs: startedAtMs + durationS * MS_PER_SECOND,
    distanceM,
    gainM,
    lossM,
    durationS,
    steps: Math.round(distanceM * STEPS_PER_METER),
    areStepsEstimated: false,
    trailId: null,
    healthSynced: false,
    recap: null,
    outline: buildOutline(segments),
    ...overrides,
  };
  return { hike, points };
}

/** Plain data, so that a browser test can run the statements inside the page. */
export function buildInsertStatements({ hike, points }: StoredHike): [string, SqlValue[]][] {
  return [
    [
      `INSERT INTO hikes (id, name, state, started_at_ms, ended_at_ms, distance_m, gain_m, loss_m,
         duration_s, steps, are_steps_estimated, trail_id, health_synced, recap, outline)
       SELECT value ->> 'id', value ->> 'name', value ->> 'state', value ->> 'startedAtMs',
         value ->> 'endedAtMs', value ->> 'distanceM', value ->> 'gainM', value ->> 'lossM',
         value ->> 'durationS', value ->> 'steps', value ->> 'areStepsEstimated',
         value ->> 'trailId', value ->> 'healthSynced', value ->> 'recap', value ->> 'outline'
       FROM json_each(?)`,
      [JSON.stringify([hike])],
    ],
    [
      `INSERT INTO track_points (hike_id, time_ms, lat, lon, alt_m, accuracy_m, interval_index)
       SELECT ?, value ->> 'timeMs', value ->> 'lat', value ->> 'lon', value ->> 'altM',
         value ->> 'accuracyM', value ->> 'intervalIndex'
       FROM json_each(?)`,
      [hike.id, JSON.stringify(points)],
    ],
  ];
}
