import type { Raster } from './raster';

export type Grid = Pick<Raster, 'width' | 'height' | 'values'>;

/** Isolines are traced between pixel corners, which unlike centers lie on the tile's edge. */
export function averageToCorners({ width, height, values }: Grid): Grid {
  const corners = new Float32Array((width - 1) * (height - 1));
  for (let row = 0; row < height - 1; row++) {
    for (let column = 0; column < width - 1; column++) {
      const index = row * width + column;
      const upperSum = (values[index] ?? NaN) + (values[index + 1] ?? NaN);
      const lowerSum = (values[index + width] ?? NaN) + (values[index + width + 1] ?? NaN);
      corners[row * (width - 1) + column] = (upperSum + lowerSum) / 4;
    }
  }
  return { width: width - 1, height: height - 1, values: corners };
}

/**
 * Drops every second row and column of a grid of odd size if that moves its isolines by at most
 * `maxMeanShift` pixels on average. Coarse elevation data then takes a third of the time to trace.
 */
export function decimateIfSmooth(grid: Grid, maxMeanShift: number): Grid {
  if (estimateDecimationShift(grid) > maxMeanShift) return grid;
  const width = (grid.width + 1) / 2;
  const height = (grid.height + 1) / 2;
  const values = new Float32Array(width * height).map(
    (_value, index) =>
      grid.values[2 * (Math.floor(index / width) * grid.width + (index % width))] ?? NaN,
  );
  return { width, height, values };
}

/** The error in height of interpolating between diagonal neighbors, divided by the slope. */
function estimateDecimationShift({ width, values }: Grid): number {
  let errorSumM = 0;
  let riseSumM = 0;
  for (let index = width + 1; index < values.length - width - 1; index++) {
    const isAtSide = (index + 1) % width < 2;
    const beforeM = values[index - width - 1] ?? NaN;
    const afterM = values[index + width + 1] ?? NaN;
    const errorM = Math.abs((values[index] ?? NaN) - (beforeM + afterM) / 2);
    if (isAtSide || Number.isNaN(errorM)) continue;
    errorSumM += errorM;
    riseSumM += Math.abs(afterM - beforeM) / 2;
  }
  return riseSumM > 0 ? errorSumM / riseSumM : 0;
}
