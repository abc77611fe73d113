import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { sql } from 'kysely';

import type { Catalog } from '../catalog/catalog';
import type { Database } from '../database/connection';
import { buildEnvelope } from '../database/envelope';
import { IS_WALKABLE, type RoutingContext } from './queries';

const GRID_SIZE_DEG = 1;

/** The walkable edges of one component that start in one grid cell, with the nodes at their ends. */
export interface EdgeGroup {
  nodes: [nodeId: number, lon: number, lat: number][];
  edges: [
    edgeId: number,
    startNodeId: number,
    endNodeId: number,
    lengthM: number,
    prohibitedM: number,
  ][];
}

/** Reading a group as one row of JSON is several times faster than reading a row per edge. */
export async function createEdgeGroups(database: Database, catalog: Catalog): Promise<void> {
  const table = catalog.getTable('trail_edge_groups');
  await sql`
    CREATE TABLE ${table} AS
    WITH edge_groups AS (
      SELECT
        component_id,
        ST_SetSRID(ST_Extent(geom), 4326) AS extent,
        array_agg(start_node_id) || array_agg(end_node_id) AS node_ids,
        json_agg(
          json_build_array(id, start_node_id, end_node_id, length_m, prohibited_m) ORDER BY id
        ) AS edges
      FROM ${catalog.getTable('trail_edges')} AS edge
      WHERE ${IS_WALKABLE}
      GROUP BY component_id, ST_SnapToGrid(ST_StartPoint(geom), ${sql.lit(GRID_SIZE_DEG)})
    )
    SELECT
      component_id, extent, edges,
      (
        SELECT json_agg(json_build_array(id, ST_X(geom), ST_Y(geom)))
        FROM ${catalog.getTable('trail_nodes')}
        WHERE id = ANY(node_ids)
      ) AS nodes
    FROM edge_groups;

    CREATE INDEX ON ${table} (component_id);
    ANALYZE ${table};
  `.execute(database);
}

/** The groups hold every walkable edge of the component that intersects `bbox`. */
export async function listEdgeGroups(
  { database, catalog }: RoutingContext,
  componentId: number,
  bbox: Bbox,
): Promise<EdgeGroup[]> {
  const { rows } = await sql<EdgeGroup>`
    SELECT nodes, edges
    FROM ${catalog.getTable('trail_edge_groups')}
    WHERE component_id = ${componentId} AND extent && ${buildEnvelope(bbox)}
  `.execute(database);
  return rows;
}
