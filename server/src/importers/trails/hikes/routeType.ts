import type { RouteType } from '@lodgepole/core/api/trails';

import {
  getWalkEdges,
  getWalkEnds,
  getWalkLengthM,
  hasPublicAccess,
  isClosedWalk,
  type Walk,
} from '../network/graph';
import { exploreFrom } from '../network/shortestPaths';
import type { ApproachedWalk } from './approach';

/** Paths around a summit or along a shore lead this far past a trail's end, and nowhere else. */
const MAX_DEAD_END_EXTENT_M = 800;
/** A road this near the end of a trail is a way out. */
const MAX_EXIT_DISTANCE_M = 400;
/** A longer trail that seems to dead-end has reached the limit of its publisher's data. */
const MAX_OUT_AND_BACK_TRAIL_LENGTH_M = 20_000;

export function getRouteType({ approach, walk }: ApproachedWalk): RouteType {
  if (isClosedWalk(walk)) return 'loop';
  const isOutAndBack =
    getWalkLengthM(walk) <= MAX_OUT_AND_BACK_TRAIL_LENGTH_M && isDeadEnd([...approach, ...walk]);
  return isOutAndBack ? 'out_and_back' : 'point_to_point';
}

/** Whether the only way on from the end of `walk` is back along it. */
export function isDeadEnd(walk: Walk): boolean {
  const [, endNode] = getWalkEnds(walk);
  const { tree, leadsFarther } = exploreFrom(endNode, getWalkEdges(walk), MAX_DEAD_END_EXTENT_M);
  const hasExit = [...tree.values()].some(
    ({ node, cost }) => hasPublicAccess(node) && cost <= MAX_EXIT_DISTANCE_M,
  );
  return !leadsFarther && !hasExit;
}
