import { bboxParameterSchema } from '@lodgepole/core/api/queryParameters';
import { intersectBboxes } from '@lodgepole/core/geo/bbox';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { getAncestorTile, getTileBbox, ROOT_TILE, type TileId } from '@lodgepole/core/geo/tiles';
import { geoJSONToTile } from '@maplibre/geojson-vt';
import { uniqBy } from 'es-toolkit';
import type { MultiPolygon } from 'geojson';
import { sql } from 'kysely';

import { buildEnvelope } from '../../database/envelope';
import type { MbtilesReader } from '../../tiles/mbtiles';
import type { TileFeature } from '../../tiles/vectorTile';
import type { ImportContext } from '../stage';
import { getTileExtent } from './convertTile';

/** Cells about 15 km wide: even in a desert, one that the extract covers has some feature. */
const CELL_ZOOM = 11;

/** An extract of one state spills into its neighbors along roads and lakes, far below this share. */
const MIN_COVERED_STATE_SHARE = 0.5;

export type Coverage = MultiPolygon & { bbox: Bbox };

/**
 * Adds the area that `source` really covers to `basemap_coverage`, less that of earlier files, and
 * returns it. The `bounds` in its metadata are only a box around that area.
 */
export async function insertCoverage(
  { database, bbox }: ImportContext,
  source: MbtilesReader,
  detailTiles: TileId[],
): Promise<Coverage | null> {
  const bounds =
    bboxParameterSchema.safeParse(source.readMetadata('bounds')).data ?? getTileBbox(ROOT_TILE);
  const clipBbox = intersectBboxes(bounds, bbox ?? bounds);
  if (!clipBbox) return null;
  const cells = uniqBy(
    detailTiles.map((tile) => getAncestorTile(tile, Math.min(tile.z, CELL_ZOOM))),
    ({ x, y }) => `${x}/${y}`,
  );
  const { rows } = await sql<{ coverage: Coverage }>`
    WITH bounds AS (
      SELECT ${buildEnvelope(bounds)} AS geom
    ),
    cells AS (
      SELECT ST_Union(ST_Transform(ST_TileEnvelope(z, x, y), 4326)) AS geom
      FROM json_to_recordset(${JSON.stringify(cells)}) AS cell (z integer, x integer, y integer)
    ),
    uncovered_states AS (
      SELECT coalesce(ST_Union(states.geom), 'SRID=4326;POLYGON EMPTY') AS geom
      FROM states, bounds, cells, ST_Intersection(states.geom, bounds.geom) AS part
      WHERE states.geom && bounds.geom
        AND ST_Area(ST_Intersection(part, cells.geom)) < ${MIN_COVERED_STATE_SHARE} * ST_Area(part)
    ),
    earlier_coverage AS (
      SELECT coalesce(ST_Union(geom), 'SRID=4326;POLYGON EMPTY') AS geom FROM basemap_coverage
    ),
    covered AS (
      SELECT ST_CollectionExtract(
        ST_Difference(
          ST_Intersection(cells.geom, ${buildEnvelope(clipBbox)}),
          ST_Union(uncovered_states.geom, earlier_coverage.geom)
        ),
        3
      ) AS geom
      FROM cells, uncovered_states, earlier_coverage
    )
    INSERT INTO basemap_coverage (geom)
    SELECT ST_Multi(geom) FROM covered WHERE NOT ST_IsEmpty(geom)
    -- Option 1 adds the bbox member.
    RETURNING ST_AsGeoJSON(geom, options => 1)::json AS coverage
  `.execute(database);
  return rows[0]?.coverage ?? null;
}

/** Empty when `coverage` does not reach `tile`. */
export function clipCoverage(coverage: Coverage, tile: TileId): TileFeature[] {
  const options = { extent: getTileExtent(tile), clip: true };
  return geoJSONToTile(coverage, tile.z, tile.x, tile.y, options).features;
}
