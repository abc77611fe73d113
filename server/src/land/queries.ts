import type { LandListResponse } from '@lodgepole/core/api/land';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { type RawBuilder, sql } from 'kysely';

import type { Catalog } from '../catalog/catalog';
import type { Database } from '../database/connection';
import { buildEnvelope } from '../database/envelope';

export const MAX_LISTED_PARCEL_COUNT = 500;

/** About 2.5 MB of JSON. The list ends with the parcel that reaches it. */
const MAX_LISTED_VERTEX_COUNT = 100_000;

type ListedParcel = LandListResponse['parcels'][number];

/** `ST_Envelope` turns a bbox without area into a valid point or line. */
function toEnvelope(bbox: Bbox): RawBuilder<unknown> {
  return sql`ST_Envelope(${buildEnvelope(bbox)})`;
}

export async function listParcels(
  database: Database,
  catalog: Catalog,
  bbox: Bbox,
): Promise<Pick<LandListResponse, 'parcels' | 'isTruncated'>> {
  const envelope = toEnvelope(bbox);
  const { rows } = await sql<ListedParcel & { matchCount: number }>`
    WITH pieces AS (
      SELECT parcel_id, geom
      FROM ${catalog.getTable('land_pieces')}
      WHERE parcel_id IS NOT NULL AND ST_Intersects(geom, ${envelope})
    ),
    matches AS (
      SELECT
        parcel_id,
        count(*) OVER ()::integer AS match_count,
        row_number() OVER by_area AS rank,
        sum(sum(ST_NPoints(geom))) OVER by_area - sum(ST_NPoints(geom)) AS preceding_vertex_count
      FROM pieces
      GROUP BY parcel_id
      WINDOW by_area AS (ORDER BY sum(ST_Area(geom)) DESC, parcel_id)
    ),
    polygons AS (
      SELECT
        parcel_id, rank, match_count, polygon_number,
        ST_Union(
          CASE
            WHEN ST_Covers(${envelope}, ST_Envelope(geom)) THEN geom
            ELSE ST_CollectionExtract(ST_Intersection(geom, ${envelope}), 3)
          END
        ) AS geom
      FROM matches
      JOIN ${catalog.getTable('land_parcel_parts')} USING (parcel_id)
      WHERE geom && ${envelope}
        AND rank <= ${MAX_LISTED_PARCEL_COUNT}
        AND preceding_vertex_count < ${MAX_LISTED_VERTEX_COUNT}
      GROUP BY parcel_id, rank, match_count, polygon_number
    ),
    clipped AS (
      SELECT parcel_id, rank, match_count, ST_Collect(geom ORDER BY polygon_number) AS geom
      FROM polygons
      GROUP BY parcel_id, rank, match_count
    )
    SELECT
      id, name, owner, owner_class, access, match_count,
      ST_AsGeoJSON(ST_ForcePolygonCCW(ST_Multi(ST_CollectionExtract(geom, 3))), 7)::json AS geometry
    FROM clipped
    JOIN ${catalog.getTable('land_parcels')} AS parcel ON parcel.id = parcel_id
    ORDER BY rank
  `.execute(database);
  return {
    parcels: rows
      .filter(({ geometry }) => geometry.coordinates.length > 0)
      .map(({ matchCount, ...parcel }) => parcel),
    isTruncated: rows.length < (rows[0]?.matchCount ?? 0),
  };
}

export async function getCoverage(
  database: Database,
  catalog: Catalog,
  bbox: Bbox,
): Promise<LandListResponse['coverage']> {
  const { rows } = await sql<{ isCovered: boolean }>`
    SELECT ST_Covers(geom, ${toEnvelope(bbox)}) AS is_covered
    FROM ${catalog.getTable('land_coverage')}
    WHERE ST_Intersects(geom, ${toEnvelope(bbox)})
  `.execute(database);
  if (rows.length === 0) return 'none';
  return rows.some(({ isCovered }) => isCovered) ? 'full' : 'partial';
}
