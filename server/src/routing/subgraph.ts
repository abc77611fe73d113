import { expandBbox } from '@lodgepole/core/geo/bbox';
import type { Bbox, LatLon } from '@lodgepole/core/geo/coordinates';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { LRUCache } from 'lru-cache';
import createGraph, { type Graph } from 'ngraph.graph';

import type { Catalog } from '../catalog/catalog';
import { listEdges, type LocatedEdge, type RoutingContext, type Snap } from './queries';
import { createStep, EDGE_START, getEdgeEnd, type Step } from './step';

/** An edge with its share of the nodes takes under 1 KB. */
const MAX_CACHED_EDGE_COUNT = 200_000;

/** Covers the error of taking midpoints and margins in degrees, up to Alaska's latitudes. */
const MARGIN_FACTOR = 1.2;

export type Subgraph = Graph<LatLon, Step>;

const getSubgraphCache = memoizeWeakly(
  (_catalog: Catalog) =>
    new LRUCache<string, Subgraph, () => Promise<LocatedEdge[]>>({
      maxSize: MAX_CACHED_EDGE_COUNT,
      sizeCalculation: (graph) => Math.max(1, graph.getLinkCount()),
      // A request must get its graph even if the pending entry is evicted.
      ignoreFetchAbort: true,
      fetchMethod: async (_key, _staleGraph, { context: loadEdges }) =>
        buildSubgraph(await loadEdges()),
    }),
);

function buildSubgraph(edges: LocatedEdge[]): Subgraph {
  const graph = createGraph<LatLon, Step>({ multigraph: true });
  for (const edge of edges) {
    graph.addNode(edge.startNodeId, { lat: edge.startLat, lon: edge.startLon });
    graph.addNode(edge.endNodeId, { lat: edge.endLat, lon: edge.endLon });
    graph.addLink(edge.startNodeId, edge.endNodeId, createStep(edge, EDGE_START, getEdgeEnd(edge)));
  }
  return graph;
}

/**
 * No point of a path is farther from the midpoint of its ends than half its length. The margin is
 * added to the midpoint's whole-degree cell, so that nearby legs share a cache entry.
 */
function getSearchBbox(from: LatLon, to: LatLon, maxLengthM: number): Bbox {
  const west = Math.floor((from.lon + to.lon) / 2);
  const south = Math.floor((from.lat + to.lat) / 2);
  return expandBbox([west, south, west + 1, south + 1], (MARGIN_FACTOR * maxLengthM) / 2);
}

/** A part of the trail graph that holds every path of up to `maxLengthM` between two snaps. */
export function loadSubgraph(
  context: RoutingContext,
  from: Snap,
  to: Snap,
  maxLengthM: number,
): Promise<Subgraph> {
  const bbox = getSearchBbox(from, to, maxLengthM);
  return getSubgraphCache(context.catalog).forceFetch(`${from.componentId}:${bbox.join()}`, {
    context: () => listEdges(context, from.componentId, bbox),
  });
}
