import type { Bbox } from '@lodgepole/core/geo/coordinates';

/** About 7 km. A finer grid would only cause more requests. */
const MIN_STEP_DEG = 1 / 16;

/**
 * `bbox` with a margin, rounded outward to a grid of its own scale. Small movements keep the same
 * result, which suits a cache key and does not reveal an exact position.
 */
export function getRequestBbox([west, south, east, north]: Bbox, marginFraction: number): Bbox {
  const spanDeg = Math.max(east - west, north - south);
  const marginDeg = spanDeg * marginFraction;
  const stepDeg = Math.max(2 ** Math.floor(Math.log2(spanDeg / 4)), MIN_STEP_DEG);
  const roundDown = (valueDeg: number): number =>
    Math.floor((valueDeg - marginDeg) / stepDeg) * stepDeg;
  const roundUp = (valueDeg: number): number =>
    Math.ceil((valueDeg + marginDeg) / stepDeg) * stepDeg;
  return [
    Math.max(roundDown(west), -180),
    Math.max(roundDown(south), -90),
    Math.min(roundUp(east), 180),
    Math.min(roundUp(north), 90),
  ];
}
