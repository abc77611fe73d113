import { sql } from 'kysely';

import type { Database } from '../../database/connection';

/** Boundaries are generalized, so a little of a parcel can lie outside its own unit's. */
const MIN_SHARE_IN_BOUNDARY = 0.9;

/** Names a nameless parcel after the boundary, of its own agency, that holds nearly all of it. */
async function nameParcelsByBoundary(database: Database): Promise<void> {
  await sql`
    WITH nameless_pieces AS (
      SELECT
        parcel_id, owner, cell, geom,
        sum(ST_Area(geom)) OVER (PARTITION BY parcel_id) AS parcel_area
      FROM land_pieces
      JOIN land_parcels ON land_parcels.id = parcel_id
      WHERE name IS NULL AND owner_class IN ('forest_service', 'national_park', 'wildlife_refuge')
    ),
    shares AS (
      SELECT
        parcel_id,
        designation ->> 'name' AS name,
        sum(ST_Area(ST_Intersection(piece.geom, boundary.geom)) / parcel_area) AS share
      FROM nameless_pieces AS piece
      JOIN land_designation_pieces AS boundary USING (cell)
      JOIN land_records ON land_records.id = boundary.record_id
      WHERE designation ->> 'kind' = 'proclamation' AND designation ->> 'manager' = piece.owner
      GROUP BY parcel_id, land_records.id
    )
    UPDATE land_parcels
    SET name = shares.name
    FROM shares
    WHERE shares.parcel_id = land_parcels.id AND share >= ${MIN_SHARE_IN_BOUNDARY}
  `.execute(database);
}

/** Fills `land_parcels` with the records that kept some land, and returns their count. */
export async function buildParcels(database: Database): Promise<number> {
  const { numAffectedRows } = await sql`
    WITH resolved AS (
      SELECT parcel_id, record_id, access, ST_Extent(geom) AS box
      FROM land_pieces
      WHERE parcel_id IS NOT NULL
      GROUP BY parcel_id, record_id, access
    )
    INSERT INTO land_parcels (
      id, name, owner, owner_class, manager, manager_name, access,
      is_access_inferred, is_access_disputed, area_m2, bbox, source
    )
    SELECT
      parcel_id,
      ownership ->> 'name',
      ownership ->> 'owner',
      ownership ->> 'ownerClass',
      ownership ->> 'manager',
      ownership ->> 'managerName',
      access,
      (ownership -> 'isAccessInferred')::boolean AND NOT is_disputed,
      is_disputed,
      round(
        CASE
          WHEN is_disputed THEN (
            SELECT sum(ST_Area(geom::geography))
            FROM land_pieces
            WHERE land_pieces.parcel_id = resolved.parcel_id
          )
          ELSE area_m2
        END
      ),
      ARRAY[ST_XMin(box), ST_YMin(box), ST_XMax(box), ST_YMax(box)]::numeric(9, 6)[],
      source
    FROM resolved
    JOIN land_records ON land_records.id = record_id,
    LATERAL (SELECT access <> ownership ->> 'access' AS is_disputed) AS comparison
  `.execute(database);
  await sql`ANALYZE land_parcels`.execute(database);
  await nameParcelsByBoundary(database);
  return Number(numAffectedRows);
}
