import type { Position } from '@lodgepole/core/geo/coordinates';
import { round } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { copyRows, type CopyValue } from '../copyRows';
import type { ImportContext } from '../stage';

/** About 0.1 m. */
const COORDINATE_DIGIT_COUNT = 6;

/** Values by column name. */
export type TableRow = Record<string, CopyValue>;

export async function createTrailTables(database: Database): Promise<void> {
  await sql`
    CREATE TABLE trails (
      id text PRIMARY KEY,
      name text NOT NULL,
      trail_number text,
      area_name text,
      state text,
      length_m double precision NOT NULL,
      gain_m double precision,
      difficulty text,
      route_type text NOT NULL,
      -- Whether the line starts at a road or a mapped trailhead.
      has_trailhead boolean NOT NULL,
      via_names jsonb NOT NULL,
      -- The midpoint of the named part of the line, without the approach.
      centroid geometry(Point, 4326) NOT NULL,
      bbox jsonb NOT NULL,
      simplified_geom geometry(LineString, 4326) NOT NULL,
      -- Web Mercator keeps angles, so the nearest of these is also the nearest on the ground.
      mercator_geom geometry(LineString, 3857) NOT NULL,
      geom geometry(LineString, 4326) NOT NULL,
      elevation_profile jsonb NOT NULL
    );

    -- The trail graph. Two nodes have the same component_id if a route connects them.
    CREATE TABLE trail_nodes (
      id integer PRIMARY KEY,
      component_id integer NOT NULL,
      -- An AccessKind, where a hike can start.
      access text,
      geom geometry(Point, 4326) NOT NULL
    );
    CREATE TABLE trail_edges (
      id integer PRIMARY KEY,
      start_node_id integer NOT NULL,
      end_node_id integer NOT NULL,
      component_id integer NOT NULL,
      -- Exceeds the length of geom where the source gives a surveyed length.
      length_m double precision NOT NULL,
      -- A PathKind.
      kind text NOT NULL,
      -- Null for a path that is no part of a listed trail.
      trail_id text,
      -- Runs from the start node to the end node.
      geom geometry(LineString, 4326) NOT NULL
    );
    CREATE TABLE trail_components (id integer PRIMARY KEY, length_m double precision NOT NULL);

    -- Ids, areas and states are assigned once all batches are in these two tables.
    CREATE UNLOGGED TABLE staged_trails (trail_index integer NOT NULL, LIKE trails);
    ALTER TABLE staged_trails
      DROP id, DROP area_name, DROP state, DROP mercator_geom, ADD slug text NOT NULL;
    CREATE UNLOGGED TABLE staged_edges (trail_index integer, LIKE trail_edges);
  `.execute(database);
}

export async function finishTrailTables(database: Database): Promise<void> {
  await sql`
    DROP TABLE staged_trails, staged_edges;
    CREATE INDEX ON trails USING gist (mercator_geom);
    -- Few trails match these filters, so a search of the full index would visit most rows.
    CREATE INDEX ON trails USING gist (mercator_geom) WHERE gain_m IS NOT NULL;
    CREATE INDEX ON trails USING gist (mercator_geom) WHERE difficulty = 'easy';
    CREATE INDEX ON trails USING gist (mercator_geom) WHERE difficulty <> 'moderate';
    CREATE INDEX ON trails USING gist (mercator_geom) WHERE route_type = 'loop';
    CREATE INDEX ON trails USING gist (geom);
    CREATE INDEX ON trail_edges USING gist (geom);
    ANALYZE trails, trail_nodes, trail_edges, trail_components;
  `.execute(database);
}

/** All `rows` must have the same columns in the same order. */
export async function insertRows(
  { pool }: ImportContext,
  tableName: string,
  rows: TableRow[],
): Promise<void> {
  if (rows[0])
    await copyRows(pool, tableName, Object.keys(rows[0]), rows.map(Object.values<CopyValue>));
}

export function roundCoordinate(valueDeg: number): number {
  return round(valueDeg, COORDINATE_DIGIT_COUNT);
}

function formatPosition([lon, lat]: Position): string {
  return `${roundCoordinate(lon)} ${roundCoordinate(lat)}`;
}

export function toPointEwkt(position: Position): string {
  return `SRID=4326;POINT(${formatPosition(position)})`;
}

export function toLineEwkt(positions: Position[]): string {
  return `SRID=4326;LINESTRING(${positions.map(formatPosition).join(',')})`;
}
