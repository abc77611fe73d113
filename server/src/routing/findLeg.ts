import { MAX_ROUTE_LENGTH_M } from '@lodgepole/core/api/routing';

import type { Catalog } from '../catalog/catalog';
import { readTrailGraph } from './graphStore';
import type { Snap } from './queries';
import { type CostFunction, searchPath } from './searchPath';
import { type Step, sumLengthsM } from './step';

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

/** Returns null if no path joins the two snaps. */
export function findLeg(
  catalog: Catalog,
  from: Snap,
  to: Snap,
  { avoidPrivateLand }: { avoidPrivateLand: boolean },
): Leg | null {
  if (from.componentId !== to.componentId) return null;
  const graph = readTrailGraph(catalog, from.componentId);
  const shortestSteps = searchPath(graph, from, to, getLengthCost);
  if (!shortestSteps) return null;
  const shortestLeg = { steps: shortestSteps, detourM: 0 };
  const needsDetour = avoidPrivateLand && shortestSteps.some((step) => step.prohibitedM > 0);
  if (!needsDetour) return shortestLeg;

  const steps = searchPath(graph, from, to, getAvoidanceCost);
  if (!steps || sumLengthsM(steps) > MAX_ROUTE_LENGTH_M) return shortestLeg;
  return { steps, detourM: sumLengthsM(steps) - sumLengthsM(shortestSteps) };
}
