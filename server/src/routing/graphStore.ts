import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import Sqlite from 'better-sqlite3';
import { chunk, groupBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import type { Catalog } from '../catalog/catalog';
import { listComponentIds, listEdges, type RoutingContext } from './queries';
import { buildTrailGraph, type TrailGraph } from './trailGraph';

const COMPONENTS_PER_QUERY = 1000;

/** An arc with its share of the nodes takes about 35 bytes. */
const MAX_CACHED_ARC_COUNT = 3_000_000;

/** However small a graph is, its arrays take about 2 KB. */
const MAX_CACHED_GRAPH_COUNT = 1000;

function getFilePath(catalog: Catalog): string {
  return path.join(catalog.directory, 'trail-graphs.sqlite');
}

/** Stores the graph of each component that has a walkable edge. */
export async function writeTrailGraphs(context: RoutingContext): Promise<void> {
  const sqlite = new Sqlite(getFilePath(context.catalog));
  try {
    sqlite.exec(`
      BEGIN;
      CREATE TABLE graphs (component_id INTEGER PRIMARY KEY, graph BLOB NOT NULL);
    `);
    const insertGraph = sqlite.prepare('INSERT INTO graphs VALUES (?, ?)');
    for (const componentIds of chunk(await listComponentIds(context), COMPONENTS_PER_QUERY)) {
      const batch = await listEdges(context, componentIds);
      const edgesByComponentId = groupBy(batch, ({ componentId }) => componentId);
      for (const [componentId, edges] of Object.entries(edgesByComponentId)) {
        insertGraph.run(Number(componentId), serialize(buildTrailGraph(edges)));
      }
    }
    sqlite.exec('COMMIT');
  } finally {
    sqlite.close();
  }
}

const getGraphCache = memoizeWeakly((catalog: Catalog) => {
  const sqlite = new Sqlite(getFilePath(catalog), { readonly: true });
  const selectGraph = sqlite.prepare<[number], { graph: Buffer }>(
    'SELECT graph FROM graphs WHERE component_id = ?',
  );
  return new LRUCache<number, TrailGraph>({
    max: MAX_CACHED_GRAPH_COUNT,
    maxSize: MAX_CACHED_ARC_COUNT,
    sizeCalculation: ({ arcs }) => arcs.edgeIds.length,
    memoMethod(componentId) {
      const row = selectGraph.get(componentId);
      if (!row) throw new Error(`component ${componentId} is missing from ${getFilePath(catalog)}`);
      return deserialize(row.graph) as TrailGraph;
    },
  });
});

export function readTrailGraph(catalog: Catalog, componentId: number): TrailGraph {
  return getGraphCache(catalog).memo(componentId);
}
