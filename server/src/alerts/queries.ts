import { FIRE_TRAIL_MARGIN_M } from '@lodgepole/core/alerts/feeds';
import { getGuidance } from '@lodgepole/core/alerts/guidance/getGuidance';
import {
  type Alert,
  type AlertsResponse,
  type FeedId,
  feedIdSchema,
} from '@lodgepole/core/api/alerts';
import type { Bbox, LatLon } from '@lodgepole/core/geo/coordinates';
import { type RawBuilder, sql } from 'kysely';

import type { Catalog } from '../catalog/catalog';
import type { Database } from '../database/connection';
import { buildEnvelope } from '../database/envelope';
import type { ServerDependencies } from '../dependencies';
import type { AlertProperties } from './feeds/feed';
import { getToleranceDeg, MIN_TOLERANCE_DEG } from './outlineLevels';

/** More than the whole country has on a busy summer day. */
const MAX_ALERT_COUNT = 1000;

type QueryDependencies = Pick<ServerDependencies, 'database' | 'getNow'>;

interface StoredAlert extends Omit<Alert, 'area'> {
  /** `area` as GeoJSON text. Parsing and rewriting it would cost more than the query. */
  areaJson: string;
}

export interface AlertList extends Omit<AlertsResponse, 'alerts'> {
  alerts: StoredAlert[];
}

interface AlertRow extends Pick<StoredAlert, 'id' | 'feed' | 'areaJson' | 'labelPosition'> {
  properties: AlertProperties;
  trailDistanceM: number | null;
}

async function listFeedStatuses(database: Database): Promise<AlertsResponse['feeds']> {
  const { rows } = await sql<{ id: FeedId; succeededAt: Date }>`
    SELECT id, succeeded_at FROM alert_feeds
  `.execute(database);
  return feedIdSchema.options.map((id) => ({
    id,
    succeededAt: rows.find((row) => row.id === id)?.succeededAt.toISOString() ?? null,
  }));
}

function toAlert({ properties, trailDistanceM, ...row }: AlertRow): StoredAlert {
  return {
    ...row,
    ...properties,
    guidance: getGuidance(properties),
    trailDistanceM: trailDistanceM ?? undefined,
  };
}

/** `matches` selects one row of `(alert_id, trail_distance_m)` per alert. */
async function listMatchingAlerts(
  { database, getNow }: QueryDependencies,
  matches: RawBuilder<unknown>,
  toleranceDeg: number,
): Promise<AlertList> {
  const now = getNow();
  // Read first, so that a concurrent ingestion cannot make old alerts look current.
  const feeds = await listFeedStatuses(database);
  const { rows } = await sql<AlertRow>`
    WITH matches (alert_id, trail_distance_m) AS (${matches})
    SELECT
      id,
      feed_id AS feed,
      properties,
      trail_distance_m,
      json_build_array(ST_X(label_point), ST_Y(label_point)) AS label_position,
      (
        SELECT geojson::text
        FROM alert_outlines AS outline
        WHERE outline.alert_id = alerts.id AND tolerance_deg >= ${toleranceDeg}
        ORDER BY tolerance_deg
        LIMIT 1
      ) AS area_json
    FROM matches
    JOIN alerts ON alerts.id = matches.alert_id
    WHERE expires_at IS NULL OR expires_at > ${now}
    ORDER BY severity_rank, id
    LIMIT ${MAX_ALERT_COUNT + 1}
  `.execute(database);
  return {
    alerts: rows.slice(0, MAX_ALERT_COUNT).map(toAlert),
    isTruncated: rows.length > MAX_ALERT_COUNT,
    feeds,
    serverTime: now.toISOString(),
  };
}

export function listAlertsInBbox(
  dependencies: QueryDependencies,
  bbox: Bbox,
  feedIds: FeedId[] = feedIdSchema.options,
): Promise<AlertList> {
  const envelope = buildEnvelope(bbox);
  const matches = sql`
    SELECT DISTINCT alert_id, NULL
    FROM alert_pieces AS piece
    JOIN alerts ON alerts.id = piece.alert_id
    WHERE feed_id = ANY(${feedIds})
      AND piece.geom && ${envelope}
      -- Only a piece on the edge of the bbox needs the exact test.
      AND (piece.geom @ ${envelope} OR ST_Intersects(piece.geom, ${envelope}))
  `;
  return listMatchingAlerts(dependencies, matches, getToleranceDeg(bbox));
}

export function listAlertsAtPoint(
  dependencies: QueryDependencies,
  { lat, lon }: LatLon,
): Promise<AlertList> {
  const matches = sql`
    SELECT DISTINCT alert_id, NULL
    FROM alert_pieces
    WHERE ST_Intersects(geom, ST_SetSRID(ST_MakePoint(${lon}, ${lat}), 4326))
  `;
  return listMatchingAlerts(dependencies, matches, MIN_TOLERANCE_DEG);
}

/** The alerts that touch a trail, and the fires within FIRE_TRAIL_MARGIN_M of it. */
export function listTrailAlerts(
  dependencies: QueryDependencies,
  catalog: Catalog,
  trailId: string,
): Promise<AlertList> {
  const matches = sql`
    WITH trail AS MATERIALIZED (
      SELECT
        geom,
        ST_Buffer(ST_Envelope(geom)::geography, ${FIRE_TRAIL_MARGIN_M})::geometry AS surroundings
      FROM ${catalog.getTable('trails')}
      WHERE id = ${trailId}
    ),
    distances AS (
      SELECT
        alert_id,
        CASE
          WHEN ST_Intersects(piece.geom, trail.geom) THEN 0
          WHEN feed_id = 'wfigs' THEN ST_Distance(piece.geom::geography, trail.geom::geography)
        END AS distance_m
      FROM trail
      JOIN alert_pieces AS piece ON piece.geom && trail.surroundings
      JOIN alerts ON alerts.id = piece.alert_id
    )
    SELECT alert_id, min(distance_m)
    FROM distances
    GROUP BY alert_id
    HAVING min(distance_m) <= ${FIRE_TRAIL_MARGIN_M}
  `;
  return listMatchingAlerts(dependencies, matches, MIN_TOLERANCE_DEG);
}

/** The list is empty once the alert has expired, or has been canceled or replaced. */
export function listAlertsById(
  dependencies: QueryDependencies,
  alertId: string,
): Promise<AlertList> {
  return listMatchingAlerts(dependencies, sql`SELECT ${alertId}::text, NULL`, MIN_TOLERANCE_DEG);
}
