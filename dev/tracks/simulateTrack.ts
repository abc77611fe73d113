import { type LatLon, toLatLon, toPosition } from '@lodgepole/core/geo/coordinates';
import { METERS_PER_DEGREE, toRadians } from '@lodgepole/core/geo/distance';
import { getPositionAlong, measureLine } from '@lodgepole/core/geo/measuredLine';
import type { TrackPoint } from '@lodgepole/core/track/fix';
import { MS_PER_SECOND } from '@lodgepole/core/units/time';
import { range } from 'es-toolkit';

const ORIGIN: LatLon = { lat: 38.92, lon: -120.07 };
const ORIGIN_ALTITUDE_M = 2000;
const START_TIME_MS = Date.parse('2027-07-17T16:00:00Z');

/** A straight stretch at constant speed. With no offsets, it is a rest. */
export interface Leg {
  durationS: number;
  eastM?: number;
  northM?: number;
  riseM?: number;
}

export function offsetCoordinate(
  eastM: number,
  northM: number,
  { lat, lon }: LatLon = ORIGIN,
): LatLon {
  return {
    lat: lat + northM / METERS_PER_DEGREE,
    lon: lon + eastM / (METERS_PER_DEGREE * Math.cos(toRadians(lat))),
  };
}

function buildStartPoint(timeMs: number): TrackPoint {
  return {
    ...ORIGIN,
    timeMs,
    altM: ORIGIN_ALTITUDE_M,
    terrainAltM: null,
    accuracyM: 5,
    intervalIndex: 0,
  };
}

/** One exact point per second, from the origin at `startMs` to the end of the last leg. */
export function simulateLegs(legs: Leg[], startMs = START_TIME_MS): TrackPoint[] {
  let point = buildStartPoint(startMs);
  const points = [point];
  for (const { durationS, eastM = 0, northM = 0, riseM = 0 } of legs) {
    for (let second = 0; second < durationS; second++) {
      point = {
        ...point,
        ...offsetCoordinate(eastM / durationS, northM / durationS, point),
        timeMs: point.timeMs + MS_PER_SECOND,
        altM: (point.altM ?? 0) + riseM / durationS,
      };
      points.push(point);
    }
  }
  return points;
}

/** One exact point per second along `coordinates`, with no altitude. */
export function simulateWalk(coordinates: LatLon[], speedMps: number): TrackPoint[] {
  const line = measureLine(coordinates.map(toPosition));
  return range(Math.ceil(line.lengthM / speedMps) + 1).map((second) => ({
    ...buildStartPoint(START_TIME_MS + second * MS_PER_SECOND),
    ...toLatLon(getPositionAlong(line, second * speedMps)),
    altM: null,
  }));
}
