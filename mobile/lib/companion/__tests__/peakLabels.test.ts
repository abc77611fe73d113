import type { VisiblePeak } from '@lodgepole/core/api/ai';
import { describe, expect, it } from 'vitest';

import { getPhotoViewport, getViewAngleDeg, placePeakLabels, projectPeaks } from '../peakLabels';

/** A horizontal field of view of 90°. */
const VIEWPORT = { width: 400, height: 300, focalLength: 200 };
const FACING_NORTH = { headingDeg: 0, pitchDeg: 0 };

function buildPeak(bearingDeg: number, verticalAngleDeg = 0): VisiblePeak {
  return {
    id: `${bearingDeg}`,
    name: 'Peak',
    bearingDeg,
    verticalAngleDeg,
    distanceM: 5000,
    elevationM: 3000,
  };
}

function placeLabels(peaks: VisiblePeak[]) {
  return placePeakLabels(projectPeaks(peaks, FACING_NORTH, VIEWPORT), VIEWPORT);
}

describe('projectPeaks', () => {
  it.each([
    { bearingDeg: 0, expectedX: 200 },
    { bearingDeg: 30, expectedX: 315.5 },
    { bearingDeg: 330, expectedX: 84.5 },
  ])('projects bearing $bearingDeg to x = $expectedX', ({ bearingDeg, expectedX }) => {
    const [summit] = projectPeaks([buildPeak(bearingDeg)], FACING_NORTH, VIEWPORT);

    expect(summit?.x).toBeCloseTo(expectedX, 0);
  });

  it.each([50, 180])('omits a peak at bearing %i', (bearingDeg) => {
    expect(projectPeaks([buildPeak(bearingDeg)], FACING_NORTH, VIEWPORT)).toEqual([]);
  });

  it('centers the summit that the camera is pitched at', () => {
    const [summit] = projectPeaks([buildPeak(0, 25)], { headingDeg: 0, pitchDeg: 25 }, VIEWPORT);

    expect(summit?.y).toBeCloseTo(150);
  });
});

describe('getPhotoViewport', () => {
  it('gives a 50 mm lens its field of view of 39.6°', () => {
    const viewport = getPhotoViewport(
      { base64: '', aspectRatio: 3 / 2, focalLengthMm: 50 },
      400,
      300,
    );

    expect(2 * getViewAngleDeg(viewport, 200)).toBeCloseTo(39.6, 1);
  });
});

describe('placePeakLabels', () => {
  it('stacks the labels of close summits, and drops those with no free row', () => {
    const labels = placeLabels([0, 1, 2, 3, 4].map((bearingDeg) => buildPeak(bearingDeg)));

    expect(labels.map(({ peak, top }) => [peak.id, top])).toEqual([
      ['0', 96],
      ['1', 54],
      ['2', 12],
      ['3', 166],
    ]);
  });

  it('keeps the label of a summit at the edge inside the photo', () => {
    expect(placeLabels([buildPeak(316)])).toMatchObject([{ left: 4 }]);
  });
});
