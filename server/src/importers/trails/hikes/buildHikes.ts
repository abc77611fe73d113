import type { RouteType } from '@lodgepole/core/api/trails';

import { includesName } from '../names/nameKey';
import { type AccessPoint, buildGraph } from '../network/buildGraph';
import { conflateLines } from '../network/conflation';
import {
  getWalkEdges,
  getWalkEnds,
  type GraphEdge,
  hasPublicAccess,
  reverseWalk,
  type Walk,
} from '../network/graph';
import type { NetworkLine } from '../network/networkLine';
import type { ShortestPathTree } from '../network/shortestPaths';
import { buildApproachTree, findApproach } from './approach';
import { isClimbingRoute } from './climbingRoutes';
import { assignEdgesToTrails, removeAliases, removeFragments } from './distinctTrails';
import { groupEdgesByName } from './edgeNames';
import { buildNamedTrails, type NamedTrail } from './namedTrails';
import { getRouteType, isDeadEnd } from './routeType';

/** A trail that the approach follows for less is not worth a mention. */
const MIN_VIA_LENGTH_M = 150;

/** A named trail together with its approach. */
export interface Hike {
  trail: NamedTrail;
  /** One way, unless it is a loop. */
  walk: Walk;
  routeType: RouteType;
  /** Whether `walk` starts at a road or a mapped trailhead. */
  hasTrailhead: boolean;
  /** Whether the known roads and trailheads favor neither end as the start. */
  isReversible: boolean;
  viaNames: string[];
}

export interface TrailNetwork {
  edges: GraphEdge[];
  hikes: Hike[];
  trailByEdge: Map<GraphEdge, NamedTrail>;
}

/** `lines` are in order of precedence: of two that follow the same ground, the first is kept. */
export function buildTrailNetwork(lines: NetworkLine[], accessPoints: AccessPoint[]): TrailNetwork {
  const conflation = conflateLines(lines);
  const edges = buildGraph(conflation, accessPoints);
  const edgeGroups = groupEdgesByName(edges, conflation.duplicateLines);
  const namedTrails = edgeGroups.map(buildNamedTrails).flatMap(removeFragments);
  const trails = removeAliases(namedTrails.filter(({ walk }) => !isClimbingRoute(walk)));
  const trailByEdge = assignEdgesToTrails(trails);
  const approachTree = buildApproachTree(new Set(edges));
  const hikes = trails.map((trail) => buildHike(trail, approachTree, trailByEdge));
  return { edges, hikes, trailByEdge };
}

function buildHike(
  trail: NamedTrail,
  approachTree: ShortestPathTree,
  trailByEdge: Map<GraphEdge, NamedTrail>,
): Hike {
  const approachedWalk = findApproach(
    trail.walk,
    approachTree,
    findNamesakeEdges(trail, trailByEdge),
  );
  const { approach, walk } = approachedWalk ?? { approach: [], walk: orientToDeadEnd(trail.walk) };
  const routeType = getRouteType({ approach, walk });
  const hikeWalk = [...approach, ...walk, ...(routeType === 'loop' ? reverseWalk(approach) : [])];
  return {
    trail,
    walk: hikeWalk,
    routeType,
    hasTrailhead: approachedWalk !== null,
    isReversible: !approachedWalk || (approach.length === 0 && hasEqualEnds(walk)),
    viaNames: listViaNames(approach, trailByEdge).filter((name) => name !== trail.name),
  };
}

function findNamesakeEdges(
  trail: NamedTrail,
  trailByEdge: Map<GraphEdge, NamedTrail>,
): Set<GraphEdge> {
  const namesakes = getWalkEnds(trail.walk)
    .flatMap(({ edges }) => edges)
    .flatMap((edge) => trailByEdge.get(edge) ?? [])
    .filter((other) => other !== trail && includesName(other.name, trail.name));
  return new Set(namesakes.flatMap(({ walk }) => [...getWalkEdges(walk)]));
}

function hasEqualEnds(walk: Walk): boolean {
  const [startNode, endNode] = getWalkEnds(walk);
  return startNode.access === 'trailhead'
    ? endNode.access === 'trailhead'
    : hasPublicAccess(endNode);
}

function orientToDeadEnd(walk: Walk): Walk {
  const reversedWalk = reverseWalk(walk);
  return !isDeadEnd(walk) && isDeadEnd(reversedWalk) ? reversedWalk : walk;
}

function listViaNames(approach: Walk, trailByEdge: Map<GraphEdge, NamedTrail>): string[] {
  const lengthsM = new Map<string, number>();
  for (const { edge } of approach) {
    const name = trailByEdge.get(edge)?.name;
    if (name) lengthsM.set(name, (lengthsM.get(name) ?? 0) + edge.lengthM);
  }
  return [...lengthsM].filter(([, lengthM]) => lengthM >= MIN_VIA_LENGTH_M).map(([name]) => name);
}
