import type { LatLon } from '@lodgepole/core/geo/coordinates';
import {
  type SearchEntry,
  type SearchSection,
  toSearchContext,
} from '@lodgepole/core/search/searchIndex';
import { normalizeName } from '@lodgepole/core/search/terms';
import { type RawBuilder, sql } from 'kysely';

import type { Catalog } from '../catalog/catalog';
import type { Database } from '../database/connection';

const FETCH_ROW_COUNT = 10_000;

interface EntryRow extends LatLon {
  id: string;
  name: string;
  context: string;
  state: string | null;
  prominence: number;
}

/** Streams the entries of each section in descending prominence: all, or those of `idsBySection`. */
export function readSearchEntries(
  database: Database,
  catalog: Catalog,
  idsBySection?: Record<SearchSection, string[]>,
): Record<SearchSection, AsyncIterable<SearchEntry>> {
  const buildIdCondition = (section: SearchSection): RawBuilder<unknown> =>
    idsBySection ? sql`id = ANY (${idsBySection[section]})` : sql`true`;
  // The sources have no visitor counts, so a trail is prominent by where it is and how complete.
  // Length marks only fragments and long-distance trails: among day hikes, the nearer one wins.
  const trailRows = sql`
    SELECT
      id,
      name,
      concat_ws(' ', area_name, trail_number) AS context,
      state,
      centroid AS geom,
      0.3
        + CASE WHEN area_name LIKE '%National Park%' THEN 0.15 ELSE 0 END
        + CASE WHEN area_name LIKE '%Wilderness%' THEN 0.02 ELSE 0 END
        + CASE WHEN has_trailhead THEN 0.05 ELSE 0 END
        + CASE WHEN gain_m IS NOT NULL THEN 0.05 ELSE 0 END
        + 0.1 * least(length_m / 3000, 1)
        + CASE WHEN length_m > 50000 THEN 0.1 ELSE 0 END AS prominence
    FROM ${catalog.getTable('trails')}
    WHERE ${buildIdCondition('trails')}
  `;
  const placeRows = sql`
    SELECT id, name, '' AS context, state, geom, prominence
    FROM ${catalog.getTable('places')}
    WHERE ${buildIdCondition('places')}
  `;
  return { trails: streamEntries(database, trailRows), places: streamEntries(database, placeRows) };
}

async function* streamEntries(
  database: Database,
  sourceRows: RawBuilder<unknown>,
): AsyncGenerator<SearchEntry> {
  const transaction = await database.startTransaction().execute();
  try {
    await sql`
      DECLARE entries NO SCROLL CURSOR FOR
      SELECT id, name, context, state, prominence, ST_Y(geom) AS lat, ST_X(geom) AS lon
      FROM (${sourceRows}) AS source
      ORDER BY prominence DESC, id COLLATE "C"
    `.execute(transaction);
    const fetchRows = sql<EntryRow>`FETCH ${sql.lit(FETCH_ROW_COUNT)} FROM entries`;
    for (;;) {
      const { rows } = await fetchRows.execute(transaction);
      if (rows.length === 0) return;
      yield* rows.map(toSearchEntry);
    }
  } finally {
    await transaction.rollback().execute();
  }
}

function toSearchEntry({ id, name, context, state, prominence, lat, lon }: EntryRow): SearchEntry {
  const normalizedName = normalizeName(name);
  return { id, normalizedName, context: toSearchContext(context), state, prominence, lat, lon };
}
