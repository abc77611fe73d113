import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { decimateIfSmooth } from '../contourGrid';
import { removeSpikes } from '../removeSpikes';
import { createResampler } from '../resample';

const SIZE = 41;
const CENTER = 20;
const CENTER_INDEX = CENTER * SIZE + CENTER;

function buildRaster(getValue: (column: number, row: number) => number) {
  const values = Float32Array.from(range(SIZE ** 2), (index) =>
    getValue(index % SIZE, Math.floor(index / SIZE)),
  );
  return { left: 0, top: 0, width: SIZE, height: SIZE, values };
}

describe('createResampler', () => {
  it('follows a curved slope between pixels without facets', () => {
    const parabola = buildRaster((column) => (column + 0.5) ** 2);
    const columns = range(16).map((index) => CENTER + index / 8);

    const values = createResampler(columns, [CENTER]).resample(parabola);

    expect([...values]).toEqual(columns.map((column) => expect.closeTo(column ** 2, 3)));
  });

  it('averages detail that is finer than the output', () => {
    const stripes = buildRaster((column) => (column % 2) * 10);

    const values = createResampler([18.5, 22.5], [CENTER]).resample(stripes);

    expect([...values]).toEqual([expect.closeTo(5, 1), expect.closeTo(5, 1)]);
  });
});

describe('removeSpikes', () => {
  it.each([400, -400])('levels an isolated error of %d m', (errorM) => {
    const raster = buildRaster(() => 2000);
    raster.values[CENTER_INDEX] = 2000 + errorM;

    removeSpikes(raster);

    expect(raster.values[CENTER_INDEX]).toBe(2000);
  });

  it.each([
    ['a 900 m cliff', (column: number) => (column < CENTER ? 1200 : 2100)],
    ['a 150 m spire', (column: number, row: number) => (column === row && row === 9 ? 150 : 0)],
  ])('keeps %s', (_description, getElevationM) => {
    const raster = buildRaster(getElevationM);

    removeSpikes(raster);

    expect(raster).toEqual(buildRaster(getElevationM));
  });
});

describe('decimateIfSmooth', () => {
  it('halves the grid of an even slope and keeps its last corner', () => {
    const grid = decimateIfSmooth(
      buildRaster((column, row) => column + row),
      0.1,
    );

    expect([grid.width, grid.values.at(-1)]).toEqual([21, 80]);
  });

  it('keeps the grid of rugged ground', () => {
    const grid = buildRaster((column) => 10 * Math.sin(column));

    expect(decimateIfSmooth(grid, 0.1)).toBe(grid);
  });
});
