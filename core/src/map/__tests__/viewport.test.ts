import { describe, expect, it } from 'vitest';

import { bboxSchema } from '../../geo/coordinates';
import { CONTINENTAL_US_BBOX, MAX_MAP_ZOOM, NO_PADDING } from '../camera';
import { projectCoordinate, unprojectPoint } from '../projection';
import { getViewport, resolveCamera } from '../viewport';

const TALLAC = { lat: 38.906, lon: -120.099 };
const SIZE = { width: 400, height: 800 };
const FRAME = { size: SIZE, padding: { ...NO_PADDING, top: 100, bottom: 300 } };

describe('projectCoordinate', () => {
  it('puts north on the left when the map faces east', () => {
    const camera = { center: TALLAC, zoom: 12, bearingDeg: 90 };

    const point = projectCoordinate({ ...TALLAC, lat: TALLAC.lat + 0.01 }, camera, SIZE);

    expect(point).toEqual({ x: expect.closeTo(125.1, 1), y: expect.closeTo(400) });
  });

  it('is the inverse of unprojectPoint', () => {
    const camera = { center: TALLAC, zoom: 13.4, bearingDeg: 37 };

    const coordinate = unprojectPoint({ x: 31, y: 650 }, camera, SIZE);

    expect(projectCoordinate(coordinate, camera, SIZE)).toEqual({
      x: expect.closeTo(31),
      y: expect.closeTo(650),
    });
  });
});

describe('resolveCamera', () => {
  it.each([0, 135])('centers a point in the uncovered area at bearing %i', (bearingDeg) => {
    const camera = resolveCamera({ center: TALLAC, zoom: 12, bearingDeg }, FRAME);

    expect(projectCoordinate(TALLAC, camera, SIZE)).toEqual({
      x: expect.closeTo(200),
      y: expect.closeTo(300),
    });
  });

  it('keeps the current zoom and bearing when the target omits them', () => {
    const current = { center: TALLAC, zoom: 9, bearingDeg: 20 };

    expect(resolveCamera({ center: TALLAC }, FRAME, current)).toMatchObject({
      zoom: 9,
      bearingDeg: 20,
    });
  });

  it('fits a tall bbox between the covered edges, with equal margins', () => {
    const camera = resolveCamera({ bbox: [-120.1, 38.8, -120.09, 39] }, FRAME);

    const edgeYs = [39, 38.8].map((lat) => projectCoordinate({ lat, lon: -120.1 }, camera, SIZE).y);
    expect(edgeYs).toEqual([expect.closeTo(144), expect.closeTo(456)]);
  });

  it('fits the continental US on a 360-point screen', () => {
    const frame = { size: { width: 360, height: 640 }, padding: NO_PADDING };

    const [west, , east] = getViewport(
      resolveCamera({ bbox: CONTINENTAL_US_BBOX }, frame),
      frame,
    ).bbox;

    expect(east - west).toBeGreaterThan(CONTINENTAL_US_BBOX[2] - CONTINENTAL_US_BBOX[0]);
  });

  it('limits the zoom for a bbox of one point', () => {
    expect(resolveCamera({ bbox: [-120, 39, -120, 39] }, FRAME).zoom).toBeLessThan(MAX_MAP_ZOOM);
  });

  it('returns a finite zoom when the padding covers the whole view', () => {
    const frame = { size: SIZE, padding: { ...NO_PADDING, bottom: 900 } };

    expect(resolveCamera({ bbox: [-120.1, 38.8, -120, 39] }, frame).zoom).toBeGreaterThan(0);
  });
});

describe('getViewport', () => {
  it('reports the center of the uncovered area', () => {
    const { center } = getViewport(resolveCamera({ center: TALLAC }, FRAME), FRAME);

    expect(center).toEqual({
      lat: expect.closeTo(TALLAC.lat, 6),
      lon: expect.closeTo(TALLAC.lon, 6),
    });
  });

  it('reports a valid bbox for a view across the antimeridian', () => {
    const { bbox } = getViewport(
      { center: { lat: 52, lon: 179.9 }, zoom: 5, bearingDeg: 0 },
      FRAME,
    );

    expect(bboxSchema.safeParse(bbox).success).toBe(true);
  });
});
