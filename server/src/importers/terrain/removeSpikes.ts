import type { Raster } from './raster';

/** Real spires and summits stand less than this above the median of their neighbors. */
const MIN_SPIKE_HEIGHT_M = 80;

/** On a cliff the neighbors differ as much among themselves, so its pixels stay below this ratio. */
const MIN_HEIGHT_TO_SPREAD_RATIO = 2;

/** Replaces, in place, each isolated spike or pit by the median of its eight neighbors. */
export function removeSpikes({ values, width, height }: Raster): void {
  const original = values.slice();
  const neighborOffsets = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  for (let row = 1; row < height - 1; row++) {
    for (let index = row * width + 1; index < (row + 1) * width - 1; index++) {
      const elevationM = original[index] ?? NaN;
      // A cheap test along the row spares nearly all pixels the sort.
      const rowMeanM = ((original[index - 1] ?? NaN) + (original[index + 1] ?? NaN)) / 2;
      if (Math.abs(elevationM - rowMeanM) > MIN_SPIKE_HEIGHT_M / 2) {
        const neighborsM = neighborOffsets.map((offset) => original[index + offset] ?? NaN);
        values[index] = correctElevation(elevationM, neighborsM);
      }
    }
  }
}

function correctElevation(elevationM: number, neighborsM: number[]): number {
  const [, , lowerQuartileM = NaN, lowerMiddleM = NaN, upperMiddleM = NaN, upperQuartileM = NaN] =
    Float32Array.from(neighborsM).sort();
  const medianM = (lowerMiddleM + upperMiddleM) / 2;
  const spreadM = upperQuartileM - lowerQuartileM;
  const thresholdM = Math.max(MIN_SPIKE_HEIGHT_M, MIN_HEIGHT_TO_SPREAD_RATIO * spreadM);
  return Math.abs(elevationM - medianM) > thresholdM ? medianM : elevationM;
}
