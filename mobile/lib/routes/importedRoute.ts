import type { ProfilePoint } from '@lodgepole/core/api/trails';
import { toPosition } from '@lodgepole/core/geo/coordinates';
import { measureLine } from '@lodgepole/core/geo/measuredLine';
import { simplifyLine } from '@lodgepole/core/geo/simplifyLine';
import type { GpxPoint } from '@lodgepole/core/gpx/gpxPath';
import type { PlannedRoute } from '@lodgepole/core/routes/plannedRoute';
import { addAltitudeReading, createAltimeter } from '@lodgepole/core/track/altimeter';
import {
  addHeightSample,
  countHeight,
  createClimbCounter,
} from '@lodgepole/core/track/climbCounter';
import { chunk, delay, round, zip } from 'es-toolkit';

import { interpolateElevationM } from '../elevation/profileSample';

/** A longer line is simplified, so that drawing and following it stay fast. */
const MAX_EXACT_POINT_COUNT = 10_000;

/** Below the error of a GPS fix. */
const SIMPLIFY_TOLERANCE_M = 2;

/** Douglas-Peucker is quadratic at worst, so it runs on a bounded number of points at a time. */
const SIMPLIFY_BATCH_SIZE = 1000;

const GAIN_SAMPLE_SPACING_M = 20;
const MAX_GAIN_SAMPLE_COUNT = 50_000;

async function simplifyPoints(points: GpxPoint[]): Promise<GpxPoint[]> {
  if (points.length <= MAX_EXACT_POINT_COUNT) return points;
  const keptPoints: GpxPoint[] = [];
  for (const batch of chunk(points, SIMPLIFY_BATCH_SIZE)) {
    const pointsByPosition = new Map(batch.map((point) => [toPosition(point), point]));
    const positions = simplifyLine([...pointsByPosition.keys()], SIMPLIFY_TOLERANCE_M);
    keptPoints.push(...positions.flatMap((position) => pointsByPosition.get(position) ?? []));
    await delay(0);
  }
  return keptPoints;
}

/** Drops altitude spikes as a recording does. Empty where the file has no elevations. */
function buildElevationProfile(points: GpxPoint[], distancesM: number[]): ProfilePoint[] {
  // Some planners write 0 in place of a missing elevation.
  if (points.every(({ elevationM }) => !elevationM)) return [];
  const altimeter = createAltimeter();
  const heights = zip(points, distancesM)
    .filter(([point]) => point.elevationM !== null)
    .map(([point, distanceM]) => {
      addAltitudeReading(altimeter, { altM: point.elevationM, terrainAltM: null, distanceM });
      return { distanceM, heightM: altimeter.heightM };
    });
  if (heights.length < 2 || altimeter.elevationM === null) return [];

  const baseElevationM = altimeter.elevationM - altimeter.heightM;
  return heights.map(({ distanceM, heightM }) => ({
    distanceM: round(distanceM, 2),
    elevationM: round(baseElevationM + heightM, 2),
  }));
}

/** Samples by distance, so that the average does not flatten a route of a few distant points. */
function measureGainM(profile: ProfilePoint[]): number | null {
  const [start] = profile;
  const end = profile.at(-1);
  if (!start || !end) return null;
  const spacingM = Math.max(GAIN_SAMPLE_SPACING_M, end.distanceM / MAX_GAIN_SAMPLE_COUNT);
  const counter = createClimbCounter();
  for (let distanceM = 0; distanceM < end.distanceM; distanceM += spacingM) {
    const heightM = interpolateElevationM(profile, distanceM) - start.elevationM;
    addHeightSample(counter, heightM, distanceM);
  }
  countHeight(counter, end.elevationM - start.elevationM);
  return Math.round(counter.gainM);
}

export async function buildImportedRoute(
  id: string,
  name: string,
  filePoints: GpxPoint[],
): Promise<PlannedRoute> {
  const points = await simplifyPoints(filePoints);
  const { positions, distancesM, lengthM } = measureLine(points.map(toPosition));
  const elevationProfile = buildElevationProfile(points, distancesM);
  return {
    id,
    name,
    stops: [],
    geometry: { type: 'LineString', coordinates: positions },
    distanceM: lengthM,
    gainM: measureGainM(elevationProfile),
    elevationProfile,
  };
}
