import { BASEMAP_LAYERS } from '@lodgepole/core/map/tileSources';
import { sql } from 'kysely';

import type { TileReader } from '../tiles/tileReader';

/** A label needs no tile buffer: renderers draw it whole from the tile that holds its point. */
export const readPlaceLabelLayer: TileReader = async (database, catalog, { z, x, y }) => {
  const envelope = sql`ST_TileEnvelope(${z}, ${x}, ${y})`;
  const { rows } = await sql<{ layer: Buffer }>`
    WITH labels AS (
      SELECT name, kind, elevation_m, rank, ST_AsMVTGeom(geom, ${envelope}) AS geom
      FROM ${catalog.getTable('place_labels')}
      WHERE geom && ${envelope} AND min_zoom <= ${z}
      ORDER BY rank, name
    )
    SELECT ST_AsMVT(labels, ${BASEMAP_LAYERS.placeLabel}) AS layer FROM labels
  `.execute(database);
  return rows[0]?.layer ?? null;
};
