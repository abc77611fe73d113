import { isNotNil, mean, range, round } from 'es-toolkit';

import type { ProfilePoint } from '../api/trails';
import type { Position } from '../geo/coordinates';
import { getPositionAlong, measureLine } from '../geo/measuredLine';
import type { ElevationModel } from '../terrain/elevationModel';
import { countHeight, createClimbCounter } from '../track/climbCounter';

const SAMPLE_SPACING_M = 20;

/**
 * A mapped line wanders a few meters up and down the slope that the real trail contours. Averaging
 * over this many samples on each side keeps that out of the gain.
 */
const SMOOTHING_RADIUS = 4;

/** About one point for every two pixels of a phone's chart. */
const MAX_PROFILE_POINT_COUNT = 201;

export interface ElevationFigures {
  gainM: number;
  lossM: number;
  elevationProfile: ProfilePoint[];
}

/**
 * Gain, loss and profile along `positions`, or null unless elevation data covers the whole line.
 * The profile spans `surveyedLengthM` where the line is a simplification of a longer one.
 */
export async function measureElevation(
  elevationModel: ElevationModel,
  positions: Position[],
  surveyedLengthM?: number,
): Promise<ElevationFigures | null> {
  const [startElevationM] = await elevationModel.sampleElevations(positions.slice(0, 1));
  if (!isNotNil(startElevationM)) return null;

  const line = measureLine(positions);
  // An even count puts a sample on the turnaround of an out-and-back line.
  const intervalCount = 2 * Math.max(1, Math.ceil(line.lengthM / SAMPLE_SPACING_M / 2));
  const samplesM = await elevationModel.sampleElevations(
    listFractions(intervalCount).map((fraction) => getPositionAlong(line, fraction * line.lengthM)),
  );
  if (!samplesM.every(isNotNil)) return null;

  const elevationsM = smoothElevations(samplesM);
  const counter = createClimbCounter();
  for (const elevationM of elevationsM) countHeight(counter, elevationM - startElevationM);
  return {
    gainM: Math.round(counter.gainM),
    lossM: Math.round(counter.lossM),
    elevationProfile: buildProfile(elevationsM, surveyedLengthM ?? line.lengthM),
  };
}

/** From 0 to 1, both included. */
function listFractions(intervalCount: number): number[] {
  return range(intervalCount + 1).map((index) => index / intervalCount);
}

/** A centered moving average that narrows toward the ends, so that they keep their values. */
function smoothElevations(samplesM: number[]): number[] {
  return samplesM.map((_sampleM, index) => {
    const radius = Math.min(SMOOTHING_RADIUS, index, samplesM.length - 1 - index);
    return mean(samplesM.slice(index - radius, index + radius + 1));
  });
}

function buildProfile(elevationsM: number[], lengthM: number): ProfilePoint[] {
  const lastIndex = elevationsM.length - 1;
  return listFractions(Math.min(lastIndex, MAX_PROFILE_POINT_COUNT - 1)).map((fraction) => {
    const index = Math.round(fraction * lastIndex);
    return {
      distanceM: Math.round((index / lastIndex) * lengthM),
      elevationM: round(elevationsM[index] ?? NaN, 1),
    };
  });
}
