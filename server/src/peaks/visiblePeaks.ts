import type { PeaksRequest, PeaksResponse, VisiblePeak } from '@lodgepole/core/api/ai';
import { getBboxAround } from '@lodgepole/core/geo/bbox';
import { getBearingDeg, getBearingOffsetDeg } from '@lodgepole/core/geo/bearing';
import { getDistanceM } from '@lodgepole/core/geo/distance';
import { orderBy } from 'es-toolkit';

import type { Catalog } from '../catalog/catalog';
import type { Database } from '../database/connection';
import { getElevationModel } from '../elevation/elevationModel';
import { type ElevatedPoint, getVerticalAngleDeg, getVisibility } from './lineOfSight';
import { listSummits, type Summit } from './queries';
import { getTerrainBands, MAX_SIGHT_DISTANCE_M } from './terrainBands';

const EYE_HEIGHT_M = 2;
/** A hiker this close stands on the summit, and its bearing is GPS noise. */
const MIN_SUMMIT_DISTANCE_M = 100;

type SummitInView = Summit & Pick<VisiblePeak, 'bearingDeg' | 'distanceM'>;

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
  const { lat, lon } = view;
  const [groundElevationM = null] = await getElevationModel(catalog).sampleElevations([[lon, lat]]);
  if (groundElevationM === null) return { peaks: [], elevationCoverage: 'none' };
  const eye: ElevatedPoint = { lat, lon, elevationM: groundElevationM + EYE_HEIGHT_M };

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
