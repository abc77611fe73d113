import { clamp, groupBy, maxBy, minBy, sortBy, sumBy } from 'es-toolkit';

import {
  getEdgeNodes,
  getWalkEdges,
  getWalkEnds,
  getWalkLengthM,
  type GraphEdge,
  type GraphNode,
  listComponents,
  sumEdgeLengthsM,
  type Walk,
} from '../network/graph';
import type { NetworkLine } from '../network/networkLine';
import {
  avoidEdges,
  buildShortestPathTree,
  getWalkingCostM,
  traceWalk,
} from '../network/shortestPaths';
import type { NamedEdges } from './edgeNames';
import { findMainWalk } from './mainWalk';

/** Anything shorter is a fragment or a link between two paths. */
const MIN_TRAIL_LENGTH_M = 100;

/** A piece joins the next one over other paths for up to its own length, within these limits. */
const MIN_LINK_LIMIT_M = 200;
const MAX_LINK_LIMIT_M = 3000;

/** The way back to the start of a loop may retrace up to a third of it. */
const RETRACED_LENGTH_WEIGHT = 3;

export interface NamedTrail {
  name: string;
  trailNumber: string | null;
  /** The best rank among the sources that use the name. */
  sourceRank: number;
  /** Every edge that bears the name, side branches included. */
  edges: GraphEdge[];
  walk: Walk;
}

interface NameSource {
  line: NetworkLine;
  edge: GraphEdge;
}

/** Makes one trail of each connected group of edges that bear one name. */
export function buildNamedTrails(namedEdges: NamedEdges): NamedTrail[] {
  return linkPieces(listComponents(namedEdges.keys())).flatMap((edges) => {
    const walk = findMainWalk(edges);
    const sources = [...edges].flatMap((edge) => {
      const line = namedEdges.get(edge);
      return line ? [{ line, edge }] : [];
    });
    const sourceRank = minBy(sources, ({ line }) => line.sourceRank)?.line.sourceRank ?? 0;
    const bestSources = sources.filter(({ line }) => line.sourceRank === sourceRank);
    const name = findPrevailingValue(bestSources, 'name');
    if (name === null || getWalkLengthM(walk) < MIN_TRAIL_LENGTH_M) return [];
    return {
      name,
      trailNumber: findPrevailingValue(sources, 'trailNumber'),
      sourceRank,
      edges: sources.map(({ edge }) => edge),
      walk: /\bLoop( Trail)?$/.test(name) ? closeLoop(walk) : walk,
    };
  });
}

/** The non-null value of `field` that covers the greatest length. */
function findPrevailingValue(sources: NameSource[], field: 'name' | 'trailNumber'): string | null {
  const sourcesWithValue = sources.filter(({ line }) => line[field] !== null);
  const groups = Object.values(groupBy(sourcesWithValue, ({ line }) => `${line[field]}`));
  const longestGroup = maxBy(groups, (group) => sumBy(group, ({ edge }) => edge.lengthM));
  return longestGroup?.[0]?.line[field] ?? null;
}

/** Where two trails share a stretch, a source names only one. This restores the other's. */
function linkPieces(pieces: Set<GraphEdge>[]): Set<GraphEdge>[] {
  if (pieces.length === 1) return pieces;
  const pieceByNode = new Map<GraphNode, Set<GraphEdge>>();
  for (const piece of pieces) getEdgeNodes(piece).forEach((node) => pieceByNode.set(node, piece));

  // Shortest first. A piece that has grown is added again, because it now reaches farther.
  const pendingPieces = new Set(sortBy(pieces, [sumEdgeLengthsM]));
  for (const piece of pendingPieces) {
    pendingPieces.delete(piece);
    const nodes = [...getEdgeNodes(piece)].filter((node) => pieceByNode.get(node) === piece);
    const limitM = clamp(sumEdgeLengthsM(piece), MIN_LINK_LIMIT_M, MAX_LINK_LIMIT_M);
    const tree = buildShortestPathTree(nodes, avoidEdges(piece), { maxCost: limitM });
    const targetNode = [...tree.keys()].find((node) => (pieceByNode.get(node) ?? piece) !== piece);
    const targetPiece = targetNode && pieceByNode.get(targetNode);
    if (!targetPiece) continue;

    for (const edge of [...piece, ...getWalkEdges(traceWalk(tree, targetNode))]) {
      targetPiece.add(edge);
    }
    for (const node of nodes) pieceByNode.set(node, targetPiece);
    pendingPieces.add(targetPiece);
  }
  return [...new Set(pieceByNode.values())];
}

/** A trail that is called a loop often relies on a shorter stretch of another to close. */
function closeLoop(walk: Walk): Walk {
  const [startNode, endNode] = getWalkEnds(walk);
  const ownEdges = getWalkEdges(walk);
  const getCost = (edge: GraphEdge): number =>
    getWalkingCostM(edge) * (ownEdges.has(edge) ? RETRACED_LENGTH_WEIGHT : 1);
  const tree = buildShortestPathTree([endNode], getCost, { maxCost: getWalkLengthM(walk) });
  return [...walk, ...traceWalk(tree, startNode)];
}
