import { MAX_SNAP_DISTANCE_M } from '@lodgepole/core/api/routing';
import type { LatLon, LineString } from '@lodgepole/core/geo/coordinates';
import { METERS_PER_DEGREE } from '@lodgepole/core/geo/distance';
import { type RawBuilder, sql } from 'kysely';

import type { Catalog } from '../catalog/catalog';
import type { DatabaseConnection } from '../database/connection';
import { executePreparedQuery } from '../database/preparedQuery';
import { selectProhibitedM } from './prohibitedLength';

const MAX_SNAP_DISTANCE_DEG = MAX_SNAP_DISTANCE_M / METERS_PER_DEGREE;

/** Scrambles and climbing routes are in the graph, but no route may use one. */
const IS_WALKABLE = sql`edge.kind <> 'scramble'`;

export interface RoutingContext extends Pick<DatabaseConnection, 'database' | 'pool'> {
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

export interface LocatedEdge extends Edge {
  componentId: number;
  startLat: number;
  startLon: number;
  endLat: number;
  endLon: number;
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

type SnapRow = Omit<Snap, 'prohibitedOffsetM'>;

export interface EdgeLine {
  edgeId: number;
  geometry: LineString;
  trailName: string | null;
}

/** With longitudes multiplied by `lon_scale`, planar distances are proportional to true ones. */
const SCALED_LINE = sql`ST_Scale(edge.geom, lon_scale, 1)`;

async function measureProhibitedOffsetM(
  { database, catalog }: RoutingContext,
  { edgeId, lat, fraction, prohibitedM }: SnapRow,
): Promise<number> {
  if (prohibitedM === 0) return 0;
  const { rows } = await sql<{ prohibitedOffsetM: number }>`
    SELECT ${selectProhibitedM(catalog, sql`line_to_snap`)} AS prohibited_offset_m
    FROM
      ${catalog.getTable('trail_edges')} AS edge,
      cosd(${lat}) AS lon_scale,
      ST_Scale(ST_LineSubstring(${SCALED_LINE}, 0, ${fraction}), 1 / lon_scale, 1) AS line_to_snap
    WHERE edge.id = ${edgeId}
  `.execute(database);
  return rows[0]?.prohibitedOffsetM ?? 0;
}

function buildSnapQuery(catalog: Catalog, stops: LatLon[]): RawBuilder<SnapRow> {
  const stopRows = stops.map(
    ({ lon, lat }, stopIndex) => sql`(${stopIndex}::integer, ${lon}::float8, ${lat}::float8)`,
  );
  return sql`
    WITH stops AS (
      SELECT *, cosd(lat) AS lon_scale
      FROM (VALUES ${sql.join(stopRows)}) AS stop (stop_index, lon, lat)
      WHERE cosd(lat) > 0
    ),
    nearby_edges AS (
      SELECT
        edge.*, stop_index, lon_scale,
        ${SCALED_LINE} AS scaled_line,
        ST_Point(lon * lon_scale, lat, 4326) AS scaled_stop
      FROM stops, ${catalog.getTable('trail_edges')} AS edge
      WHERE ${IS_WALKABLE} AND edge.geom && ST_Expand(
        ST_Point(lon, lat, 4326), ${MAX_SNAP_DISTANCE_DEG} / lon_scale, ${MAX_SNAP_DISTANCE_DEG}
      )
    ),
    nearest_edges AS (
      SELECT DISTINCT ON (stop_index, component_id)
        *,
        ST_Distance(scaled_line, scaled_stop) * ${METERS_PER_DEGREE} AS snap_distance_m
      FROM nearby_edges
      ORDER BY stop_index, component_id, snap_distance_m, id
    )
    SELECT
      id AS edge_id, start_node_id, end_node_id, length_m, prohibited_m,
      stop_index, snap_distance_m, component_id,
      ST_LineLocatePoint(scaled_line, scaled_stop) AS fraction,
      ST_X(ST_ClosestPoint(scaled_line, scaled_stop)) / lon_scale AS lon,
      ST_Y(ST_ClosestPoint(scaled_line, scaled_stop)) AS lat,
      (SELECT name FROM ${catalog.getTable('trails')} WHERE id = edge.trail_id) AS trail_name,
      (
        SELECT length_m FROM ${catalog.getTable('trail_components')} WHERE id = edge.component_id
      ) AS component_length_m
    FROM nearest_edges AS edge
    WHERE snap_distance_m <= ${MAX_SNAP_DISTANCE_M}
  `;
}

/** For each stop, one snap per component within `MAX_SNAP_DISTANCE_M`. `stops` must not be empty. */
export async function listSnaps(context: RoutingContext, stops: LatLon[]): Promise<Snap[]> {
  // Parsing and planning this query take three times as long as running it.
  const rows = await executePreparedQuery(context, buildSnapQuery(context.catalog, stops));
  const snaps: Snap[] = [];
  for (const row of rows) {
    snaps.push({ ...row, prohibitedOffsetM: await measureProhibitedOffsetM(context, row) });
  }
  return snaps;
}

export async function listComponentIds({ database, catalog }: RoutingContext): Promise<number[]> {
  const { rows } = await sql<{ id: number }>`
    SELECT id FROM ${catalog.getTable('trail_components')} ORDER BY id
  `.execute(database);
  return rows.map(({ id }) => id);
}

export async function listEdges(
  { database, catalog }: RoutingContext,
  componentIds: number[],
): Promise<LocatedEdge[]> {
  const { rows } = await sql<LocatedEdge>`
    SELECT
      id AS edge_id, start_node_id, end_node_id, length_m, prohibited_m, component_id,
      ST_X(ST_StartPoint(geom)) AS start_lon,
      ST_Y(ST_StartPoint(geom)) AS start_lat,
      ST_X(ST_EndPoint(geom)) AS end_lon,
      ST_Y(ST_EndPoint(geom)) AS end_lat
    FROM ${catalog.getTable('trail_edges')} AS edge
    WHERE ${IS_WALKABLE} AND component_id = ANY(${componentIds})
    ORDER BY id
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
