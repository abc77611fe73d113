import type { Position } from '@lodgepole/core/geo/coordinates';
import { getPositionAlong, measureLine, sliceLine } from '@lodgepole/core/geo/measuredLine';
import { sortBy, windowed } from 'es-toolkit';
import { DefaultMap, StaticDisjointSet } from 'mnemonist';

import { ACCESS_KINDS, type AccessKind } from '../sources/sourceLine';
import type { Conflation } from './conflation';
import type { GraphEdge, GraphNode } from './graph';
import {
  COINCIDENT_DISTANCE_M,
  DUPLICATE_SNAP_DISTANCE_M,
  findJunctions,
  type Junction,
  SNAP_DISTANCE_M,
} from './junctions';
import type { NetworkLine } from './networkLine';
import { createRuler, createSegmentIndex, type LineLocation } from './segmentIndex';

type Location = LineLocation<NetworkLine>;

/** A point of a source line that a road or a trailhead touches. */
export interface AccessPoint {
  kind: AccessKind;
  position: Position;
}

/** Splits the distinct lines into edges at junctions, access points and the ends of duplicates. */
export function buildGraph(
  { distinctLines, duplicateLines }: Conflation,
  accessPoints: AccessPoint[],
): GraphEdge[] {
  const index = createSegmentIndex(distinctLines);
  const junctions = findJunctions(index, duplicateLines);
  const accessLocations = accessPoints.flatMap(({ kind, position }) => {
    const [nearest] = index.findProjections(position, SNAP_DISTANCE_M);
    return nearest ? [{ ...nearest, kind }] : [];
  });
  // A duplicate passes its name on to whole edges, so an edge must end where the duplicate does.
  const nameBoundaries = duplicateLines
    .filter(({ name }) => name !== null)
    .flatMap(listEnds)
    .flatMap((end) => index.findProjections(getPosition(end), DUPLICATE_SNAP_DISTANCE_M)[0] ?? []);

  const spans = listSpans([
    ...distinctLines.flatMap(listEnds),
    ...junctions.flat(),
    ...accessLocations,
    ...nameBoundaries,
  ]);
  const getNode = createNodes([...junctions, ...spans.filter(isCoincident)]);
  for (const location of sortBy(accessLocations, [({ kind }) => ACCESS_KINDS.indexOf(kind)])) {
    getNode(location).access ??= location.kind;
  }
  const edges = spans
    .filter((span) => !isCoincident(span))
    .map(([start, end]) => createEdge(start, end, getNode));
  return removeStubs(edges);
}

function listEnds(line: NetworkLine): Location[] {
  return [0, line.lengthM].map((distanceM) => ({ line, distanceM }));
}

function getPosition({ line, distanceM }: Location): Position {
  return getPositionAlong(line, distanceM);
}

/** Pairs each location with the next one on its line. */
function listSpans(locations: Location[]): [Location, Location][] {
  const locationsByLine = new DefaultMap<NetworkLine, Location[]>(() => []);
  for (const location of locations) locationsByLine.get(location.line).push(location);
  return [...locationsByLine.values()].flatMap((lineLocations) => {
    lineLocations.sort((first, second) => first.distanceM - second.distanceM);
    return windowed(lineLocations, 2) as [Location, Location][];
  });
}

function isCoincident([start, end]: [Location, Location]): boolean {
  return end.distanceM - start.distanceM <= COINCIDENT_DISTANCE_M;
}

/** Returns a lookup that gives one node to all the locations that `junctions` link. */
function createNodes(junctions: Junction[]): (location: Location) => GraphNode {
  const locations = [...new Set(junctions.flat())];
  const indexes = new Map(locations.map((location, index) => [location, index]));
  const groups = new StaticDisjointSet(locations.length);
  for (const [first, second] of junctions) {
    groups.union(indexes.get(first) ?? 0, indexes.get(second) ?? 0);
  }

  const nodes = new DefaultMap<Location, GraphNode>((location) => ({
    position: getPosition(location),
    edges: [],
    access: null,
  }));
  for (const memberIndexes of groups.compile()) {
    const members = memberIndexes.flatMap((index) => locations[index] ?? []);
    // Ends move onto the line that passes through, which keeps its shape.
    const anchor = members.find(isInterior) ?? members[0];
    if (anchor) members.forEach((member) => nodes.set(member, nodes.get(anchor)));
  }
  return (location) => nodes.get(location);
}

function isInterior({ line, distanceM }: Location): boolean {
  return Math.min(distanceM, line.lengthM - distanceM) > COINCIDENT_DISTANCE_M;
}

function createEdge(
  start: Location,
  end: Location,
  getNode: (location: Location) => GraphNode,
): GraphEdge {
  const { line } = start;
  const [startNode, endNode] = [getNode(start), getNode(end)];
  const ruler = createRuler(startNode.position);
  const innerPositions = sliceLine(line, start.distanceM, end.distanceM).filter(
    (position) =>
      ruler.distance(position, startNode.position) > COINCIDENT_DISTANCE_M &&
      ruler.distance(position, endNode.position) > COINCIDENT_DISTANCE_M,
  );
  const positions = [startNode.position, ...innerPositions, endNode.position];
  const lengthM = measureLine(positions).lengthM * line.lengthFactor;
  const edge = { startNode, endNode, positions, lengthM, line };
  for (const node of new Set([startNode, endNode])) node.edges.push(edge);
  return edge;
}

/** A line that overshoots its junction leaves a stub, which would count as a dead end. */
function removeStubs(edges: GraphEdge[]): GraphEdge[] {
  const stubs = new Set(edges.filter(isStub));
  for (const { startNode, endNode } of stubs) {
    for (const node of [startNode, endNode]) {
      node.edges = node.edges.filter((edge) => !stubs.has(edge));
    }
  }
  return edges.filter((edge) => !stubs.has(edge));
}

function isStub({ startNode, endNode, lengthM }: GraphEdge): boolean {
  if (lengthM > SNAP_DISTANCE_M) return false;
  const nodes = [startNode, endNode];
  const hasLooseEnd = nodes.some(({ edges, access }) => edges.length === 1 && access === null);
  return startNode === endNode || (hasLooseEnd && nodes.some(({ edges }) => edges.length > 2));
}
