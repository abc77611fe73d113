import { range, sum } from 'es-toolkit';

import type { PixelWindow, Raster } from './raster';

const KERNEL_RADIUS = 3;

/** The source pixels along one axis that make up one output pixel. */
interface Taps {
  firstIndex: number;
  weights: number[];
}

export interface Resampler {
  /** The source pixels that `resample` reads. */
  window: PixelWindow;
  /** `source` must contain `window`. Returns the output pixels in row order. */
  resample(source: Raster): Float32Array;
}

function evaluateBSpline(offset: number): number {
  const distance = Math.abs(offset);
  if (distance >= 2) return 0;
  return distance >= 1 ? (2 - distance) ** 3 / 6 : 2 / 3 - distance ** 2 + distance ** 3 / 2;
}

/**
 * A cubic B-spline, sharpened so that it does not lower summits. Its curvature is continuous,
 * unlike that of bilinear or bicubic interpolation, whose source grid shows in a hillshade.
 */
function evaluateKernel(offset: number): number {
  const neighborSum = evaluateBSpline(offset - 1) + evaluateBSpline(offset + 1);
  return (8 * evaluateBSpline(offset) - neighborSum) / 6;
}

function listTaps(positions: number[]): Taps[] {
  const [first = 0, second = first] = positions;
  // Where the source is finer than the output, a wider kernel prevents aliasing.
  const scale = Math.max(1, second - first);
  const radius = KERNEL_RADIUS * scale;
  return positions.map((position) => {
    const center = position - 0.5;
    const firstIndex = Math.floor(center - radius) + 1;
    const indexes = range(firstIndex, Math.floor(center + radius) + 1);
    const weights = indexes.map((index) => evaluateKernel((index - center) / scale));
    const totalWeight = sum(weights);
    return { firstIndex, weights: weights.map((weight) => weight / totalWeight) };
  });
}

function getSpan(tapsList: Taps[]): { start: number; length: number } {
  const start = Math.min(...tapsList.map((taps) => taps.firstIndex));
  const end = Math.max(...tapsList.map((taps) => taps.firstIndex + taps.weights.length));
  return { start, length: end - start };
}

/**
 * Resamples each row and transposes the result, so that a second call resamples the columns. The
 * long loop over rows is innermost, which is faster than the short one over taps.
 */
function resampleRows({ values, left, top, width, height }: Raster, tapsList: Taps[]): Raster {
  const output = new Float32Array(tapsList.length * height);
  const sums = new Float64Array(height);
  for (const [outputRow, { firstIndex, weights }] of tapsList.entries()) {
    sums.fill(0);
    for (let tap = 0; tap < weights.length; tap++) {
      const column = firstIndex + tap - left;
      const weight = weights[tap] ?? 0;
      for (let row = 0; row < height; row++) {
        sums[row] = (sums[row] ?? 0) + (values[row * width + column] ?? NaN) * weight;
      }
    }
    output.set(sums, outputRow * height);
  }
  return { values: output, left: top, top: 0, width: height, height: tapsList.length };
}

/**
 * `columns` and `rows` are the ascending positions of the output's pixel centers in the source
 * grid, where pixel `i` spans from `i` to `i + 1`.
 */
export function createResampler(columns: number[], rows: number[]): Resampler {
  const columnTaps = listTaps(columns);
  const rowTaps = listTaps(rows);
  const { start: left, length: width } = getSpan(columnTaps);
  const { start: top, length: height } = getSpan(rowTaps);
  return {
    window: { left, top, width, height },
    resample: (source) => resampleRows(resampleRows(source, columnTaps), rowTaps).values,
  };
}
