import type { LineString } from '@lodgepole/core/geo/coordinates';
import { measureLine } from '@lodgepole/core/geo/measuredLine';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { getNameKey } from './names/nameKey';
import type { NetworkLine } from './network/networkLine';

/** Lines whose bounding boxes are farther apart can neither meet nor repeat each other. */
const CLUSTER_DISTANCE_DEG = 0.005;

/** Bounds the import's memory. A batch exceeds it only to keep a cluster whole. */
const BATCH_VERTEX_COUNT = 100_000;

/** Half a meter, which is below the accuracy of every source and removes many vertices. */
const SIMPLIFY_TOLERANCE_DEG = 0.000005;

type LineRow = Omit<NetworkLine, 'nameKey' | 'positions' | 'distancesM' | 'lengthM'> & {
  geometry: LineString;
};

/**
 * Joins the staged paths of each source and name end to end into `staged_lines`, and divides
 * them into batches that do not touch each other. Returns the batch indexes.
 */
export async function stageLines(database: Database): Promise<number[]> {
  await sql`
    CREATE UNLOGGED TABLE staged_lines AS
    WITH paths AS (
      -- A line and its exact copy would be joined into a false loop.
      SELECT DISTINCT ON (source_rank, name, md5(ST_AsBinary(ST_Normalize(geom)))) *
      FROM staged_features
      WHERE type = 'line' AND ST_Length(geom) > 0
      ORDER BY source_rank, name, md5(ST_AsBinary(ST_Normalize(geom))), id
    ),
    clustered_paths AS (
      SELECT
        id,
        ST_NPoints(geom) AS vertex_count,
        ST_ClusterDBSCAN(ST_Envelope(geom), ${sql.lit(CLUSTER_DISTANCE_DEG)}, 1) OVER () AS cluster_id
      FROM paths
    ),
    batches AS (
      SELECT
        cluster_id,
        (sum(sum(vertex_count)) OVER (ORDER BY min(id)))::bigint / ${sql.lit(BATCH_VERTEX_COUNT)} AS batch_index
      FROM clustered_paths
      GROUP BY cluster_id
    )
    SELECT
      batch_index::integer,
      source_rank,
      precision_m,
      kind,
      name,
      trail_number,
      sum(length_factor * ST_Length(geom)) / sum(ST_Length(geom)) AS length_factor,
      (ST_Dump(ST_LineMerge(ST_Collect(geom ORDER BY id)))).geom
    FROM paths
    JOIN clustered_paths USING (id)
    JOIN batches USING (cluster_id)
    GROUP BY batch_index, cluster_id, source_rank, precision_m, kind, name, trail_number;

    CREATE INDEX ON staged_lines (batch_index);
    ANALYZE staged_lines;
  `.execute(database);

  const { rows } = await sql<{ batchIndex: number }>`
    SELECT DISTINCT batch_index FROM staged_lines ORDER BY batch_index
  `.execute(database);
  return rows.map(({ batchIndex }) => batchIndex);
}

/** In order of precedence: by source, named before unnamed, and long before short. */
export async function readBatchLines(
  database: Database,
  batchIndex: number,
): Promise<NetworkLine[]> {
  const { rows } = await sql<LineRow>`
    SELECT
      source_rank,
      precision_m,
      kind,
      name,
      trail_number,
      length_factor,
      EXISTS (
        SELECT FROM staged_road_coverage AS coverage WHERE ST_Covers(coverage.geom, lines.geom)
      ) AS has_road_data,
      ST_AsGeoJSON(ST_Simplify(geom, ${SIMPLIFY_TOLERANCE_DEG}, true))::json AS geometry
    FROM staged_lines AS lines
    WHERE batch_index = ${batchIndex}
    ORDER BY source_rank, name IS NULL, ST_Length(geom) DESC, name, geom
  `.execute(database);
  return rows.map(({ geometry, ...row }) => ({
    ...row,
    ...measureLine(geometry.coordinates),
    nameKey: row.name === null ? null : getNameKey(row.name),
  }));
}
