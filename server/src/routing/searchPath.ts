import { minBy } from 'es-toolkit';
import type { NodeId } from 'ngraph.graph';
import ngraphPath from 'ngraph.path';

import type { Snap } from './queries';
import { createStep, EDGE_START, getEdgeEnd, reverseStep, type Step } from './step';
import { type CartesianPoint, type Subgraph, toCartesianPoint } from './subgraph';

const ORIGIN_ID = 'origin';
const DESTINATION_ID = 'destination';

/** Must be at least `step.lengthM`, or the straight-line heuristic would overestimate. */
export type CostFunction = (step: Step) => number;

/** Never exceeds the distance along the surface. */
function getChordLengthM(from: CartesianPoint, to: CartesianPoint): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2 + (to.z - from.z) ** 2);
}

function addSnapNode(graph: Subgraph, nodeId: NodeId, snap: Snap): void {
  graph.addNode(nodeId, toCartesianPoint(snap));
  graph.addLink(nodeId, snap.startNodeId, createStep(snap, snap, EDGE_START));
  graph.addLink(nodeId, snap.endNodeId, createStep(snap, snap, getEdgeEnd(snap)));
}

/** Several edges can join the same two nodes. */
function listStepsBetween(graph: Subgraph, fromId: NodeId, toId: NodeId): Step[] {
  return [...(graph.getLinks(fromId) ?? [])]
    .filter((link) => link.fromId === toId || link.toId === toId)
    .map((link) => (link.toId === toId ? link.data : reverseStep(link.data)));
}

/**
 * The cheapest path by A*, or null if `graph` has none. The two snaps are nodes of the shared
 * graph only during this synchronous call, so no other request sees them.
 */
export function searchPath(
  graph: Subgraph,
  from: Snap,
  to: Snap,
  getCost: CostFunction,
): Step[] | null {
  try {
    addSnapNode(graph, ORIGIN_ID, from);
    addSnapNode(graph, DESTINATION_ID, to);
    if (from.edgeId === to.edgeId) {
      graph.addLink(ORIGIN_ID, DESTINATION_ID, createStep(from, from, to));
    }
    const finder = ngraphPath.aStar(graph, {
      distance: (_fromNode, _toNode, link) => getCost(link.data),
      heuristic: (node, goal) => getChordLengthM(node.data, goal.data),
    });
    const nodes = finder.find(ORIGIN_ID, DESTINATION_ID).toReversed();
    if (nodes.length === 0) return null;
    return nodes.flatMap((node, index) => {
      const nextNode = nodes[index + 1];
      if (!nextNode) return [];
      return minBy(listStepsBetween(graph, node.id, nextNode.id), getCost) ?? [];
    });
  } finally {
    graph.removeNode(ORIGIN_ID);
    graph.removeNode(DESTINATION_ID);
  }
}
