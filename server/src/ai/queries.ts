import type { Place } from '@lodgepole/core/api/search';
import { expandBbox, getBbox, getBboxAround } from '@lodgepole/core/geo/bbox';
import type { LatLon, Position } from '@lodgepole/core/geo/coordinates';
import { sql } from 'kysely';

import { buildEnvelope } from '../database/envelope';
import type { AiDependencies } from './aiDependencies';

export type NearbyPlace = Place & { distanceM: number };

/** About an hour's walk. */
const POINT_SEARCH = { radiusM: 5000, limit: 15 };
/** A lake's point is its center, which can be a few hundred meters from the shore trail. */
const LINE_SEARCH = { radiusM: 400, limit: 8 };

const PLACE_COLUMNS = sql`id, name, kind, state, elevation_m, ST_Y(geom) AS lat, ST_X(geom) AS lon`;

/** The point of a park or forest is an arbitrary one inside it, so its distance means nothing. */
const IS_POINT_FEATURE = sql`bbox IS NULL`;

/** The places around `origin`, nearest first. */
export async function listNearbyPlaces(
  { database, catalog }: AiDependencies,
  origin: LatLon,
): Promise<NearbyPlace[]> {
  const { radiusM, limit } = POINT_SEARCH;
  const { rows } = await sql<NearbyPlace>`
    SELECT ${PLACE_COLUMNS}, distance_m
    FROM ${catalog.getTable('places')}
    CROSS JOIN ST_DistanceSphere(geom, ST_Point(${origin.lon}, ${origin.lat}, 4326)) AS distance_m
    WHERE geom && ${buildEnvelope(getBboxAround(origin, radiusM))}
      AND distance_m <= ${radiusM}
      AND ${IS_POINT_FEATURE}
    ORDER BY distance_m, id
    LIMIT ${limit}
  `.execute(database);
  return rows;
}

/** The most prominent places near a line, in the order in which it passes them. */
export async function listPlacesAlongLine(
  { database, catalog }: AiDependencies,
  positions: Position[],
): Promise<Place[]> {
  if (positions.length < 2) return [];
  const { radiusM, limit } = LINE_SEARCH;
  const lineJson = JSON.stringify({ type: 'LineString', coordinates: positions });
  const searchBbox = expandBbox(getBbox(positions), radiusM);
  const { rows } = await sql<Place>`
    WITH passed_places AS (
      SELECT places.*, ST_LineLocatePoint(line, geom) AS line_fraction
      FROM ${catalog.getTable('places')}, ST_GeomFromGeoJSON(${lineJson}::text) AS line
      WHERE geom && ${buildEnvelope(searchBbox)}
        AND ST_DWithin(geom::geography, line::geography, ${radiusM}, false)
        AND ${IS_POINT_FEATURE}
      ORDER BY prominence DESC, id
      LIMIT ${limit}
    )
    SELECT ${PLACE_COLUMNS} FROM passed_places ORDER BY line_fraction, id
  `.execute(database);
  return rows;
}
