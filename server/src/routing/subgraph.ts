import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { EARTH_RADIUS_M, toRadians } from '@lodgepole/core/geo/distance';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { LRUCache } from 'lru-cache';
import createGraph, { type Graph } from 'ngraph.graph';

import type { Catalog } from '../catalog/catalog';
import { type EdgeGroup, listEdgeGroups } from './edgeGroups';
import type { RoutingContext } from './queries';
import type { SearchArea } from './searchAreas';
import { createStep, EDGE_START, getEdgeEnd, type Step } from './step';

/** An edge with its share of the nodes takes under 1 KB. */
const MAX_CACHED_EDGE_COUNT = 200_000;

/** In meters from the Earth's center, so that a distance needs no trigonometry. */
export interface CartesianPoint {
  x: number;
  y: number;
  z: number;
}

export type Subgraph = Graph<CartesianPoint, Step>;

export function toCartesianPoint({ lat, lon }: LatLon): CartesianPoint {
  const parallelRadiusM = EARTH_RADIUS_M * Math.cos(toRadians(lat));
  return {
    x: parallelRadiusM * Math.cos(toRadians(lon)),
    y: parallelRadiusM * Math.sin(toRadians(lon)),
    z: EARTH_RADIUS_M * Math.sin(toRadians(lat)),
  };
}

const getSubgraphCache = memoizeWeakly(
  (_catalog: Catalog) =>
    new LRUCache<string, Subgraph, () => Promise<EdgeGroup[]>>({
      maxSize: MAX_CACHED_EDGE_COUNT,
      sizeCalculation: (graph) => Math.max(1, graph.getLinkCount()),
      // A request must get its graph even if the pending entry is evicted.
      ignoreFetchAbort: true,
      fetchMethod: async (_key, _staleGraph, { context: loadEdgeGroups }) =>
        buildSubgraph(await loadEdgeGroups()),
    }),
);

function buildSubgraph(edgeGroups: EdgeGroup[]): Subgraph {
  const graph = createGraph<CartesianPoint, Step>({ multigraph: true });
  for (const { nodes, edges } of edgeGroups) {
    for (const [nodeId, lon, lat] of nodes) graph.addNode(nodeId, toCartesianPoint({ lat, lon }));
    for (const [edgeId, startNodeId, endNodeId, lengthM, prohibitedM] of edges) {
      const edge = { edgeId, startNodeId, endNodeId, lengthM, prohibitedM };
      graph.addLink(startNodeId, endNodeId, createStep(edge, EDGE_START, getEdgeEnd(edge)));
    }
  }
  return graph;
}

export function loadSubgraph(
  context: RoutingContext,
  { cacheKey, componentId, bbox }: SearchArea,
): Promise<Subgraph> {
  return getSubgraphCache(context.catalog).forceFetch(cacheKey, {
    context: () => listEdgeGroups(context, componentId, bbox),
  });
}
