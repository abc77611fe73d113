import type { LatLon, Position } from '@lodgepole/core/geo/coordinates';
import { EARTH_RADIUS_M, getDistanceM } from '@lodgepole/core/geo/distance';

import type { TerrainBand } from './terrainBands';

/** The surveyors' standard: air bends a sight line by this share of the earth's curvature. */
const REFRACTION_COEFFICIENT = 0.13;

/** A mountain is in view even where its own shoulder hides its highest point. */
const SUMMIT_RADIUS_M = 500;
/** Keeps the summit radius of a near hill from covering the ground in front of it. */
const MAX_SUMMIT_RADIUS_RATIO = 1 / 3;

export interface ElevatedPoint extends LatLon {
  elevationM: number;
}

/** `unknown`: no known terrain blocks the sight line, but part of it has no elevation data. */
type Visibility = 'visible' | 'hidden' | 'unknown';

/** The apparent angle above the horizontal of a point that is `heightM` above the eye. */
export function getVerticalAngleDeg(heightM: number, distanceM: number): number {
  const curvatureDropM = ((1 - REFRACTION_COEFFICIENT) * distanceM ** 2) / (2 * EARTH_RADIUS_M);
  return (Math.atan2(heightM - curvatureDropM, distanceM) * 180) / Math.PI;
}

function interpolatePosition(from: LatLon, to: LatLon, fraction: number): Position {
  return [from.lon + (to.lon - from.lon) * fraction, from.lat + (to.lat - from.lat) * fraction];
}

export async function getVisibility(
  bands: TerrainBand[],
  eye: ElevatedPoint,
  summit: ElevatedPoint,
): Promise<Visibility> {
  const summitDistanceM = getDistanceM(eye, summit);
  const summitAngleDeg = getVerticalAngleDeg(summit.elevationM - eye.elevationM, summitDistanceM);
  const summitRadiusM = Math.min(SUMMIT_RADIUS_M, summitDistanceM * MAX_SUMMIT_RADIUS_RATIO);
  const maxObstacleDistanceM = summitDistanceM - summitRadiusM;

  let hasDataGap = false;
  for (const { sampleDistancesM, elevationModel } of bands) {
    const distancesM = sampleDistancesM.filter((distanceM) => distanceM < maxObstacleDistanceM);
    const elevationsM = await elevationModel.sampleElevations(
      distancesM.map((distanceM) => interpolatePosition(eye, summit, distanceM / summitDistanceM)),
    );
    for (const [index, distanceM] of distancesM.entries()) {
      const elevationM = elevationsM[index] ?? null;
      if (elevationM === null) {
        hasDataGap = true;
      } else if (getVerticalAngleDeg(elevationM - eye.elevationM, distanceM) > summitAngleDeg) {
        return 'hidden';
      }
    }
  }
  return hasDataGap ? 'unknown' : 'visible';
}
