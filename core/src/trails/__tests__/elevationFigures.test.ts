import { describe, expect, it } from 'vitest';

import type { Position } from '../../geo/coordinates';
import type { ElevationModel } from '../../terrain/elevationModel';
import { measureElevation } from '../elevationFigures';

const METERS_PER_DEGREE = 111_195.08;

/** A line along the prime meridian, through the given distances north of the equator. */
function buildLine(...northingsM: number[]): Position[] {
  return northingsM.map((northingM) => [0, northingM / METERS_PER_DEGREE]);
}

function buildTerrain(getElevationM: (northingM: number) => number | null): ElevationModel {
  return {
    sampleElevations: async (positions) =>
      positions.map(([, lat]) => getElevationM(lat * METERS_PER_DEGREE)),
  };
}

const SLOPE = buildTerrain((northingM) => 2000 + northingM / 10);

describe('measureElevation', () => {
  it('sums the gain of a steady climb', async () => {
    expect(await measureElevation(SLOPE, buildLine(0, 1000))).toMatchObject({
      gainM: 100,
      lossM: 0,
    });
  });

  it('counts a descent as loss', async () => {
    expect(await measureElevation(SLOPE, buildLine(1000, 0))).toMatchObject({
      gainM: 0,
      lossM: 100,
    });
  });

  it('finds a hill between two vertices', async () => {
    const hill = buildTerrain((northingM) => 200 * Math.sin((northingM / 4000) * Math.PI));

    const figures = await measureElevation(hill, buildLine(0, 4000));

    expect(figures?.gainM).toBe(200);
  });

  it('ignores ripples of the elevation data', async () => {
    const ripples = buildTerrain((northingM) => 2000 + 4 * Math.sin(northingM / 10));

    const figures = await measureElevation(ripples, buildLine(0, 5000));

    expect(figures?.gainM).toBeLessThan(5);
  });

  it('limits the profile of a long line to 201 points', async () => {
    const figures = await measureElevation(SLOPE, buildLine(0, 20_000));

    expect(figures?.elevationProfile).toHaveLength(201);
  });

  it('stretches the profile to surveyedLengthM', async () => {
    const figures = await measureElevation(SLOPE, buildLine(0, 1000), 1200);

    expect(figures?.elevationProfile.at(-1)).toEqual({ distanceM: 1200, elevationM: 2100 });
  });

  it('returns null when the data covers only a part of the line', async () => {
    const partialSlope = buildTerrain((northingM) => (northingM < 800 ? northingM : null));

    expect(await measureElevation(partialSlope, buildLine(0, 1000))).toBeNull();
  });
});
