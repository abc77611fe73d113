import { MAX_ROUTE_LENGTH_M } from '@lodgepole/core/api/routing';
import { sumBy } from 'es-toolkit';

import type { RoutingContext, Snap } from './queries';
import { listSearchAreas } from './searchAreas';
import { type CostFunction, searchPath } from './searchPath';
import { type Step, sumLengthsM } from './step';
import { loadSubgraph } from './subgraph';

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
  let steps: Step[] | null = null;
  for (const area of listSearchAreas(from, to)) {
    steps = searchPath(await loadSubgraph(context, area), from, to, getCost);
    // Any path that leaves the area costs more than maxLengthM, so this one is the optimum.
    if (steps && sumBy(steps, getCost) <= area.maxLengthM) break;
  }
  return steps;
}

/** Returns null if no path is found. A leg over `MAX_ROUTE_LENGTH_M` may not be the shortest. */
export async function findLeg(
  context: RoutingContext,
  from: Snap,
  to: Snap,
  { avoidPrivateLand }: { avoidPrivateLand: boolean },
): Promise<Leg | null> {
  if (from.componentId !== to.componentId) return null;
  const shortestSteps = await findCheapestPath(context, from, to, getLengthCost);
  if (!shortestSteps) return null;
  const shortestLeg = { steps: shortestSteps, detourM: 0 };
  const needsDetour = avoidPrivateLand && shortestSteps.some((step) => step.prohibitedM > 0);
  if (!needsDetour) return shortestLeg;

  const steps = await findCheapestPath(context, from, to, getAvoidanceCost);
  if (!steps || sumLengthsM(steps) > MAX_ROUTE_LENGTH_M) return shortestLeg;
  return { steps, detourM: sumLengthsM(steps) - sumLengthsM(shortestSteps) };
}
