import TinyQueue from 'tinyqueue';

import { createStep, type GraphEdge, type GraphNode, type Step, type Walk } from './graph';

interface Visit {
  node: GraphNode;
  cost: number;
  /** The last step of the cheapest walk to `node`. Null at an origin. */
  step: Step | null;
}

interface SearchOptions {
  maxCost?: number;
  getOriginCost?: (origin: GraphNode) => number;
}

/** The reachable nodes, in order of ascending cost. */
export type ShortestPathTree = Map<GraphNode, Visit>;

/**
 * Dijkstra's algorithm from several origins at once. An edge that costs Infinity is closed.
 * Path-finding libraries return one path between two nodes, and the import needs whole trees.
 */
export function buildShortestPathTree(
  origins: Iterable<GraphNode>,
  getCost: (edge: GraphEdge) => number,
  { maxCost = Number.MAX_VALUE, getOriginCost = () => 0 }: SearchOptions = {},
): ShortestPathTree {
  const tree: ShortestPathTree = new Map();
  const queue = new TinyQueue<Visit>(
    [...origins].map((node) => ({ node, cost: getOriginCost(node), step: null })),
    (first, second) => first.cost - second.cost,
  );
  for (let visit = queue.pop(); visit; visit = queue.pop()) {
    if (tree.has(visit.node)) continue;
    tree.set(visit.node, visit);
    for (const edge of visit.node.edges) {
      const step = createStep(edge, visit.node);
      const cost = visit.cost + getCost(edge);
      if (cost <= maxCost && !tree.has(step.to)) queue.push({ node: step.to, cost, step });
    }
  }
  return tree;
}

/** The walk from the nearest origin to `node`. Empty if `node` is an origin or is not in `tree`. */
export function traceWalk(tree: ShortestPathTree, node: GraphNode): Walk {
  const walk: Walk = [];
  for (let step = tree.get(node)?.step; step; step = tree.get(step.from)?.step) walk.push(step);
  return walk.reverse();
}

/** A cost function for walks on `edges` only. */
export function restrictToEdges(edges: Set<GraphEdge>): (edge: GraphEdge) => number {
  return (edge) => (edges.has(edge) ? edge.lengthM : Infinity);
}

/** The length of `edge`, or Infinity for a scramble, which no hike may include. */
export function getWalkingCostM({ lengthM, line }: GraphEdge): number {
  return line.kind === 'scramble' ? Infinity : lengthM;
}

/** A cost function for walks that use neither `edges` nor a scramble. */
export function avoidEdges(edges: Set<GraphEdge>): (edge: GraphEdge) => number {
  return (edge) => (edges.has(edge) ? Infinity : getWalkingCostM(edge));
}

/** The nodes within `maxDistanceM` on foot without `avoidedEdges`, and whether a path goes on. */
export function exploreFrom(
  origin: GraphNode,
  avoidedEdges: Set<GraphEdge>,
  maxDistanceM: number,
): { tree: ShortestPathTree; leadsFarther: boolean } {
  const getCost = avoidEdges(avoidedEdges);
  const tree = buildShortestPathTree([origin], getCost, { maxCost: maxDistanceM });
  const leadsFarther = [...tree.keys()].some((node) =>
    node.edges.some(
      (edge) => Number.isFinite(getCost(edge)) && !tree.has(createStep(edge, node).to),
    ),
  );
  return { tree, leadsFarther };
}
