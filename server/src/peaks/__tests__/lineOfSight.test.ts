import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { getVisibility } from '../lineOfSight';
import type { TerrainBand } from '../terrainBands';

const EYE = { lat: 38, lon: -120, elevationM: 2 };
const POINT_100_KM_NORTH = { lat: 38.9, lon: -120 };

function createLevelBand(elevationM: number | null): TerrainBand {
  return {
    sampleDistancesM: range(500, 100_000, 500),
    elevationModel: { sampleElevations: async (positions) => positions.map(() => elevationM) },
  };
}

describe('getVisibility', () => {
  // From an eye height of 2 m, the horizon hides the lowest 610 m at 100 km.
  it.each([
    [580, 'hidden'],
    [640, 'visible'],
  ])('finds a summit of %i m across 100 km of plain %s', async (elevationM, expected) => {
    const summit = { ...POINT_100_KM_NORTH, elevationM };

    expect(await getVisibility([createLevelBand(0)], EYE, summit)).toBe(expected);
  });

  it('is unknown where the sight line has no elevation data', async () => {
    const summit = { ...POINT_100_KM_NORTH, elevationM: 4000 };

    expect(await getVisibility([createLevelBand(null)], EYE, summit)).toBe('unknown');
  });
});
