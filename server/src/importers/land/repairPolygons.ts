import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import type { ImportContext } from '../stage';

/** About 0.5 m: closes the cracks that rounding leaves between adjacent tracts. */
const MERGE_TOLERANCE_DEG = 0.000005;

interface RepairCounts {
  datasetIndex: number;
  repairedCount: number;
  collapsedCount: number;
}

/** A polygon wider than half the globe has vertices on both sides of the antimeridian. */
async function splitAtAntimeridian(database: Database): Promise<void> {
  await sql`
    WITH crossing AS (
      DELETE FROM land_polygons
      WHERE ST_XMax(geom) - ST_XMin(geom) > 180
      RETURNING record_id, ST_MakeValid(ST_ShiftLongitude(geom), 'method=structure') AS geom
    )
    INSERT INTO land_polygons (record_id, geom)
    SELECT record_id, (ST_Dump(ST_WrapX(geom, 180, -360))).geom
    FROM crossing
  `.execute(database);
}

/** The `structure` method subtracts every hole, where the default would fill overlapping ones. */
async function repairInvalidPolygons(database: Database): Promise<RepairCounts[]> {
  const { rows } = await sql<RepairCounts>`
    WITH repaired AS (
      DELETE FROM land_polygons
      WHERE NOT ST_IsValid(geom, 0)
      RETURNING record_id, ST_MakeValid(geom, 'method=structure keepcollapsed=false') AS geom
    ),
    inserted AS (
      INSERT INTO land_polygons (record_id, geom)
      SELECT record_id, (ST_Dump(geom)).geom FROM repaired
    )
    SELECT
      dataset_index,
      count(*) FILTER (WHERE NOT ST_IsEmpty(geom))::integer AS repaired_count,
      count(*) FILTER (WHERE ST_IsEmpty(geom))::integer AS collapsed_count
    FROM repaired
    JOIN land_records ON land_records.id = record_id
    GROUP BY dataset_index
    ORDER BY dataset_index
  `.execute(database);
  return rows;
}

async function mergeAdjacentPolygons(database: Database): Promise<void> {
  await sql`
    WITH parts AS (
      DELETE FROM land_polygons
      WHERE record_id IN (SELECT id FROM land_records WHERE is_merged)
      RETURNING record_id, ST_Buffer(geom, ${MERGE_TOLERANCE_DEG}, 'join=mitre') AS geom
    )
    INSERT INTO land_polygons (record_id, geom)
    SELECT
      record_id,
      (ST_Dump(ST_Buffer(ST_Union(geom), ${-MERGE_TOLERANCE_DEG}, 'join=mitre'))).geom
    FROM parts
    GROUP BY record_id
  `.execute(database);
}

/** Leaves `land_polygons` valid and indexed, and each record with its area. */
export async function repairPolygons({
  database,
  datasets,
  progress,
}: ImportContext): Promise<void> {
  progress.setStatus('repairing geometry');
  await splitAtAntimeridian(database);
  for (const { datasetIndex, repairedCount, collapsedCount } of await repairInvalidPolygons(
    database,
  )) {
    const id = datasets[datasetIndex]?.id;
    if (repairedCount > 0)
      progress.reportWarning(`${id}: repaired ${repairedCount} invalid polygon(s)`);
    if (collapsedCount > 0)
      progress.reportWarning(`${id}: skipped ${collapsedCount} polygon(s) without area`);
  }
  await mergeAdjacentPolygons(database);
  await sql`
    CREATE INDEX ON land_polygons USING gist (geom);
    CREATE INDEX ON land_polygons (record_id);
    ANALYZE land_polygons;

    UPDATE land_records
    SET area_m2 = (
      SELECT sum(ST_Area(geom::geography))
      FROM land_polygons
      WHERE record_id = land_records.id
    );
    ANALYZE land_records;
  `.execute(database);
}
