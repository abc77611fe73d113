import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { type RawBuilder, sql } from 'kysely';

/** `bbox` as a polygon in EPSG:4326. */
export function buildEnvelope(bbox: Bbox): RawBuilder<unknown> {
  return sql`ST_MakeEnvelope(${sql.join(bbox)}, 4326)`;
}
