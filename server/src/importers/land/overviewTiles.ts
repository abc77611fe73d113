import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { iterateTiles } from '@lodgepole/core/geo/tiles';
import { LAND_SOURCE } from '@lodgepole/core/land/tileSource';
import { range, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';

import { LAND_OVERVIEW_TILESET, renderLandTile } from '../../land/landTile';
import type { ImportContext } from '../stage';
import { runConcurrently } from './runConcurrently';

/** Up to this zoom a tile can hold thousands of parcels, too many to render on request. */
const MAX_STORED_ZOOM = 9;

export async function writeOverviewTiles({
  database,
  catalog,
  progress,
}: ImportContext): Promise<void> {
  const { rows } = await sql<{ bbox: Bbox }>`
    SELECT ARRAY[ST_XMin(geom), ST_YMin(geom), ST_XMax(geom), ST_YMax(geom)] AS bbox
    FROM land_coverage
  `.execute(database);
  const tiles = range(LAND_SOURCE.minZoom, MAX_STORED_ZOOM + 1).flatMap((zoom) =>
    rows.flatMap(({ bbox }) => [...iterateTiles(bbox, zoom)]),
  );
  const uniqueTiles = uniqBy(tiles, ({ z, x, y }) => `${z}/${x}/${y}`);
  await LAND_OVERVIEW_TILESET.write(catalog, (writer) =>
    runConcurrently(progress, 'rendering tiles', uniqueTiles, async (tile) => {
      const data = await renderLandTile(database, catalog, tile);
      if (data) writer.writeTile(tile, data);
    }),
  );
}
