import { minBy } from 'es-toolkit';

import {
  getEdgeNodes,
  getWalkEdges,
  getWalkEnds,
  getWalkLengthM,
  type GraphEdge,
  type GraphNode,
  isClosedWalk,
  reverseWalk,
  type Walk,
} from '../network/graph';
import {
  buildShortestPathTree,
  getWalkingCostM,
  type ShortestPathTree,
  traceWalk,
} from '../network/shortestPaths';
import type { AccessKind } from '../sources/sourceLine';

/** With a longer approach, the trail is a part of a backpacking trip and not a hike. */
const MAX_APPROACH_LENGTH_M = 15_000;
/** A trail that leaves the road data may well start at a road of its own. */
const MAX_APPROACH_WITHOUT_ROAD_DATA_M = 300;

/** An approach that joins a trail past its end skips a part of it, up to half and up to this. */
const MAX_SKIPPED_LENGTH_M = 5000;
/** Meters of extra approach that are worth walking to skip one meter less. */
const SKIPPED_LENGTH_WEIGHT = 3;

/** Meters of extra approach that are worth walking to start at a mapped trailhead instead. */
const START_PENALTIES_M: Record<AccessKind, number> = {
  trailhead: 0,
  parking: 150,
  road: 300,
  service_road: 1500,
};
/** An unnamed path is often a steep shortcut that nobody maintains or signs. */
const UNNAMED_PATH_WEIGHT = 1.5;
/** An approach that bears the trail's name is the usual one, unless it is this much longer. */
const MAX_NAMESAKE_LENGTH_RATIO = 2;

/** A trail as it is walked from a road or a trailhead. */
export interface ApproachedWalk {
  /** Empty where the trail itself starts there. */
  approach: Walk;
  /** Starts where `approach` ends. */
  walk: Walk;
}

/** The cheapest walks on `edges` from any road or trailhead. */
export function buildApproachTree(edges: Set<GraphEdge>): ShortestPathTree {
  const accessNodes = [...getEdgeNodes(edges)].filter(({ access }) => access !== null);
  const getCost = (edge: GraphEdge): number =>
    edges.has(edge) ? getApproachCostM(edge) : Infinity;
  return buildShortestPathTree(accessNodes, getCost, { getOriginCost: getStartPenaltyM });
}

function getApproachCostM(edge: GraphEdge): number {
  const { kind, name, trailNumber } = edge.line;
  const isUnnamedPath = kind === 'path' && name === null && trailNumber === null;
  return getWalkingCostM(edge) * (isUnnamedPath ? UNNAMED_PATH_WEIGHT : 1);
}

function getStartPenaltyM({ access }: GraphNode): number {
  return access === null ? Infinity : START_PENALTIES_M[access];
}

/**
 * Returns null where no approach is known. `namesakeEdges` are those of adjoining trails whose name
 * includes this one's, as "Floating Island / Mount Tallac Trail" does "Mount Tallac Trail".
 */
export function findApproach(
  walk: Walk,
  approachTree: ShortestPathTree,
  namesakeEdges: Set<GraphEdge>,
): ApproachedWalk | null {
  const cheapest = findCheapestApproach(walk, approachTree);
  if (!cheapest) return null;
  const namesake = findCheapestApproach(walk, buildApproachTree(namesakeEdges));
  const maxLengthM = MAX_NAMESAKE_LENGTH_RATIO * getWalkLengthM(cheapest.approach);
  return namesake && getWalkLengthM(namesake.approach) < maxLengthM ? namesake : cheapest;
}

function findCheapestApproach(walk: Walk, approachTree: ShortestPathTree): ApproachedWalk | null {
  const lengthM = getWalkLengthM(walk);
  const getSkippedLengthM = (option: ApproachedWalk): number =>
    lengthM - getWalkLengthM(option.walk);
  const hasRoadData = walk.every(({ edge }) => edge.line.hasRoadData);
  const maxLengthM = hasRoadData ? MAX_APPROACH_LENGTH_M : MAX_APPROACH_WITHOUT_ROAD_DATA_M;

  const options = isClosedWalk(walk)
    ? listLoopEntries(walk, approachTree)
    : [walk, reverseWalk(walk)].flatMap((path) => findPathEntry(path, approachTree) ?? []);
  const validOptions = options.filter(
    (option) =>
      getWalkLengthM(option.approach) <= maxLengthM &&
      getSkippedLengthM(option) <= Math.min(lengthM / 2, MAX_SKIPPED_LENGTH_M),
  );
  const bestOption = minBy(validOptions, (option) => {
    const [entryNode] = getWalkEnds(option.walk);
    const approachCostM = approachTree.get(entryNode)?.cost ?? Infinity;
    return approachCostM + SKIPPED_LENGTH_WEIGHT * getSkippedLengthM(option);
  });
  return bestOption ?? null;
}

/** The approach toward the start of `path`, up to where it first meets `path`. */
function findPathEntry(path: Walk, approachTree: ShortestPathTree): ApproachedWalk | null {
  const [startNode] = getWalkEnds(path);
  if (!approachTree.has(startNode)) return null;
  const pathNodes = getEdgeNodes(getWalkEdges(path));
  const entryNode =
    traceWalk(approachTree, startNode).find(({ from }) => pathNodes.has(from))?.from ?? startNode;
  const entryIndex = path.findIndex(({ from }) => from === entryNode);
  if (entryIndex < 0) return null;
  return { approach: traceWalk(approachTree, entryNode), walk: path.slice(entryIndex) };
}

/** One option for each node where an approach arrives from outside `loop`. */
function listLoopEntries(loop: Walk, approachTree: ShortestPathTree): ApproachedWalk[] {
  const loopEdges = getWalkEdges(loop);
  return loop.flatMap(({ from }, index) => {
    const visit = approachTree.get(from);
    if (!visit || (visit.step && loopEdges.has(visit.step.edge))) return [];
    return {
      approach: traceWalk(approachTree, from),
      walk: [...loop.slice(index), ...loop.slice(0, index)],
    };
  });
}
