import { minBy } from 'es-toolkit';

import {
  getEdgeNodes,
  getWalkEdges,
  getWalkEnds,
  getWalkLengthM,
  type GraphEdge,
  isClosedWalk,
  reverseWalk,
  type Walk,
} from '../network/graph';
import {
  avoidEdges,
  buildShortestPathTree,
  type ShortestPathTree,
  traceWalk,
} from '../network/shortestPaths';

/** With a longer approach, the trail is a part of a backpacking trip and not a hike. */
const MAX_APPROACH_LENGTH_M = 15_000;

/** An approach that joins a trail past its end skips a part of it, up to half and up to this. */
const MAX_SKIPPED_LENGTH_M = 5000;
/** Meters of extra approach that are worth walking to skip one meter less. */
const SKIPPED_LENGTH_WEIGHT = 3;
/** Meters of extra approach that are worth walking to start at a mapped trailhead. */
const ROADSIDE_PENALTY_M = 100;

/** A trail as it is walked from a road or a trailhead. */
export interface ApproachedWalk {
  /** Empty where the trail itself starts there. */
  approach: Walk;
  /** Starts where `approach` ends. */
  walk: Walk;
}

/** The shortest walks from any road or trailhead. */
export function buildApproachTree(edges: GraphEdge[]): ShortestPathTree {
  const accessNodes = [...getEdgeNodes(edges)].filter(({ access }) => access !== null);
  return buildShortestPathTree(accessNodes, avoidEdges(new Set()));
}

/** Returns null where no approach is known. */
export function findApproach(walk: Walk, approachTree: ShortestPathTree): ApproachedWalk | null {
  const lengthM = getWalkLengthM(walk);
  const getSkippedLengthM = (option: ApproachedWalk): number =>
    lengthM - getWalkLengthM(option.walk);
  // Beyond the road data, a trail may well start at a road of its own.
  const hasRoadData = walk.every(({ edge }) => edge.line.hasRoadData);

  const options = isClosedWalk(walk)
    ? listLoopEntries(walk, approachTree)
    : [walk, reverseWalk(walk)].flatMap((path) => findPathEntry(path, approachTree) ?? []);
  const validOptions = options.filter(
    (option) =>
      getWalkLengthM(option.approach) <= (hasRoadData ? MAX_APPROACH_LENGTH_M : 0) &&
      getSkippedLengthM(option) <= Math.min(lengthM / 2, MAX_SKIPPED_LENGTH_M),
  );
  const bestOption = minBy(validOptions, (option) => {
    const [startNode] = getWalkEnds([...option.approach, ...option.walk]);
    return (
      getWalkLengthM(option.approach) +
      SKIPPED_LENGTH_WEIGHT * getSkippedLengthM(option) +
      (startNode.access === 'trailhead' ? 0 : ROADSIDE_PENALTY_M)
    );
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
