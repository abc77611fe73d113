import type {
  NearbyTrailsQuery,
  Trail,
  TrailDetail,
  TrailFilters,
  TrailListResponse,
  TrailsInBboxQuery,
} from '@lodgepole/core/api/trails';
import { toLatLon } from '@lodgepole/core/geo/coordinates';
import { sortTrails } from '@lodgepole/core/trails/sortTrails';
import { type RawBuilder, sql } from 'kysely';

import type { Catalog } from '../catalog/catalog';
import type { Database } from '../database/connection';
import { buildEnvelope } from '../database/envelope';
import { listTrailPhotos } from '../photos/photoIndex';
import {
  selectTrailDistanceM,
  toTrailSummary,
  TRAIL_SUMMARY_COLUMNS,
  type TrailSummaryRow,
} from './trailSummary';

type TrailRow = TrailSummaryRow & Pick<Trail, 'geometry' | 'viaNames'> & { hasTrailhead: boolean };

const TRAIL_COLUMNS = sql`${TRAIL_SUMMARY_COLUMNS}, trails.has_trailhead, trails.via_names`;

function toTrail(catalog: Catalog, row: TrailRow): Trail {
  const { geometry, viaNames, hasTrailhead, ...summaryRow } = row;
  const [start] = geometry.coordinates;
  const trailhead = hasTrailhead && start ? toLatLon(start) : null;
  return { ...toTrailSummary(catalog, summaryRow), geometry, trailhead, viaNames };
}

/** `rows` holds one row more than `limit` if more trails match. */
function toTrailList(catalog: Catalog, rows: TrailRow[], limit: number): TrailListResponse {
  const trails = rows.slice(0, limit).map((row) => toTrail(catalog, row));
  return { trails, isTruncated: rows.length > limit };
}

function buildFilterCondition(filters: TrailFilters): RawBuilder<unknown> {
  const { difficulty, routeType, minLengthM, maxLengthM, minGainM, maxGainM } = filters;
  const conditions = [sql`true`];
  if (difficulty) conditions.push(sql`difficulty = ANY (${difficulty})`);
  if (routeType) conditions.push(sql`route_type = ANY (${routeType})`);
  if (minLengthM !== undefined) conditions.push(sql`length_m >= ${minLengthM}`);
  if (maxLengthM !== undefined) conditions.push(sql`length_m <= ${maxLengthM}`);
  if (minGainM !== undefined) conditions.push(sql`gain_m >= ${minGainM}`);
  if (maxGainM !== undefined) conditions.push(sql`gain_m <= ${maxGainM}`);
  return sql.join(conditions, sql` AND `);
}

export async function findTrail(
  database: Database,
  catalog: Catalog,
  trailId: string,
): Promise<Omit<TrailDetail, 'reports'> | null> {
  const { rows } = await sql<TrailRow & Pick<TrailDetail, 'elevationProfile'>>`
    SELECT ${TRAIL_COLUMNS}, ST_AsGeoJSON(geom)::json AS geometry, elevation_profile
    FROM ${catalog.getTable('trails')}
    WHERE id = ${trailId}
  `.execute(database);
  if (!rows[0]) return null;
  const { elevationProfile, ...row } = rows[0];
  return { ...toTrail(catalog, row), elevationProfile, photos: listTrailPhotos(catalog, trailId) };
}

async function selectTrailsInBbox(
  database: Database,
  catalog: Catalog,
  { bbox, limit, ...filters }: TrailsInBboxQuery,
  order: RawBuilder<unknown>,
): Promise<TrailListResponse> {
  const { rows } = await sql<TrailRow>`
    SELECT ${TRAIL_COLUMNS}, ST_AsGeoJSON(simplified_geom)::json AS geometry
    FROM ${catalog.getTable('trails')}
    -- ST_Envelope turns a box without area into a valid point or line.
    WHERE ST_Intersects(geom, ST_Envelope(${buildEnvelope(bbox)}))
      AND ${buildFilterCondition(filters)}
    ORDER BY ${order}, id
    LIMIT ${limit + 1}
  `.execute(database);
  return toTrailList(catalog, rows, limit);
}

/** The trails whose line enters `bbox`, longest first. */
export function listTrailsInBbox(
  database: Database,
  catalog: Catalog,
  query: TrailsInBboxQuery,
): Promise<TrailListResponse> {
  return selectTrailsInBbox(database, catalog, query, sql`length_m DESC`);
}

/**
 * Prefers, in this order: trails inside the park or forest `areaName` if there is one, round trips
 * with a known trailhead and gain, and lengths close to `targetLengthM`.
 */
export async function listTrailsByFit(
  database: Database,
  catalog: Catalog,
  { areaName, targetLengthM }: { areaName: string; targetLengthM: number },
  query: TrailsInBboxQuery,
): Promise<Trail[]> {
  const areaGeometry = sql`(
    SELECT geom
    FROM ${catalog.getTable('named_areas')} AS area
    WHERE area.name = ${areaName} AND area.geom && ${buildEnvelope(query.bbox)}
    ORDER BY ST_Area(area.geom) DESC
    LIMIT 1
  )`;
  const order = sql`
    ST_Intersects(${areaGeometry}, trails.centroid) DESC,
    has_trailhead DESC,
    route_type = 'point_to_point',
    gain_m IS NULL,
    abs(length_m - ${targetLengthM})
  `;
  const { trails } = await selectTrailsInBbox(database, catalog, query, order);
  return trails;
}

/** The trails whose line passes nearest to the point. */
export async function listNearbyTrails(
  database: Database,
  catalog: Catalog,
  { lat, lon, sort, limit, ...filters }: NearbyTrailsQuery,
): Promise<TrailListResponse> {
  const point = sql`ST_Point(${lon}, ${lat}, 4326)`;
  const { rows } = await sql<TrailRow>`
    WITH nearest_trails AS (
      SELECT *
      FROM ${catalog.getTable('trails')}
      WHERE ${buildFilterCondition(filters)}
      ORDER BY mercator_geom <-> ST_Transform(${point}, 3857)
      LIMIT ${limit + 1}
    )
    SELECT
      ${TRAIL_COLUMNS},
      ST_AsGeoJSON(simplified_geom)::json AS geometry,
      ${selectTrailDistanceM({ lat, lon })} AS distance_m
    FROM nearest_trails AS trails
    -- Hikes that share an approach are equally near, and the one that stays nearest leads.
    ORDER BY distance_m, ST_Distance(trails.centroid, ${point}), id
  `.execute(database);
  const { trails, isTruncated } = toTrailList(catalog, rows, limit);
  return { trails: sortTrails(trails, sort), isTruncated };
}
