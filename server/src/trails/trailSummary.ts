import type { TrailSummary } from '@lodgepole/core/api/trails';
import { sql } from 'kysely';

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
  json_build_object('lat', ST_Y(trails.centroid), 'lon', ST_X(trails.centroid)) AS centroid
`;

export type TrailSummaryRow = Omit<TrailSummary, 'ratingAvg' | 'ratingCount' | 'photoUrls'>;

export function toTrailSummary(row: TrailSummaryRow): TrailSummary {
  return { ...row, ratingAvg: null, ratingCount: 0, photoUrls: [] };
}
