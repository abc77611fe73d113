import { sql } from 'kysely';

import type { Database } from '../../database/connection';

export async function createTrailTables(database: Database): Promise<void> {
  await sql`
    CREATE TABLE trails (
      id text PRIMARY KEY,
      name text NOT NULL,
      trail_number text,
      area_name text,
      state text,
      length_m integer NOT NULL,
      gain_m integer,
      difficulty text,
      route_type text NOT NULL,
      has_trailhead boolean NOT NULL,
      via_names jsonb NOT NULL,
      -- The midpoint of the named part of the line, without the approach.
      centroid geometry(Point, 4326) NOT NULL,
      bbox jsonb NOT NULL,
      simplified_geom geometry(LineString, 4326) NOT NULL,
      geom geometry(LineString, 4326) NOT NULL,
      elevation_profile jsonb NOT NULL
    )
  `.execute(database);
}
