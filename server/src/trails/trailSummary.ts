import type { TrailSummary } from '@lodgepole/core/api/trails';
import { sql } from 'kysely';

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

export type TrailSummaryRow = Omit<TrailSummary, 'photoUrls'>;

export function toTrailSummary(catalog: Catalog, row: TrailSummaryRow): TrailSummary {
  const photoUrls = listTrailPhotos(catalog, row.id).map((photo) => photo.thumbnailUrl);
  return { ...row, photoUrls };
}
