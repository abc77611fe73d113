import { gzipSync } from 'node:zlib';

import type { Difficulty } from '@lodgepole/core/api/trails';
import type { Bbox, LineString } from '@lodgepole/core/geo/coordinates';
import { getTileBbox, iterateTiles, listChildTiles, type TileId } from '@lodgepole/core/geo/tiles';
import { BASEMAP_LAYERS, BASEMAP_SOURCE } from '@lodgepole/core/map/tileSources';
import { formatCount } from '@lodgepole/core/units/quantity';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { sumBy, uniqBy } from 'es-toolkit';
import type { Feature } from 'geojson';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { buildEnvelope } from '../../database/envelope';
import type { MbtilesWriter } from '../../tiles/mbtiles';
import type { TileFeature } from '../../tiles/vectorTile';
import { TRAIL_TILESET } from '../../trails/trailTileset';
import type { ImportStage } from '../stage';

/** Half a meter at the last zoom, whose tiles are enlarged for all closer views. */
const TILE_EXTENT = 8192;
/** Both in tile units, of which a pixel has 16. The last zoom is not simplified. */
const TILE_BUFFER = 128;
const TILE_TOLERANCE = 6;
/** Wider than the buffer of a tile of the first zoom. */
const BUFFER_DEG = 0.05;

/** A trail this long shows from the first zoom. Each further zoom halves the length. */
const FIRST_ZOOM_TRAIL_LENGTH_M = 16_000;
/** From this zoom, every path shows. */
const ALL_PATHS_ZOOM = 11;

type LineProperties = { minZoom: number; id?: string; name?: string; difficulty?: Difficulty };

export const trailTilesStage: ImportStage = {
  title: 'Trail tiles',
  version: 2,
  async run({ catalog, database, progress }) {
    await stageMapLines(database);
    const rootTiles = await listRootTiles(database);
    let tileCount = 0;
    await TRAIL_TILESET.write(catalog, async (writer) => {
      for (const [index, rootTile] of rootTiles.entries()) {
        progress.setStatus(`area ${index + 1} of ${rootTiles.length}`);
        tileCount += writePyramid(writer, await readTileIndex(database, rootTile), rootTile);
      }
    });
    await sql`DROP TABLE staged_map_lines`.execute(database);
    return `${formatCount(tileCount, 'tile')}`;
  },
};

/** Joins the edges of each trail into long lines, so that its name fits along them. */
async function stageMapLines(database: Database): Promise<void> {
  await sql`
    CREATE UNLOGGED TABLE staged_map_lines AS
    WITH merged_edges AS (
      SELECT trail_id, sum(length_m) AS length_m, ST_LineMerge(ST_Collect(geom ORDER BY id)) AS geom
      FROM trail_edges AS edges
      WHERE trail_id IS NOT NULL
        OR kind <> 'track'
        -- The detailed basemap draws its own tracks.
        OR NOT EXISTS (
          SELECT FROM basemap_coverage AS coverage WHERE ST_Covers(coverage.geom, edges.geom)
        )
      GROUP BY component_id, trail_id
    )
    SELECT
      jsonb_strip_nulls(jsonb_build_object(
        'id', trails.id,
        'name', trails.name,
        'difficulty', trails.difficulty,
        'minZoom', least(${sql.lit(ALL_PATHS_ZOOM)}, CASE WHEN trail_id IS NOT NULL THEN
          ${sql.lit(BASEMAP_SOURCE.minZoom)}
            + ceil(ln(${sql.lit(FIRST_ZOOM_TRAIL_LENGTH_M)} / merged_edges.length_m) / ln(2))
        END)
      )) AS properties,
      (ST_Dump(merged_edges.geom)).geom
    FROM merged_edges
    LEFT JOIN trails ON trails.id = trail_id;

    CREATE INDEX ON staged_map_lines USING gist (geom);
    ANALYZE staged_map_lines;
  `.execute(database);
}

/** The tiles of the first zoom that may hold a line. */
async function listRootTiles(database: Database): Promise<TileId[]> {
  const { rows } = await sql<{ bbox: Bbox }>`
    SELECT DISTINCT
      ARRAY[floor(ST_XMin(geom)), floor(ST_YMin(geom)), ceil(ST_XMax(geom)), ceil(ST_YMax(geom))] AS bbox
    FROM staged_map_lines
    ORDER BY bbox
  `.execute(database);
  const tiles = rows.flatMap(({ bbox }) => [...iterateTiles(bbox, BASEMAP_SOURCE.minZoom)]);
  return uniqBy(tiles, ({ x, y }) => `${x}/${y}`);
}

async function readTileIndex(database: Database, rootTile: TileId): Promise<GeoJSONVT> {
  const { rows: features } = await sql<Feature<LineString, LineProperties>>`
    SELECT 'Feature' AS type, properties, ST_AsGeoJSON(geom)::json AS geometry
    FROM staged_map_lines
    WHERE geom && ST_Expand(${buildEnvelope(getTileBbox(rootTile))}, ${BUFFER_DEG})
  `.execute(database);
  return new GeoJSONVT(
    { type: 'FeatureCollection', features },
    {
      maxZoom: BASEMAP_SOURCE.maxZoom,
      extent: TILE_EXTENT,
      buffer: TILE_BUFFER,
      tolerance: TILE_TOLERANCE,
    },
  );
}

/** Writes `tile` and its descendants, and returns how many of them are not empty. */
function writePyramid(writer: MbtilesWriter, index: GeoJSONVT, tile: TileId): number {
  const slice = index.getTile(tile.z, tile.x, tile.y);
  // numPoints also counts the lines that are too short to draw at this zoom.
  if (!slice?.numPoints) return 0;

  const sliceFeatures: TileFeature[] = slice.features;
  const features = sliceFeatures.flatMap((feature): TileFeature[] => {
    const { minZoom, ...tags } = feature.tags as LineProperties;
    return minZoom <= tile.z ? [{ ...feature, tags }] : [];
  });
  const isEmpty = features.length === 0;
  if (!isEmpty) writer.writeTile(tile, encodeTrailTile(features));

  const childTiles = tile.z < BASEMAP_SOURCE.maxZoom ? listChildTiles(tile) : [];
  return (isEmpty ? 0 : 1) + sumBy(childTiles, (child) => writePyramid(writer, index, child));
}

/** Synchronous: for a tile of a few hundred bytes, the thread pool costs more than it saves. */
function encodeTrailTile(features: TileFeature[]): Buffer {
  const layers = { [BASEMAP_LAYERS.trail]: { features } };
  return gzipSync(fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT }));
}
