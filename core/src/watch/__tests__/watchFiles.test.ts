import { range } from 'es-toolkit';
import FitParser from 'fit-file-parser';
import { describe, expect, it } from 'vitest';

import type { GpxPoint } from '../../gpx/gpxPath';
import { encodeFitCourse } from '../fitCourse';
import { limitPoints } from '../limitPoints';

const POINTS: GpxPoint[] = range(3000).map((index) => ({
  lat: 38.9 + index / 10_000,
  lon: -120.1 + Math.sin(index / 10) / 1000,
  elevationM: -80 + index,
  timeMs: null,
}));

/** The parser shares no code with the writer, and checks the CRC. */
function encodeAndDecode(name: string, points: GpxPoint[]) {
  const { buffer } = encodeFitCourse(name, points, new Date('2027-06-01'));
  return new FitParser({ force: false, strict: true }).parseAsync(buffer);
}

describe('a FIT course', () => {
  it('has the file type course', async () => {
    const { file_ids } = await encodeAndDecode('Ridge', POINTS.slice(0, 2));

    expect(file_ids).toMatchObject([{ type: 'course' }]);
  });

  it('keeps every position and elevation', async () => {
    const { records } = await encodeAndDecode('Ridge', POINTS);

    expect(records).toMatchObject(
      POINTS.map(({ lat, lon, elevationM }) => ({
        position_lat: expect.closeTo(lat, 6),
        position_long: expect.closeTo(lon, 6),
        altitude: expect.closeTo(Number(elevationM), 1),
      })),
    );
  });

  it('has no altitude where the points have none', async () => {
    const points = POINTS.slice(0, 2).map((point) => ({ ...point, elevationM: null }));

    const { records } = await encodeAndDecode('Ridge', points);

    expect(records?.map((record) => record.altitude)).toEqual([undefined, undefined]);
  });

  it.each(['Mount Tallac Trail', 'Cañón de Kīlauea ʻIki 🥾'])('keeps the name %s', async (name) => {
    expect(await encodeAndDecode(name, POINTS.slice(0, 2))).toMatchObject({ course: { name } });
  });

  it('truncates a name of over 254 bytes between characters', async () => {
    const file = await encodeAndDecode('山'.repeat(100), POINTS.slice(0, 2));

    expect(file).toMatchObject({ course: { name: '山'.repeat(84) } });
  });
});

describe('limitPoints', () => {
  it('leaves a line at the limit unchanged', () => {
    expect(limitPoints(POINTS, POINTS.length)).toEqual(POINTS);
  });

  it('uses over half of the limit for a longer line', () => {
    const pointCount = limitPoints(POINTS, 500).length;

    expect(pointCount).toBeGreaterThan(250);
    expect(pointCount).toBeLessThanOrEqual(500);
  });

  it('keeps the ends and the turnaround of an out-and-back line', () => {
    const points = [...POINTS, ...POINTS.slice(0, -1).reverse()];

    expect(limitPoints(points, 3)).toEqual([POINTS[0], POINTS.at(-1), POINTS[0]]);
  });
});
