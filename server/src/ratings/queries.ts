import type { Rating } from '@lodgepole/core/api/ratings';
import { sql } from 'kysely';

import type { Database } from '../database/connection';

/** Selects `ratingAvg` and `ratingCount` for a table or alias named `trails`. */
export const RATING_COLUMNS = sql`
  (
    SELECT round(star_sum::numeric / nullif(rating_count, 0), 2)::float8
    FROM rating_totals
    WHERE trail_id = trails.id
  ) AS rating_avg,
  coalesce((SELECT rating_count FROM rating_totals WHERE trail_id = trails.id), 0) AS rating_count
`;

export async function upsertRating(
  database: Database,
  installId: string,
  { trailId, stars, createdAt }: Rating,
): Promise<void> {
  await sql`
    INSERT INTO ratings (trail_id, install_id, stars, created_at)
    VALUES (${trailId}, ${installId}, ${stars}, ${createdAt})
    ON CONFLICT (trail_id, install_id) DO UPDATE
    SET stars = excluded.stars, created_at = excluded.created_at
  `.execute(database);
}
