import type { TrailSummary } from '@lodgepole/core/api/trails';
import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { type RawBuilder, sql } from 'kysely';

import type { Catalog } from '../catalog/catalog';
import { listTrailPhotos } from '../photos/photoIndex';
import { RATING_COLUMNS } from '../ratings/queries';

/** Selects a `TrailSummaryRow` from a table or alias named `trails`. */
export const TRAIL_SUMMARY_COLUMNS = sql`
  trails.id,
  trails.name,
  trails.trail_number,
  trails.area_name,
  trails.state,
  trails.length_m,
  trails.gain_m,
  trails.difficulty,
  trails.route_type,
  trails.bbox,
  json_build_object('lat', ST_Y(trails.centroid), 'lon', ST_X(trails.centroid)) AS centroid,
  ${RATING_COLUMNS}
`;

/** The whole meters from a point to the line of a row of `trails`. */
export function selectTrailDistanceM({ lat, lon }: LatLon): RawBuilder<number> {
  const point = sql`ST_Point(${lon}, ${lat}, 4326)`;
  const nearestPoint = sql`ST_ClosestPoint(trails.mercator_geom, ST_Transform(${point}, 3857))`;
  return sql`
    round(ST_Distance(ST_Transform(${nearestPoint}, 4326)::geography, ${point}::geography, false))
  `;
}

export type TrailSummaryRow = Omit<TrailSummary, 'photoUrls'>;

export function toTrailSummary(catalog: Catalog, row: TrailSummaryRow): TrailSummary {
  const photoUrls = listTrailPhotos(catalog, row.id).map((photo) => photo.thumbnailUrl);
  return { ...row, photoUrls };
}
