import type { TileId } from '@lodgepole/core/geo/tiles';
import { LAND_LAYERS } from '@lodgepole/core/land/tileSource';
import { type RawBuilder, sql } from 'kysely';

import type { Catalog } from '../catalog/catalog';
import type { Database } from '../database/connection';
import { getPixelSizeM, MAX_GENERALIZED_ZOOM, TILE_EXTENT, TILE_SIZE_PX } from './tileScale';

/** Geometry is clipped this far outside the tile, so that no outline follows the tile's edge. */
const BUFFER_PX = 4;

/** Smaller parcels share one feature per class, which keeps overview tiles small. */
const MIN_IDENTIFIED_AREA_PX2 = 16;

const MIN_DESIGNATION_SIZE_PX = 8;
const DESIGNATION_TOLERANCE_PX = 0.25;

const MIN_LABELED_SIZE_PX = 40;
const MAX_LABEL_COUNT = 40;

/** A unit that fills this much of a tile is labeled there, however far away its own label is. */
const MIN_REPEATED_LABEL_SHARE = 0.35;

/** Selects `(parcel_id, geom)`: whole polygons in EPSG:3857 that may extend beyond `bounds`. */
function selectPolygons(
  catalog: Catalog,
  zoom: number,
  bounds: RawBuilder<unknown>,
): RawBuilder<unknown> {
  if (zoom <= MAX_GENERALIZED_ZOOM) {
    return sql`
      SELECT parcel_id, geom
      FROM ${catalog.getTable('land_shapes')}
      WHERE zoom = ${zoom} AND geom && ${bounds}
    `;
  }
  return sql`
    SELECT parcel_id, (ST_Dump(ST_Transform(ST_Union(geom), 3857))).geom
    FROM ${catalog.getTable('land_pieces')}
    WHERE parcel_id IS NOT NULL AND geom && ST_Transform(${bounds}, 4326)
    GROUP BY parcel_id
  `;
}

/** Returns the uncompressed tile, without the parcel polygons smaller than `minAreaPx2`. */
export async function queryLandTile(
  database: Database,
  catalog: Catalog,
  { z, x, y }: TileId,
  minAreaPx2: number,
): Promise<Buffer> {
  const pixelSizeM = getPixelSizeM(z);
  const minDesignationSizePx = Math.max(MIN_DESIGNATION_SIZE_PX, Math.sqrt(minAreaPx2));
  const envelope = sql`ST_TileEnvelope(${z}, ${x}, ${y})`;
  // A margin beyond the antimeridian would wrap around the globe when it is transformed.
  const bounds = sql`
    ST_ClipByBox2D(ST_Expand(${envelope}, ${BUFFER_PX * pixelSizeM}), ST_TileEnvelope(0, 0, 0))
  `;
  const bufferUnits = (BUFFER_PX * TILE_EXTENT) / TILE_SIZE_PX;
  const toTileGeometry = (geometry: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`ST_AsMVTGeom(${geometry}, ${envelope}, ${TILE_EXTENT}, ${bufferUnits})`;
  const encodeLayer = (tableName: string, layerName: string): RawBuilder<unknown> => sql`(
    SELECT ST_AsMVT(feature, ${layerName}, ${TILE_EXTENT})
    FROM ${sql.id(tableName)} AS feature
    WHERE geom IS NOT NULL
  )`;

  const { rows } = await sql<{ data: Buffer }>`
    WITH polygons AS MATERIALIZED (
      SELECT id, name, owner_class, access, area_m2, ${toTileGeometry(sql`geom`)} AS geom
      FROM (${selectPolygons(catalog, z, bounds)}) AS polygon
      -- LIMIT forces an index lookup. For a join, the planner overrates ST_Dump and scans the table.
      CROSS JOIN LATERAL (
        SELECT * FROM ${catalog.getTable('land_parcels')} WHERE id = polygon.parcel_id LIMIT 1
      ) AS parcel
      WHERE ST_Area(geom) >= ${minAreaPx2 * pixelSizeM ** 2}
    ),
    parcels AS (
      SELECT
        CASE WHEN area_m2 >= ${MIN_IDENTIFIED_AREA_PX2 * pixelSizeM ** 2} THEN id END AS id,
        owner_class,
        access,
        ST_CollectionExtract(ST_Collect(geom ORDER BY geom), 3) AS geom
      FROM polygons
      GROUP BY 1, owner_class, access
    ),
    designations AS (
      SELECT
        kind,
        name,
        ${toTileGeometry(sql`ST_Simplify(geom, ${DESIGNATION_TOLERANCE_PX * pixelSizeM})`)} AS geom
      FROM ${catalog.getTable('land_designation_lines')}
      WHERE geom && ${bounds} AND size >= ${minDesignationSizePx * pixelSizeM}
    ),
    label_candidates AS (
      SELECT name, owner_class, size, ${toTileGeometry(sql`geom`)} AS geom
      FROM ${catalog.getTable('land_labels')}
      WHERE geom && ${envelope} AND size >= ${MIN_LABELED_SIZE_PX * pixelSizeM}
      UNION ALL
      SELECT name, owner_class, 0, ST_SnapToGrid(ST_PointOnSurface(geom), 1)
      FROM polygons
      WHERE name IS NOT NULL AND ST_Area(geom) >= ${MIN_REPEATED_LABEL_SHARE * TILE_EXTENT ** 2}
    ),
    distinct_labels AS (
      SELECT DISTINCT ON (name) *
      FROM label_candidates
      ORDER BY name, owner_class IS NULL, size DESC
    ),
    labels AS (
      SELECT name, owner_class, row_number() OVER (ORDER BY size DESC)::integer AS rank, geom
      FROM distinct_labels
      ORDER BY rank
      LIMIT ${MAX_LABEL_COUNT}
    ),
    coverage AS (
      SELECT ST_Transform(ST_Collect(geom), 3857) AS geom
      FROM ${catalog.getTable('land_coverage')}
      WHERE geom && ST_Transform(${bounds}, 4326)
    ),
    covered_area AS (
      SELECT ${toTileGeometry(sql`geom`)} AS geom
      FROM coverage
    ),
    no_data AS (
      SELECT ${toTileGeometry(sql`coalesce(ST_Difference(${bounds}, geom), ${bounds})`)} AS geom
      FROM coverage
    )
    SELECT
      ${encodeLayer('parcels', LAND_LAYERS.parcel)}
      || ${encodeLayer('designations', LAND_LAYERS.designation)}
      || ${encodeLayer('labels', LAND_LAYERS.label)}
      || ${encodeLayer('covered_area', LAND_LAYERS.coverage)}
      || ${encodeLayer('no_data', LAND_LAYERS.noData)} AS data
  `.execute(database);
  return rows[0]?.data ?? Buffer.alloc(0);
}
