import { maxBy } from 'es-toolkit';

import {
  createStep,
  getEdgeNodes,
  getWalkEdges,
  getWalkLengthM,
  type GraphEdge,
  type GraphNode,
  reverseWalk,
  sumEdgeLengthsM,
  type Walk,
} from '../network/graph';
import {
  buildShortestPathTree,
  restrictToEdges,
  type ShortestPathTree,
  traceWalk,
} from '../network/shortestPaths';

/** A circuit must cover this much more ground than the longest path, or it is a mere bypass. */
const MIN_CIRCUIT_TO_PATH_RATIO = 1.2;

/**
 * Picks the one line that stands for the connected `edges`: their longest circuit, with or
 * without a stem, or else the path between their two farthest nodes.
 */
export function findMainWalk(edges: Set<GraphEdge>): Walk {
  const buildTree = (root: GraphNode): ShortestPathTree =>
    buildShortestPathTree([root], restrictToEdges(edges));
  const endNode = getLastNode(buildTree(getLastNode(getEdgeNodes(edges))).keys());
  const treeFromEnd = buildTree(endNode);
  const treeFromStart = buildTree(getLastNode(treeFromEnd.keys()));

  const path = traceWalk(treeFromStart, endNode);
  const circuits = [treeFromStart, treeFromEnd].flatMap((tree) => listCircuits(edges, tree));
  const circuit = maxBy(circuits, getCoveredLengthM) ?? [];
  const isCircuit = getCoveredLengthM(circuit) >= MIN_CIRCUIT_TO_PATH_RATIO * getWalkLengthM(path);
  return alignWithSource(isCircuit ? circuit : path);
}

function getLastNode(nodes: Iterable<GraphNode>): GraphNode {
  const node = [...nodes].at(-1);
  if (!node) throw new RangeError('nodes must not be empty');
  return node;
}

/** Each edge outside the tree closes one circuit through the tree's root. */
function listCircuits(edges: Set<GraphEdge>, tree: ShortestPathTree): Walk[] {
  const treeEdges = new Set([...tree.values()].map(({ step }) => step?.edge));
  return [...edges]
    .filter((edge) => !treeEdges.has(edge))
    .map((edge) => [
      ...traceWalk(tree, edge.startNode),
      createStep(edge, edge.startNode),
      ...reverseWalk(traceWalk(tree, edge.endNode)),
    ]);
}

function getCoveredLengthM(walk: Walk): number {
  return sumEdgeLengthsM(getWalkEdges(walk));
}

/** Agencies draw a trail from its first milepost, which is the best guess at its start. */
function alignWithSource(walk: Walk): Walk {
  const forwardSteps = walk.filter(({ edge, from }) => edge.startNode === from);
  return getWalkLengthM(forwardSteps) >= getWalkLengthM(walk) / 2 ? walk : reverseWalk(walk);
}
