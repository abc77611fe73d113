import type { Raster } from './raster';

/** The distance from each pixel to the nearest NaN, in steps along rows and columns. */
export function measureEdgeDistances(raster: Raster, maxDistance: number): Raster {
  const distances = raster.values.map((value) => (Number.isNaN(value) ? 0 : maxDistance));
  sweepInFourDirections(raster, (index, previousIndex) => {
    distances[index] = Math.min(distances[index] ?? 0, (distances[previousIndex] ?? 0) + 1);
  });
  return { ...raster, values: distances };
}

/** Repeats edge values into every NaN, in place, so that a kernel can reach past the data. */
export function extendEdges(raster: Raster): void {
  const { values } = raster;
  const distances = values.map((value) => (Number.isNaN(value) ? Infinity : 0));
  sweepInFourDirections(raster, (index, previousIndex) => {
    const distance = (distances[previousIndex] ?? Infinity) + 1;
    if (distance < (distances[index] ?? 0)) {
      distances[index] = distance;
      values[index] = values[previousIndex] ?? NaN;
    }
  });
}

function sweepInFourDirections(
  { width, height }: Raster,
  visit: (index: number, previousIndex: number) => void,
): void {
  const pixelCount = width * height;
  for (let rowStart = 0; rowStart < pixelCount; rowStart += width) {
    for (let index = rowStart + 1; index < rowStart + width; index++) visit(index, index - 1);
    for (let index = rowStart + width - 2; index >= rowStart; index--) visit(index, index + 1);
  }
  for (let index = width; index < pixelCount; index++) visit(index, index - width);
  for (let index = pixelCount - width - 1; index >= 0; index--) visit(index, index + width);
}
