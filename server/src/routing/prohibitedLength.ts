import { PROHIBITED_ACCESSES } from '@lodgepole/core/land/access';
import { type RawBuilder, sql } from 'kysely';

import type { Catalog } from '../catalog/catalog';

/** A subquery for the length of `line` that is on private or closed land. */
export function selectProhibitedM(catalog: Catalog, line: RawBuilder<unknown>): RawBuilder<number> {
  return sql`(
    SELECT coalesce(sum(ST_Length(ST_Intersection(piece.geom, ${line})::geography)), 0)
    FROM ${catalog.getTable('land_pieces')} AS piece
    WHERE piece.access = ANY(${PROHIBITED_ACCESSES}) AND ST_Intersects(piece.geom, ${line})
  )`;
}
