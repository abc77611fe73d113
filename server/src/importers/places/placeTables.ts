import { PLACE_LABEL_KINDS } from '@lodgepole/core/map/tileSources';
import type { PlaceKind } from '@lodgepole/core/places/placeKinds';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';

/** A basemap label is a GNIS place within about 5 km by name, or about 100 m by kind. */
const SAME_NAME_DISTANCE_DEG = 0.05;
const SAME_KIND_DISTANCE_DEG = 0.001;

/** The landforms of GNIS that OpenStreetMap tags as peaks. */
const PEAK_KINDS: PlaceKind[] = ['rock', 'ridge', 'cliff', 'crater'];

/** A tagged elevation above Denali's, or this far from the DEM's, is in feet or mistyped. */
const MAX_TAGGED_ELEVATION_M = 6200;
const MAX_TAGGED_ERROR_M = 250;

const EQUAL_AREA_SRID = sql.lit(6933);

export async function createSourceTables(database: Database): Promise<void> {
  await sql`
    CREATE UNLOGGED TABLE source_places (
      id text COLLATE "C" NOT NULL,
      name text NOT NULL,
      normalized_name text NOT NULL,
      kind text NOT NULL,
      state text,
      prominence real NOT NULL,
      tagged_elevation_m real,
      geom geometry(Point, 4326) NOT NULL
    );
    CREATE UNLOGGED TABLE sampled_elevations (id text COLLATE "C", elevation_m real);
  `.execute(database);
}

/** Takes the elevation of each basemap label that GNIS has too, and adds the other labels. */
export async function mergeBasemapLabels(database: Database): Promise<void> {
  await sql`ANALYZE source_places`.execute(database);
  await sql`
    WITH matches AS (
      SELECT
        places.id AS place_id,
        labels.id AS label_id,
        labels.kind AS label_kind,
        labels.prominence AS label_prominence,
        labels.elevation_m,
        ST_Distance(labels.geom, places.geom) AS distance_deg
      FROM source_places AS places
      JOIN basemap_labels AS labels
        ON ST_DWithin(labels.geom, places.geom, ${SAME_NAME_DISTANCE_DEG})
      WHERE places.kind = ANY(${[...PLACE_LABEL_KINDS, ...PEAK_KINDS]})
        AND labels.kind = CASE WHEN places.kind = ANY(${PEAK_KINDS}) THEN 'peak' ELSE places.kind END
        AND (
          labels.normalized_name = places.normalized_name
          OR ST_Distance(labels.geom, places.geom) < ${SAME_KIND_DISTANCE_DEG}
        )
    ),
    nearest_matches AS (
      SELECT DISTINCT ON (place_id) * FROM matches ORDER BY place_id, distance_deg
    ),
    updated_places AS (
      UPDATE source_places
      SET
        kind = label_kind,
        prominence = greatest(prominence, label_prominence),
        tagged_elevation_m = elevation_m
      FROM nearest_matches
      WHERE id = place_id
    )
    INSERT INTO source_places
    SELECT DISTINCT ON (normalized_name, ST_SnapToGrid(geom, ${sql.lit(SAME_NAME_DISTANCE_DEG)}))
      'osm-' || left(md5(name || geom::text), 12),
      name,
      normalized_name,
      kind,
      (SELECT code FROM states WHERE ST_Intersects(states.geom, labels.geom) LIMIT 1),
      prominence,
      elevation_m,
      geom
    FROM basemap_labels AS labels
    WHERE NOT EXISTS (SELECT FROM matches WHERE label_id = labels.id)
  `.execute(database);
}

/** Creates `places` from the source tables and the land data's areas, and returns its row count. */
export async function createPlaces(database: Database): Promise<number> {
  await sql`
    CREATE TABLE places (
      id text COLLATE "C" NOT NULL,
      name text NOT NULL,
      kind text NOT NULL,
      state text,
      elevation_m integer,
      prominence real NOT NULL,
      -- Parks, forests and wildernesses only.
      bbox jsonb,
      geom geometry(Point, 4326) NOT NULL
    )
  `.execute(database);
  const placeCount = (await insertPoints(database)) + (await insertAreas(database));
  await sql`
    DROP TABLE source_places, sampled_elevations;
    ALTER TABLE places ADD PRIMARY KEY (id);
    CREATE INDEX ON places USING gist (geom);
    ANALYZE places;
  `.execute(database);
  return placeCount;
}

async function insertPoints(database: Database): Promise<number> {
  const { numAffectedRows } = await sql`
    WITH measured_places AS (
      SELECT
        places.*,
        -- A surveyed elevation is better than the DEM's, which reads summits low.
        CASE
          WHEN tagged_elevation_m <= ${MAX_TAGGED_ELEVATION_M}
            AND coalesce(abs(tagged_elevation_m - sampled.elevation_m), 0) <= ${MAX_TAGGED_ERROR_M}
          THEN tagged_elevation_m
          ELSE sampled.elevation_m
        END AS elevation_m,
        CASE WHEN kind = 'lake' THEN (
          SELECT max(ST_Area(ST_Transform(lakes.geom, ${EQUAL_AREA_SRID}))) / 1e6
          FROM basemap_lakes AS lakes
          WHERE ST_Intersects(lakes.geom, places.geom)
        ) END AS lake_area_km2
      FROM source_places AS places
      LEFT JOIN sampled_elevations AS sampled USING (id)
    )
    INSERT INTO places (id, name, kind, state, elevation_m, prominence, geom)
    SELECT
      id,
      name,
      kind,
      state,
      elevation_m,
      -- An elevation of 4,000 m adds 0.2. A lake of 0.1 km² adds 0.05, and one of 50 km² 0.5.
      least(
        1,
        prominence
          + 0.2 * coalesce(elevation_m, 0) / 4000
          + 0.18 * log(1 + 10 * coalesce(lake_area_km2, 0))
      ),
      geom
    FROM measured_places
  `.execute(database);
  return Number(numAffectedRows);
}

async function insertAreas(database: Database): Promise<number> {
  const { numAffectedRows } = await sql`
    INSERT INTO places (id, name, kind, state, prominence, bbox, geom)
    SELECT
      'area-' || id,
      name,
      kind,
      (SELECT code FROM states ORDER BY states.geom <-> center LIMIT 1),
      -- An area of 1 km² has 0.3, and one of 10,000 km² 0.85.
      CASE
        WHEN name ~ 'National Park( and Preserve)?$' THEN 1
        ELSE least(0.9, 0.25 + 0.15 * log(1 + area_m2 / 1e6))
      END,
      -- The box of an area that crosses the antimeridian would span the world.
      CASE WHEN ST_XMax(geom) - ST_XMin(geom) < 180 THEN
        jsonb_build_array(ST_XMin(geom), ST_YMin(geom), ST_XMax(geom), ST_YMax(geom))
      END,
      center
    FROM named_areas, ST_PointOnSurface(geom) AS center
  `.execute(database);
  return Number(numAffectedRows);
}
