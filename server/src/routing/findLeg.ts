import { MAX_ROUTE_LENGTH_M } from '@lodgepole/core/api/routing';
import { getDistanceM } from '@lodgepole/core/geo/distance';
import { sumBy } from 'es-toolkit';

import type { RoutingContext, Snap } from './queries';
import { type CostFunction, searchPath } from './searchPath';
import { type Step, sumLengthsM } from './step';
import { loadSubgraph } from './subgraph';

/** Tried in order. The first holds the legs of any day hike. */
const LENGTH_BOUNDS_M = [50_000, MAX_ROUTE_LENGTH_M];

/** Finite, so that a leg with no way around takes the shortest crossing. */
const PROHIBITED_COST_FACTOR = 1000;

export interface Leg {
  steps: Step[];
  /** The length beyond that of the shortest path. */
  detourM: number;
}

const getLengthCost: CostFunction = (step) => step.lengthM;
const getAvoidanceCost: CostFunction = (step) =>
  step.lengthM + PROHIBITED_COST_FACTOR * step.prohibitedM;

async function findCheapestPath(
  context: RoutingContext,
  from: Snap,
  to: Snap,
  getCost: CostFunction,
): Promise<Step[] | null> {
  const boundsM = LENGTH_BOUNDS_M.filter((boundM) => boundM >= getDistanceM(from, to));
  let bestSteps: Step[] | null = null;
  for (const boundM of boundsM) {
    const steps = searchPath(await loadSubgraph(context, from, to, boundM), from, to, getCost);
    if (!steps || sumLengthsM(steps) > MAX_ROUTE_LENGTH_M) continue;
    bestSteps = steps;
    // Any path that leaves the subgraph costs more than boundM, so this one is the optimum.
    if (sumBy(steps, getCost) <= boundM) break;
  }
  return bestSteps;
}

/** `from` and `to` must be in one component. Returns null beyond `MAX_ROUTE_LENGTH_M`. */
export async function findLeg(
  context: RoutingContext,
  from: Snap,
  to: Snap,
  { avoidPrivateLand }: { avoidPrivateLand: boolean },
): Promise<Leg | null> {
  const shortestSteps = await findCheapestPath(context, from, to, getLengthCost);
  if (!shortestSteps) return null;
  if (!avoidPrivateLand || shortestSteps.every((step) => step.prohibitedM === 0)) {
    return { steps: shortestSteps, detourM: 0 };
  }
  const steps = (await findCheapestPath(context, from, to, getAvoidanceCost)) ?? shortestSteps;
  return { steps, detourM: sumLengthsM(steps) - sumLengthsM(shortestSteps) };
}
