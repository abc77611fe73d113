import type { Raster } from './raster';

/** The spires of Zion and the Grand Canyon stand up to 160 m above their neighbors' median. */
const MIN_SPIKE_HEIGHT_M = 180;

/** On a cliff the neighbors differ as much among themselves, so its pixels stay below this ratio. */
const MIN_HEIGHT_TO_SPREAD_RATIO = 2;

interface Neighborhood {
  medianM: number;
  /** The interquartile range. */
  spreadM: number;
}

/**
 * Levels each isolated spike or pit, in place. Its eight neighbors are leveled too, because the
 * publisher's resampling has spread the error to them.
 */
export function removeSpikes({ values, width, height }: Raster): void {
  const original = values.slice();
  const neighborOffsets = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];

  function describeNeighborhood(index: number): Neighborhood {
    const sortedM = Float32Array.from(neighborOffsets, (offset) => original[index + offset] ?? NaN);
    const [, , lowM = NaN, lowMiddleM = NaN, highMiddleM = NaN, highM = NaN] = sortedM.sort();
    return { medianM: (lowMiddleM + highMiddleM) / 2, spreadM: highM - lowM };
  }

  function isSpike(index: number): boolean {
    const elevationM = original[index] ?? NaN;
    // A cheap test along the row spares nearly all pixels the sort.
    const offsetM = elevationM - ((original[index - 1] ?? NaN) + (original[index + 1] ?? NaN)) / 2;
    if (Number.isNaN(offsetM) || Math.abs(offsetM) < MIN_SPIKE_HEIGHT_M / 2) return false;
    const { medianM, spreadM } = describeNeighborhood(index);
    const thresholdM = Math.max(MIN_SPIKE_HEIGHT_M, MIN_HEIGHT_TO_SPREAD_RATIO * spreadM);
    return Math.abs(elevationM - medianM) > thresholdM;
  }

  function levelPixel(index: number): void {
    const { medianM } = describeNeighborhood(index);
    if (!Number.isNaN(medianM) && !Number.isNaN(original[index])) values[index] = medianM;
  }

  for (let row = 2; row < height - 2; row++) {
    for (let index = row * width + 2; index < (row + 1) * width - 2; index++) {
      if (!isSpike(index)) continue;
      for (const offset of [0, ...neighborOffsets]) levelPixel(index + offset);
    }
  }
}
