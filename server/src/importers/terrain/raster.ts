/** A rectangle of pixels within a larger pixel grid. */
export interface PixelWindow {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The values of a window in row order. NaN means no data. */
export interface Raster extends PixelWindow {
  values: Float32Array;
}

export function createRaster({ left, top, width, height }: PixelWindow, value = NaN): Raster {
  return { left, top, width, height, values: new Float32Array(width * height).fill(value) };
}

export function expandWindow(window: PixelWindow, margin: number): PixelWindow {
  return {
    left: window.left - margin,
    top: window.top - margin,
    width: window.width + 2 * margin,
    height: window.height + 2 * margin,
  };
}

/** Divides element by element. `Float32Array.map` takes six times as long as this loop. */
export function divideValues(dividends: Float32Array, divisors: Float32Array): Float32Array {
  const quotients = new Float32Array(dividends.length);
  for (let index = 0; index < quotients.length; index++) {
    quotients[index] = (dividends[index] ?? NaN) / (divisors[index] ?? NaN);
  }
  return quotients;
}

/** Copies the pixels where the two rasters overlap. */
export function copyOverlap(source: Raster, target: Raster): void {
  const left = Math.max(source.left, target.left);
  const right = Math.min(source.left + source.width, target.left + target.width);
  const bottom = Math.min(source.top + source.height, target.top + target.height);
  if (left >= right) return;
  for (let row = Math.max(source.top, target.top); row < bottom; row++) {
    const sourceStart = (row - source.top) * source.width + left - source.left;
    const targetStart = (row - target.top) * target.width + left - target.left;
    target.values.set(source.values.subarray(sourceStart, sourceStart + right - left), targetStart);
  }
}

/** The squares of `blockSize` pixels, aligned to the grid's origin, that `window` overlaps. */
export function* iterateBlocks(window: PixelWindow, blockSize: number): Generator<PixelWindow> {
  const firstLeft = Math.floor(window.left / blockSize) * blockSize;
  const firstTop = Math.floor(window.top / blockSize) * blockSize;
  for (let top = firstTop; top < window.top + window.height; top += blockSize) {
    for (let left = firstLeft; left < window.left + window.width; left += blockSize) {
      yield { left, top, width: blockSize, height: blockSize };
    }
  }
}
