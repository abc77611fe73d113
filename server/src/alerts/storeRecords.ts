import { createHash } from 'node:crypto';

import { type FeedId, severitySchema } from '@lodgepole/core/api/alerts';
import { uniqBy } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';

import type { Catalog } from '../catalog/catalog';
import type { Database } from '../database/connection';
import type { ServerDependencies } from '../dependencies';
import type { FeedRecord } from './feeds/feed';
import { MAX_TOLERANCE_DEG, TOLERANCES_DEG } from './outlineLevels';

/** Limits one alert to about 80 kB in a response. A larger outline is served at a coarser level. */
const MAX_OUTLINE_VERTEX_COUNT = 4000;
const MAX_PIECE_VERTEX_COUNT = 256;

interface AlertRow extends FeedRecord {
  id: string;
  feedId: FeedId;
  fingerprint: string;
}

function computeHash(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 16);
}

/** A `JSON.stringify` replacer: jsonb rejects NUL and lone surrogates. */
function removeInvalidCharacters(_key: string, value: unknown): unknown {
  return typeof value === 'string'
    ? value.replaceAll('\0', '').replace(/\p{Surrogate}/gu, '')
    : value;
}

function selectSourcePolygons(catalog: Catalog, area: FeedRecord['area']): RawBuilder<unknown> {
  if ('zoneKeys' in area) {
    return sql`SELECT geom FROM ${catalog.getTable('alert_zones')} WHERE key = ANY(${area.zoneKeys})`;
  }
  return sql`
    SELECT ST_GeomFromGeoJSON(polygon) AS geom
    FROM json_array_elements(${JSON.stringify(area.polygons)}) AS polygon
  `;
}

/** Returns false, and inserts nothing, when the row's area is empty. */
async function insertAlert(database: Database, catalog: Catalog, row: AlertRow): Promise<boolean> {
  const { properties } = row;
  const { rows } = await sql`
    WITH sources AS (${selectSourcePolygons(catalog, row.area)}),
    repaired AS (
      SELECT ST_CollectionExtract(ST_MakeValid(ST_Force2D(geom), 'method=structure'), 3) AS geom
      FROM sources
    ),
    merged AS (SELECT ST_Multi(ST_Union(geom)) AS geom FROM repaired)
    INSERT INTO alerts
      (id, feed_id, fingerprint, severity_rank, expires_at, properties, label_point, geom)
    SELECT
      ${row.id},
      ${row.feedId},
      ${row.fingerprint},
      ${severitySchema.options.indexOf(properties.severity)},
      ${properties.expires},
      ${JSON.stringify(properties, removeInvalidCharacters)},
      ST_PointOnSurface(geom),
      geom
    FROM merged
    WHERE NOT ST_IsEmpty(geom)
    RETURNING id
  `.execute(database);
  return rows.length > 0;
}

async function insertPiecesAndOutlines(database: Database, alertIds: string[]): Promise<void> {
  await sql`
    INSERT INTO alert_pieces (alert_id, geom)
    SELECT id, ST_Subdivide(geom, ${MAX_PIECE_VERTEX_COUNT}) FROM alerts WHERE id = ANY(${alertIds})
  `.execute(database);
  await sql`
    WITH simplified AS MATERIALIZED (
      -- The tolerance is limited by the area's own size, so that a small fire keeps its shape.
      SELECT
        id,
        geom,
        tolerance_deg,
        ST_Simplify(geom, least(tolerance_deg, sqrt(ST_Area(geom)) / 10)) AS outline
      FROM alerts, unnest(${TOLERANCES_DEG}::double precision[]) AS tolerance_deg
      WHERE id = ANY(${alertIds})
    ),
    outlines AS (
      SELECT
        id,
        tolerance_deg,
        CASE WHEN ST_NPoints(outline) > 0 THEN outline ELSE ST_ConvexHull(geom) END AS outline
      FROM simplified
    )
    INSERT INTO alert_outlines (alert_id, tolerance_deg, geojson)
    SELECT id, tolerance_deg, ST_AsGeoJSON(ST_Multi(outline), 5)::json
    FROM outlines
    WHERE ST_NPoints(outline) <= ${MAX_OUTLINE_VERTEX_COUNT} OR tolerance_deg = ${MAX_TOLERANCE_DEG}
  `.execute(database);
}

/** Locks the feed's row until the commit. Returns false when a later fetch is already stored. */
async function recordSuccess(
  database: Database,
  feedId: FeedId,
  fetchedAt: Date,
): Promise<boolean> {
  const { rows } = await sql`
    INSERT INTO alert_feeds (id, succeeded_at) VALUES (${feedId}, ${fetchedAt})
    ON CONFLICT (id) DO UPDATE SET succeeded_at = excluded.succeeded_at
    WHERE alert_feeds.succeeded_at <= excluded.succeeded_at
    RETURNING id
  `.execute(database);
  return rows.length > 0;
}

/** Deletes the feed's alerts that differ from `rows`, and returns the ids of those that remain. */
async function deleteOutdatedAlerts(
  database: Database,
  feedId: FeedId,
  rows: AlertRow[],
): Promise<Set<string>> {
  const fingerprints = rows.map(({ fingerprint }) => fingerprint);
  await sql`
    DELETE FROM alerts WHERE feed_id = ${feedId} AND fingerprint <> ALL(${fingerprints})
  `.execute(database);
  const remaining = await sql<{ id: string }>`
    SELECT id FROM alerts WHERE feed_id = ${feedId}
  `.execute(database);
  return new Set(remaining.rows.map(({ id }) => id));
}

/** Replaces a feed's alerts in one transaction. Returns the sourceId of each record without an area. */
export async function storeRecords(
  { database, catalogs }: ServerDependencies,
  feedId: FeedId,
  records: FeedRecord[],
  fetchedAt: Date,
): Promise<string[]> {
  const catalog = await catalogs.getLive();
  const rows = uniqBy(records, ({ sourceId }) => sourceId).map((record) => ({
    ...record,
    id: `${feedId}-${computeHash(record.sourceId)}`,
    feedId,
    // An import can change the shape of a zone.
    fingerprint: computeHash([record, catalog.dataVersion]),
  }));

  return database.transaction().execute(async (transaction) => {
    if (!(await recordSuccess(transaction, feedId, fetchedAt))) return [];
    const storedIds = await deleteOutdatedAlerts(transaction, feedId, rows);
    const newRows = rows.filter(({ id }) => !storedIds.has(id));
    const unresolvedIds: string[] = [];
    for (const row of newRows) {
      if (!(await insertAlert(transaction, catalog, row))) unresolvedIds.push(row.sourceId);
    }
    await insertPiecesAndOutlines(
      transaction,
      newRows.map(({ id }) => id),
    );
    return unresolvedIds;
  });
}
