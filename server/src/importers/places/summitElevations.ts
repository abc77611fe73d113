import type { LatLon, Position } from '@lodgepole/core/geo/coordinates';
import type { ElevationModel } from '@lodgepole/core/terrain/elevationModel';
import { range } from 'es-toolkit';
import { sql } from 'kysely';

import { getElevationModel } from '../../elevation/elevationModel';
import { copyRows, type CopyValue } from '../copyRows';
import type { ImportContext } from '../stage';

/** A GNIS point can miss the top by some 50 m, which these steps of about 15 m span. */
const SEARCH_OFFSETS_DEG = range(-4, 5).map((step) => step * 0.00014);

/** Fills `sampled_elevations` for the peaks and passes that elevation data covers. */
export async function copySummitElevations(context: ImportContext): Promise<void> {
  const elevationModel = getElevationModel(context.catalog);
  // Geometries sort along a Hilbert curve, so that each terrain tile is decoded once.
  const { rows: places } = await sql<LatLon & { id: string; kind: 'peak' | 'pass' }>`
    SELECT id, kind, ST_Y(geom) AS lat, ST_X(geom) AS lon
    FROM source_places
    WHERE kind IN ('peak', 'pass')
    ORDER BY geom
  `.execute(context.database);
  const rows: CopyValue[][] = [];
  for (const place of places) {
    const [elevationM = null] = await elevationModel.sampleElevations([[place.lon, place.lat]]);
    if (elevationM === null) continue;
    const isPeak = place.kind === 'peak';
    rows.push([place.id, isPeak ? await findTopElevationM(elevationModel, place) : elevationM]);
  }
  await copyRows(context.pool, 'sampled_elevations', ['id', 'elevation_m'], rows);
}

async function findTopElevationM(model: ElevationModel, { lat, lon }: LatLon): Promise<number> {
  const positions = SEARCH_OFFSETS_DEG.flatMap((latOffset) =>
    SEARCH_OFFSETS_DEG.map((lonOffset): Position => [lon + lonOffset, lat + latOffset]),
  );
  const elevationsM = await model.sampleElevations(positions);
  return Math.max(...elevationsM.filter((elevationM) => elevationM !== null));
}
