import { getDistanceM } from '@lodgepole/core/geo/distance';
import TinyQueue from 'tinyqueue';

import type { Snap } from './queries';
import { createStep, EDGE_START, getEdgeEnd, reverseStep, type Step } from './step';
import {
  type Arc,
  getNodeIndex,
  getNodePosition,
  listOutgoingArcs,
  type TrailGraph,
} from './trailGraph';

/** The destination lies along an edge, so the graph has no node for it. */
const DESTINATION_INDEX = -1;

/** Must be at least `step.lengthM`, or the straight-line heuristic would overestimate. */
export type CostFunction = (step: Step) => number;

/** The last arc of a path from the origin. */
interface Visit extends Arc {
  previous: Visit | null;
  cost: number;
  /** `cost` plus the straight-line distance to the destination. */
  estimatedTotalCost: number;
}

/** From a snap to both ends of its edge. */
function listSnapArcs(graph: TrailGraph, snap: Snap): Arc[] {
  return [
    { nodeIndex: getNodeIndex(graph, snap.startNodeId), step: createStep(snap, snap, EDGE_START) },
    {
      nodeIndex: getNodeIndex(graph, snap.endNodeId),
      step: createStep(snap, snap, getEdgeEnd(snap)),
    },
  ];
}

function listSteps(lastVisit: Visit): Step[] {
  const steps: Step[] = [];
  for (let visit: Visit | null = lastVisit; visit; visit = visit.previous) steps.push(visit.step);
  return steps.reverse();
}

/**
 * The cheapest path by A*, or null if `graph` has none. Path-finding libraries need a graph of
 * objects, which takes ten times as long to build as to search.
 */
export function searchPath(
  graph: TrailGraph,
  from: Snap,
  to: Snap,
  getCost: CostFunction,
): Step[] | null {
  const minCostsByNodeIndex = new Map<number, number>();
  const queue = new TinyQueue<Visit>(
    [],
    (first, second) => first.estimatedTotalCost - second.estimatedTotalCost,
  );

  function relaxArc(previous: Visit | null, { nodeIndex, step }: Arc): void {
    const cost = (previous?.cost ?? 0) + getCost(step);
    if (cost >= (minCostsByNodeIndex.get(nodeIndex) ?? Infinity)) return;
    minCostsByNodeIndex.set(nodeIndex, cost);
    const position = nodeIndex === DESTINATION_INDEX ? to : getNodePosition(graph, nodeIndex);
    const estimatedTotalCost = cost + getDistanceM(position, to);
    queue.push({ nodeIndex, step, previous, cost, estimatedTotalCost });
  }

  if (from.edgeId === to.edgeId) {
    relaxArc(null, { nodeIndex: DESTINATION_INDEX, step: createStep(from, from, to) });
  }
  for (const arc of listSnapArcs(graph, from)) relaxArc(null, arc);

  const destinationArcs = listSnapArcs(graph, to);
  for (let visit = queue.pop(); visit; visit = queue.pop()) {
    if (visit.nodeIndex === DESTINATION_INDEX) return listSteps(visit);
    const isSuperseded = visit.cost !== minCostsByNodeIndex.get(visit.nodeIndex);
    if (isSuperseded) continue;
    for (const arc of listOutgoingArcs(graph, visit.nodeIndex)) relaxArc(visit, arc);
    for (const { nodeIndex, step } of destinationArcs) {
      if (nodeIndex !== visit.nodeIndex) continue;
      relaxArc(visit, { nodeIndex: DESTINATION_INDEX, step: reverseStep(step) });
    }
  }
  return null;
}
