import type { PeaksRequest, PeaksResponse, VisiblePeak } from '@lodgepole/core/api/ai';
import { getBboxAround } from '@lodgepole/core/geo/bbox';
import { getBearingDeg, getBearingOffsetDeg } from '@lodgepole/core/geo/bearing';
import type { LatLon, Position } from '@lodgepole/core/geo/coordinates';
import { getDistanceM } from '@lodgepole/core/geo/distance';
import { orderBy } from 'es-toolkit';

import type { Catalog } from '../catalog/catalog';
import type { Database } from '../database/connection';
import { getElevationModel } from '../elevation/elevationModel';
import { type ElevatedPoint, getVerticalAngleDeg, getVisibility } from './lineOfSight';
import { listSummits, type Summit } from './queries';
import { getTerrainBands, MAX_SIGHT_DISTANCE_M } from './terrainBands';

const EYE_HEIGHT_M = 2;
/** The error of a GPS fix plus one terrain pixel. */
const POSITION_ERROR_M = 30;
/** A hiker this close stands on the summit, and its bearing is GPS noise. */
const MIN_SUMMIT_DISTANCE_M = 100;

type SummitInView = Summit & Pick<VisiblePeak, 'bearingDeg' | 'distanceM'>;

/**
 * Uses the highest ground within the position's error. At a cliff's edge, the ground at the position
 * itself can be far down the face. Returns null without elevation data.
 */
async function locateEye(catalog: Catalog, { lat, lon }: LatLon): Promise<ElevatedPoint | null> {
  const [west, south, east, north] = getBboxAround({ lat, lon }, POSITION_ERROR_M);
  const positions = [south, lat, north].flatMap((sampleLat) =>
    [west, lon, east].map((sampleLon): Position => [sampleLon, sampleLat]),
  );
  const samplesM = await getElevationModel(catalog).sampleElevations(positions);
  const elevationsM = samplesM.filter((elevationM) => elevationM !== null);
  if (elevationsM.length === 0) return null;
  return { lat, lon, elevationM: Math.max(...elevationsM) + EYE_HEIGHT_M };
}

function selectSummitsInView(summits: Summit[], view: PeaksRequest): SummitInView[] {
  return summits
    .map((summit) => ({
      ...summit,
      bearingDeg: getBearingDeg(view, summit),
      distanceM: getDistanceM(view, summit),
    }))
    .filter(
      ({ bearingDeg, distanceM }) =>
        distanceM >= MIN_SUMMIT_DISTANCE_M &&
        distanceM <= MAX_SIGHT_DISTANCE_M &&
        Math.abs(getBearingOffsetDeg(view.headingDeg, bearingDeg)) <= view.fieldOfViewDeg / 2,
    );
}

/** Omits each summit whose sight line cannot be checked, and reports that as partial coverage. */
export async function listVisiblePeaks(
  database: Database,
  catalog: Catalog,
  view: PeaksRequest,
): Promise<PeaksResponse> {
  const eye = await locateEye(catalog, view);
  if (!eye) return { peaks: [], elevationCoverage: 'none' };

  const summits = await listSummits(database, catalog, getBboxAround(eye, MAX_SIGHT_DISTANCE_M));
  const bands = getTerrainBands(catalog);
  const peaks: VisiblePeak[] = [];
  let elevationCoverage: PeaksResponse['elevationCoverage'] = 'full';
  for (const summit of selectSummitsInView(summits, view)) {
    const { id, name, bearingDeg, distanceM, elevationM } = summit;
    if (elevationM === null) {
      elevationCoverage = 'partial';
      continue;
    }
    const visibility = await getVisibility(bands, eye, { ...summit, elevationM });
    if (visibility === 'unknown') elevationCoverage = 'partial';
    if (visibility !== 'visible') continue;
    const verticalAngleDeg = getVerticalAngleDeg(elevationM - eye.elevationM, distanceM);
    peaks.push({ id, name, bearingDeg, verticalAngleDeg, distanceM, elevationM });
  }
  return { peaks: orderBy(peaks, ['verticalAngleDeg'], ['desc']), elevationCoverage };
}
