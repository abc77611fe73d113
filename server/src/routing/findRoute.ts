import {
  MAX_ROUTE_LENGTH_M,
  type RouteProblem,
  type RouteRequest,
} from '@lodgepole/core/api/routing';
import { getDistanceM } from '@lodgepole/core/geo/distance';
import { compact, sumBy } from 'es-toolkit';

import type { Catalog } from '../catalog/catalog';
import { findLeg, type Leg } from './findLeg';
import type { RoutingContext, Snap } from './queries';
import { createRouteError } from './routeError';
import { snapStops } from './snapStops';
import { sumLengthsM } from './step';
import { joinPositions, type TracedStep, traceLegs } from './traceLegs';

/** A shorter line may not have two distinct positions. */
const MIN_ROUTE_LENGTH_M = 1;

export interface FoundRoute {
  snaps: Snap[];
  stepsByLeg: TracedStep[][];
  detourM: number;
}

/** The legs that have a path, and a problem for each of the others between two snapped stops. */
function findLegs(
  catalog: Catalog,
  request: RouteRequest,
  snaps: (Snap | null)[],
): { legs: Leg[]; problems: RouteProblem[] } {
  const legs: Leg[] = [];
  const problems: RouteProblem[] = [];
  let lengthM = 0;
  for (const [legIndex, stop] of request.stops.entries()) {
    const nextStop = request.stops[legIndex + 1];
    if (nextStop && getDistanceM(stop, nextStop) > MAX_ROUTE_LENGTH_M) {
      problems.push({ kind: 'leg_too_long', legIndex });
      continue;
    }
    const [from, to] = snaps.slice(legIndex);
    if (!from || !to) continue;
    const leg = findLeg(catalog, from, to, request);
    if (!leg) {
      problems.push({ kind: 'leg_disconnected', legIndex });
      continue;
    }
    lengthM += sumLengthsM(leg.steps);
    if (lengthM > MAX_ROUTE_LENGTH_M) {
      problems.push({ kind: 'route_too_long' });
      break;
    }
    legs.push(leg);
  }
  const hasAllLegs = legs.length === snaps.length - 1;
  if (hasAllLegs && lengthM < MIN_ROUTE_LENGTH_M) problems.push({ kind: 'route_empty' });
  return { legs, problems };
}

/** Joins the stops along trails. Throws `unprocessable`, with every problem, if it cannot. */
export async function findRoute(
  context: RoutingContext,
  request: RouteRequest,
): Promise<FoundRoute> {
  const snaps = await snapStops(context, request.stops);
  const { legs, problems } = findLegs(context.catalog, request, snaps);
  for (const [stopIndex, snap] of snaps.entries()) {
    if (!snap) problems.push({ kind: 'stop_off_trail', stopIndex });
  }
  const stepsByLeg = await traceLegs(context, legs);
  if (problems.length > 0) {
    const stops = request.stops
      .map((stop, stopIndex) => snaps[stopIndex] ?? stop)
      .map(({ lat, lon }) => ({ lat, lon }));
    throw createRouteError({ problems, stops, segments: stepsByLeg.map(joinPositions) });
  }
  return { snaps: compact(snaps), stepsByLeg, detourM: sumBy(legs, (leg) => leg.detourM) };
}
