import { formatCount } from '@lodgepole/core/units/quantity';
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

/** Some converters write a hole as a polygon of its own, which would fill in an inholding. */
async function subtractNestedPolygons(database: Database): Promise<void> {
  await sql`
    WITH candidates AS MATERIALIZED (
      SELECT shell.id AS shell_id, shell.geom AS shell_geom, hole.id AS hole_id, hole.geom
      FROM land_polygons AS shell
      JOIN land_records ON land_records.id = shell.record_id
      JOIN land_polygons AS hole
        ON hole.record_id = shell.record_id
        AND hole.envelope @ shell.envelope
        AND NOT hole.envelope ~= shell.envelope
      WHERE ownership IS NOT NULL AND NOT is_merged
      -- In this order ST_Contains indexes each shell once.
      ORDER BY shell.id
    ),
    holes AS (
      SELECT * FROM candidates WHERE ST_Contains(shell_geom, ST_PointOnSurface(geom))
    ),
    deleted AS (
      DELETE FROM land_polygons
      WHERE id IN (SELECT shell_id FROM holes UNION SELECT hole_id FROM holes)
      RETURNING id, record_id, geom
    )
    INSERT INTO land_polygons (record_id, geom)
    SELECT record_id, (ST_Dump(ST_Difference(deleted.geom, ST_Union(holes.geom)))).geom
    FROM deleted
    JOIN holes ON shell_id = deleted.id
    WHERE deleted.id NOT IN (SELECT hole_id FROM holes)
    GROUP BY record_id, deleted.geom
  `.execute(database);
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
  const repairCounts = await repairInvalidPolygons(database);
  for (const { datasetIndex, repairedCount, collapsedCount } of repairCounts) {
    const id = datasets[datasetIndex]?.id;
    if (repairedCount > 0) {
      progress.reportWarning(`${id}: repaired ${formatCount(repairedCount, 'invalid polygon')}`);
    }
    if (collapsedCount > 0) {
      progress.reportWarning(
        `${id}: skipped ${formatCount(collapsedCount, 'polygon')} without area`,
      );
    }
  }
  await sql`
    CREATE INDEX ON land_polygons USING gist (envelope);
    CREATE INDEX ON land_polygons (record_id);
    ANALYZE land_polygons (id, record_id, envelope), land_records;
  `.execute(database);
  await subtractNestedPolygons(database);
  await mergeAdjacentPolygons(database);
  await sql`
    UPDATE land_records
    SET area_m2 = (
      SELECT sum(ST_Area(geom::geography))
      FROM land_polygons
      WHERE record_id = land_records.id
    )
  `.execute(database);
}
