import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { range } from 'es-toolkit';

import type { LocatedEdge } from './queries';
import { createStep, EDGE_START, getEdgeEnd, reverseStep, type Step } from './step';

/**
 * The walkable edges of one component in compressed sparse row form, with an arc for each
 * direction. Typed arrays load without parsing, so a search pays only for the nodes that it visits.
 */
export interface TrailGraph {
  nodes: { ids: Int32Array; lats: Float64Array; lons: Float64Array };
  /** The arcs that leave node `index` are those from `arcOffsets[index]` up to the next offset. */
  arcOffsets: Int32Array;
  arcs: {
    nodeIndexes: Int32Array;
    edgeIds: Int32Array;
    startFractions: Uint8Array;
    lengthsM: Float64Array;
    prohibitedLengthsM: Float64Array;
  };
}

/** A step, and the node at which it ends. */
export interface Arc {
  nodeIndex: number;
  step: Step;
}

interface GraphNode extends LatLon {
  id: number;
  index: number;
  arcs: Arc[];
}

function listNodes(edges: LocatedEdge[]): GraphNode[] {
  const nodesById = new Map<number, GraphNode>();
  function ensureNode(id: number, lat: number, lon: number): GraphNode {
    const node = nodesById.get(id) ?? { id, index: nodesById.size, lat, lon, arcs: [] };
    nodesById.set(id, node);
    return node;
  }

  for (const edge of edges) {
    const startNode = ensureNode(edge.startNodeId, edge.startLat, edge.startLon);
    const endNode = ensureNode(edge.endNodeId, edge.endLat, edge.endLon);
    const step = createStep(edge, EDGE_START, getEdgeEnd(edge));
    startNode.arcs.push({ nodeIndex: endNode.index, step });
    endNode.arcs.push({ nodeIndex: startNode.index, step: reverseStep(step) });
  }
  return [...nodesById.values()];
}

export function buildTrailGraph(edges: LocatedEdge[]): TrailGraph {
  const nodes = listNodes(edges);
  const arcs: Arc[] = [];
  const arcOffsets = [0];
  for (const node of nodes) {
    arcs.push(...node.arcs);
    arcOffsets.push(arcs.length);
  }
  return {
    nodes: {
      ids: Int32Array.from(nodes, ({ id }) => id),
      lats: Float64Array.from(nodes, ({ lat }) => lat),
      lons: Float64Array.from(nodes, ({ lon }) => lon),
    },
    arcOffsets: Int32Array.from(arcOffsets),
    arcs: {
      nodeIndexes: Int32Array.from(arcs, ({ nodeIndex }) => nodeIndex),
      edgeIds: Int32Array.from(arcs, ({ step }) => step.edgeId),
      startFractions: Uint8Array.from(arcs, ({ step }) => step.startFraction),
      lengthsM: Float64Array.from(arcs, ({ step }) => step.lengthM),
      prohibitedLengthsM: Float64Array.from(arcs, ({ step }) => step.prohibitedM),
    },
  };
}

function getElement(array: ArrayLike<number>, index: number): number {
  const element = array[index];
  if (element === undefined) {
    throw new RangeError(`index ${index} is outside an array of length ${array.length}`);
  }
  return element;
}

export function getNodeIndex({ nodes }: TrailGraph, nodeId: number): number {
  const nodeIndex = nodes.ids.indexOf(nodeId);
  if (nodeIndex === -1) throw new RangeError(`nodeId ${nodeId} is not in the graph`);
  return nodeIndex;
}

export function getNodePosition({ nodes }: TrailGraph, nodeIndex: number): LatLon {
  return { lat: getElement(nodes.lats, nodeIndex), lon: getElement(nodes.lons, nodeIndex) };
}

export function listOutgoingArcs({ arcOffsets, arcs }: TrailGraph, nodeIndex: number): Arc[] {
  const arcIndexes = range(
    getElement(arcOffsets, nodeIndex),
    getElement(arcOffsets, nodeIndex + 1),
  );
  return arcIndexes.map((arcIndex) => {
    const startFraction = getElement(arcs.startFractions, arcIndex);
    return {
      nodeIndex: getElement(arcs.nodeIndexes, arcIndex),
      step: {
        edgeId: getElement(arcs.edgeIds, arcIndex),
        startFraction,
        endFraction: 1 - startFraction,
        lengthM: getElement(arcs.lengthsM, arcIndex),
        prohibitedM: getElement(arcs.prohibitedLengthsM, arcIndex),
      },
    };
  });
}
