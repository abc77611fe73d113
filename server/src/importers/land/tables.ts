import { sql } from 'kysely';

import type { Database } from '../../database/connection';

export async function createLandTables(database: Database): Promise<void> {
  await sql`
    -- The source records and their polygons, which still overlap. Only the import reads them.
    CREATE UNLOGGED TABLE land_records (
      id integer PRIMARY KEY,
      dataset_index integer NOT NULL,
      id_prefix text NOT NULL,
      source jsonb NOT NULL,
      ownership jsonb,
      designation jsonb,
      restriction_rank integer,
      can_restrict_overlaps boolean NOT NULL,
      is_merged boolean NOT NULL,
      area_m2 float8
    );
    CREATE UNLOGGED TABLE land_polygons (
      id serial PRIMARY KEY,
      record_id integer NOT NULL,
      geom geometry(Polygon, 4326) NOT NULL,
      envelope geometry GENERATED ALWAYS AS (ST_Envelope(geom)) STORED
    );
    ALTER TABLE land_polygons ALTER geom SET STORAGE EXTERNAL;
    CREATE UNLOGGED TABLE land_designation_pieces (
      cell integer[] NOT NULL,
      record_id integer NOT NULL,
      geom geometry NOT NULL
    );

    -- One owner per point, in full detail, clipped to cells.
    CREATE TABLE land_pieces (
      -- The west, south and side length of the cell, in microdegrees.
      cell integer[] NOT NULL,
      -- These three are null for land without a record.
      record_id integer,
      parcel_id text,
      access text,
      geom geometry(MultiPolygon, 4326) NOT NULL
    );
    ALTER TABLE land_pieces ALTER geom SET STORAGE EXTERNAL;

    CREATE TABLE land_parcels (
      id text PRIMARY KEY,
      name text,
      owner text NOT NULL,
      owner_class text NOT NULL,
      manager text,
      manager_name text,
      access text NOT NULL,
      is_access_inferred boolean NOT NULL,
      is_access_disputed boolean NOT NULL,
      area_m2 float8 NOT NULL,
      bbox float8[] NOT NULL,
      source jsonb NOT NULL
    );

    -- The polygons of each parcel, in full detail and without cell borders. Only a very large
    -- polygon has several parts.
    CREATE TABLE land_parcel_parts (
      parcel_id text NOT NULL,
      polygon_number integer NOT NULL,
      geom geometry(Polygon, 4326) NOT NULL
    );
    ALTER TABLE land_parcel_parts ALTER geom SET STORAGE EXTERNAL;

    -- Where ownership datasets exist.
    CREATE TABLE land_coverage (geom geometry(Polygon, 4326) NOT NULL);

    -- The generalized parcels of each overview zoom.
    CREATE TABLE land_shapes (
      zoom integer NOT NULL,
      parcel_id text NOT NULL,
      geom geometry(Polygon, 3857) NOT NULL
    );
    ALTER TABLE land_shapes ALTER geom SET STORAGE EXTERNAL;

    -- In these two, size is the square root of the area, in Web Mercator meters.
    CREATE TABLE land_designation_lines (
      kind text NOT NULL,
      name text,
      size float8 NOT NULL,
      geom geometry(Geometry, 3857) NOT NULL
    );
    CREATE TABLE land_labels (
      name text NOT NULL,
      owner_class text,
      size float8 NOT NULL,
      geom geometry(Point, 3857) NOT NULL
    );

    CREATE TABLE named_areas (
      id text PRIMARY KEY,
      name text NOT NULL,
      -- wilderness, forest, refuge, recreation_area or park.
      kind text NOT NULL,
      area_m2 float8 NOT NULL,
      geom geometry(MultiPolygon, 4326) NOT NULL
    );
  `.execute(database);
}

export async function dropWorkingTables(database: Database): Promise<void> {
  await sql`DROP TABLE land_records, land_polygons, land_designation_pieces`.execute(database);
}
