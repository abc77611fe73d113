import type { Position } from '@lodgepole/core/geo/coordinates';
import { sumBy } from 'es-toolkit';

import type { AccessKind } from '../sources/sourceLine';
import type { NetworkLine } from './networkLine';

export interface GraphNode {
  position: Position;
  edges: GraphEdge[];
  /** Why a hike can start here, if it can. */
  access: AccessKind | null;
}

export interface GraphEdge {
  startNode: GraphNode;
  endNode: GraphNode;
  /** From `startNode` to `endNode`. */
  positions: Position[];
  /** Includes the line's `lengthFactor`. */
  lengthM: number;
  line: NetworkLine;
}

/** An edge with a direction of travel. */
export interface Step {
  edge: GraphEdge;
  from: GraphNode;
  to: GraphNode;
}

/** Each step starts where the one before it ends. */
export type Walk = Step[];

/** A service road is often gated, so a hiker cannot count on being picked up there. */
export function hasPublicAccess({ access }: GraphNode): boolean {
  return access !== null && access !== 'service_road';
}

export function createStep(edge: GraphEdge, from: GraphNode): Step {
  return { edge, from, to: edge.startNode === from ? edge.endNode : edge.startNode };
}

export function reverseWalk(walk: Walk): Walk {
  return walk.map(({ edge, from, to }) => ({ edge, from: to, to: from })).reverse();
}

export function getWalkEnds(walk: Walk): [GraphNode, GraphNode] {
  const [firstStep, lastStep] = [walk[0], walk.at(-1)];
  if (!firstStep || !lastStep) throw new RangeError('walk must not be empty');
  return [firstStep.from, lastStep.to];
}

export function isClosedWalk(walk: Walk): boolean {
  const [startNode, endNode] = getWalkEnds(walk);
  return startNode === endNode;
}

export function getWalkLengthM(walk: Walk): number {
  return sumBy(walk, ({ edge }) => edge.lengthM);
}

export function getWalkEdges(walk: Walk): Set<GraphEdge> {
  return new Set(walk.map(({ edge }) => edge));
}

export function getWalkPositions(walk: Walk): Position[] {
  return walk.flatMap(({ edge, from }, index) => {
    const positions = edge.startNode === from ? edge.positions : edge.positions.toReversed();
    return index === 0 ? positions : positions.slice(1);
  });
}

export function sumEdgeLengthsM(edges: Iterable<GraphEdge>): number {
  return sumBy([...edges], ({ lengthM }) => lengthM);
}

export function getEdgeNodes(edges: Iterable<GraphEdge>): Set<GraphNode> {
  return new Set([...edges].flatMap(({ startNode, endNode }) => [startNode, endNode]));
}

/** Splits `edges` into the sets that are connected without any other edge. */
export function listComponents(edges: Iterable<GraphEdge>): Set<GraphEdge>[] {
  const unvisitedEdges = new Set(edges);
  const components: Set<GraphEdge>[] = [];
  for (const firstEdge of unvisitedEdges) {
    const component = new Set([firstEdge]);
    // Iterating a Set also visits what is added meanwhile, so this is a breadth-first search.
    for (const { startNode, endNode } of component) {
      for (const neighbor of [...startNode.edges, ...endNode.edges]) {
        if (unvisitedEdges.delete(neighbor)) component.add(neighbor);
      }
    }
    components.push(component);
  }
  return components;
}
