import type { RouteType } from '../api/trails';
import type { Course } from '../following/course';
import { toLatLon } from '../geo/coordinates';
import { getDistanceM } from '../geo/distance';
import { getPositionAlong, type MeasuredLine, measureLine } from '../geo/measuredLine';
import type { PlannedRoute } from './plannedRoute';

/** Two positions this close are the same place, such as two corners of a parking lot. */
const MAX_SEPARATION_M = 100;

/** Fractions of the length at which the way out is compared with the way back. */
const RETRACE_FRACTIONS = [0.1, 0.2, 0.3, 0.4];

function isRetracedAt(line: MeasuredLine, fraction: number): boolean {
  const outbound = getPositionAlong(line, fraction * line.lengthM);
  const inbound = getPositionAlong(line, (1 - fraction) * line.lengthM);
  return getDistanceM(toLatLon(outbound), toLatLon(inbound)) <= MAX_SEPARATION_M;
}

function getRouteType(line: MeasuredLine): RouteType {
  if (!isRetracedAt(line, 0)) return 'point_to_point';
  return RETRACE_FRACTIONS.every((fraction) => isRetracedAt(line, fraction))
    ? 'out_and_back'
    : 'loop';
}

export function buildRouteCourse({ name, geometry, elevationProfile }: PlannedRoute): Course {
  const positions = geometry.coordinates;
  const routeType = getRouteType(measureLine(positions));
  return { name, trailId: null, positions, elevationProfile, routeType };
}
