import { expect, it } from 'vitest';

import { buildHikeGpxPath, buildTrailGpxPath } from '../gpxPaths';

const POINT = { lat: 39, lon: -120, timeMs: 1000, altM: 2000, accuracyM: 5, intervalIndex: 0 };

it('exports a stored point that is too inaccurate to count', () => {
  const { segments } = buildHikeGpxPath('Ridge', [{ ...POINT, accuracyM: 500 }]);

  expect(segments).toEqual([[{ lat: 39, lon: -120, timeMs: 1000, elevationM: 2000 }]]);
});

it('starts a new segment after a pause', () => {
  const { segments } = buildHikeGpxPath('Ridge', [POINT, POINT, { ...POINT, intervalIndex: 2 }]);

  expect(segments.map((points) => points.length)).toEqual([2, 1]);
});

it('exports an out-and-back trail as a track with its return and elevations', () => {
  const path = buildTrailGpxPath({
    name: 'Ridge',
    routeType: 'out_and_back',
    geometry: {
      coordinates: [
        [-120, 39],
        [-120, 39.009],
      ],
    },
    elevationProfile: [
      { distanceM: 0, elevationM: 2000 },
      { distanceM: 1000, elevationM: 2100 },
      { distanceM: 2000, elevationM: 2000 },
    ],
  });

  expect(path.kind).toBe('trk');
  expect(path.segments[0].map((point) => Math.round(point.elevationM))).toEqual([2000, 2100, 2000]);
});
