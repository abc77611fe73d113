import { MAX_SNAP_DISTANCE_M } from '@lodgepole/core/api/routing';
import type { LatLon, LineString } from '@lodgepole/core/geo/coordinates';
import { METERS_PER_DEGREE } from '@lodgepole/core/geo/distance';
import { sql } from 'kysely';

import type { Catalog } from '../catalog/catalog';
import type { Database } from '../database/connection';
import { selectProhibitedM } from './prohibitedLength';

const MAX_SNAP_DISTANCE_DEG = MAX_SNAP_DISTANCE_M / METERS_PER_DEGREE;

/** Scrambles and climbing routes are in the graph, but no route may use one. */
export const IS_WALKABLE = sql`edge.kind <> 'scramble'`;

export interface RoutingContext {
  database: Database;
  catalog: Catalog;
}

export interface Edge {
  edgeId: number;
  startNodeId: number;
  endNodeId: number;
  lengthM: number;
  /** The part of the edge that is on private or closed land. */
  prohibitedM: number;
}

/** The point of one connected component that is nearest to a stop, with the edge that holds it. */
export interface Snap extends Edge, LatLon {
  stopIndex: number;
  snapDistanceM: number;
  componentId: number;
  componentLengthM: number;
  trailName: string | null;
  /** From 0 at the edge's start node to 1 at its end node. */
  fraction: number;
  /** The part of `prohibitedM` between the start node and the point. */
  prohibitedOffsetM: number;
}

export interface EdgeLine {
  edgeId: number;
  geometry: LineString;
  trailName: string | null;
}

/** For each stop, one snap per component within `MAX_SNAP_DISTANCE_M`. */
export async function listSnaps(
  { database, catalog }: RoutingContext,
  stops: LatLon[],
): Promise<Snap[]> {
  const lineToPoint = sql`ST_Scale(ST_LineSubstring(scaled_line, 0, fraction), 1 / lon_scale, 1)`;
  const { rows } = await sql<Snap>`
    -- With longitudes multiplied by lon_scale, planar distances are proportional to true ones.
    WITH stops AS (
      SELECT ordinality::integer - 1 AS stop_index, lon, lat, cosd(lat) AS lon_scale
      FROM unnest(
        ${stops.map(({ lon }) => lon)}::float8[], ${stops.map(({ lat }) => lat)}::float8[]
      ) WITH ORDINALITY AS stop (lon, lat)
      WHERE cosd(lat) > 0
    ),
    nearest_edges AS (
      SELECT DISTINCT ON (stop_index, component_id)
        edge.*, stop_index, lon_scale, scaled_line, scaled_stop,
        ST_Distance(scaled_line, scaled_stop) * ${METERS_PER_DEGREE} AS snap_distance_m
      FROM
        stops,
        ${catalog.getTable('trail_edges')} AS edge,
        ST_Scale(edge.geom, lon_scale, 1) AS scaled_line,
        ST_Point(lon * lon_scale, lat, 4326) AS scaled_stop
      WHERE ${IS_WALKABLE} AND edge.geom && ST_Expand(
        ST_Point(lon, lat, 4326), ${MAX_SNAP_DISTANCE_DEG} / lon_scale, ${MAX_SNAP_DISTANCE_DEG}
      )
      ORDER BY stop_index, component_id, snap_distance_m, edge.id
    )
    SELECT
      stop_index, snap_distance_m, fraction, start_node_id, end_node_id, component_id,
      edge.id AS edge_id,
      edge.length_m,
      component.length_m AS component_length_m,
      trail.name AS trail_name,
      ST_X(scaled_point) / lon_scale AS lon,
      ST_Y(scaled_point) AS lat,
      prohibited_m,
      CASE
        WHEN prohibited_m = 0 THEN 0
        ELSE ${selectProhibitedM(catalog, lineToPoint)}
      END AS prohibited_offset_m
    FROM
      nearest_edges AS edge
      JOIN ${catalog.getTable('trail_components')} AS component ON component.id = component_id
      LEFT JOIN ${catalog.getTable('trails')} AS trail ON trail.id = trail_id,
      ST_LineLocatePoint(scaled_line, scaled_stop) AS fraction,
      ST_LineInterpolatePoint(scaled_line, fraction) AS scaled_point
    WHERE snap_distance_m <= ${MAX_SNAP_DISTANCE_M}
  `.execute(database);
  return rows;
}

export async function readEdgeLines(
  { database, catalog }: RoutingContext,
  edgeIds: number[],
): Promise<Map<number, EdgeLine>> {
  const { rows } = await sql<EdgeLine>`
    SELECT
      id AS edge_id,
      ST_AsGeoJSON(geom)::json AS geometry,
      (SELECT name FROM ${catalog.getTable('trails')} WHERE id = edge.trail_id) AS trail_name
    FROM ${catalog.getTable('trail_edges')} AS edge
    WHERE id = ANY(${edgeIds})
  `.execute(database);
  return new Map(rows.map((row) => [row.edgeId, row]));
}
