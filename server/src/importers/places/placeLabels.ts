import { WEB_MERCATOR_WIDTH_M } from '@lodgepole/core/geo/tiles';
import { MIN_PLACE_LABEL_ZOOM, PLACE_LABEL_KINDS } from '@lodgepole/core/map/tileSources';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';

/** One label of each kind per cell of 128 screen pixels leaves room for its text. */
const CELLS_PER_TILE_SIDE = 4;

/** For each zoom from `MIN_PLACE_LABEL_ZOOM`. */
const MIN_PROMINENCES = [0.6, 0.5, 0.44, 0.3];
const ALL_LABELS_ZOOM = MIN_PLACE_LABEL_ZOOM + MIN_PROMINENCES.length;

/**
 * Creates `place_labels`. A label appears from the first zoom at which it is prominent enough and
 * the most prominent of its kind in its cell. Cells nest, so it stays at every closer zoom.
 */
export async function createPlaceLabels(database: Database): Promise<void> {
  await sql`
    CREATE TABLE place_labels AS
    WITH labels AS (
      SELECT id, name, kind, elevation_m, prominence, ST_Transform(geom, 3857) AS geom
      FROM places
      WHERE kind = ANY(${PLACE_LABEL_KINDS})
    ),
    zooms AS (
      SELECT ${MIN_PLACE_LABEL_ZOOM} + ordinality::integer - 1 AS zoom, min_prominence
      FROM unnest(${MIN_PROMINENCES}::real[]) WITH ORDINALITY AS min_prominence
    ),
    candidates AS (
      SELECT
        id,
        prominence,
        kind,
        zoom,
        floor(ST_X(geom) / cell_size_m) AS cell_x,
        floor(ST_Y(geom) / cell_size_m) AS cell_y
      FROM labels
      JOIN zooms ON prominence >= min_prominence,
      LATERAL (
        SELECT ${WEB_MERCATOR_WIDTH_M / CELLS_PER_TILE_SIDE} / 2 ^ zoom AS cell_size_m
      ) AS cell
    ),
    cell_winners AS (
      SELECT DISTINCT ON (zoom, cell_x, cell_y, kind) id, zoom
      FROM candidates
      ORDER BY zoom, cell_x, cell_y, kind, prominence DESC, id
    ),
    first_zooms AS (
      SELECT id, min(zoom) AS zoom FROM cell_winners GROUP BY id
    )
    SELECT
      name,
      kind,
      elevation_m,
      round(100 * (1 - prominence))::integer AS rank,
      coalesce(zoom, ${ALL_LABELS_ZOOM}) AS min_zoom,
      geom
    FROM labels
    LEFT JOIN first_zooms USING (id)
    ORDER BY geom
  `.execute(database);
  await sql`
    CREATE INDEX ON place_labels USING gist (geom);
    ANALYZE place_labels;
  `.execute(database);
}
