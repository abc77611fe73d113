import type { Bbox } from '@lodgepole/core/geo/coordinates';

/** About 10 m, which is finer than a fire's perimeter is mapped. */
export const MIN_TOLERANCE_DEG = 0.0001;
/** About one point on a phone that shows the whole country. */
export const MAX_TOLERANCE_DEG = 0.05;

export const TOLERANCES_DEG = [MIN_TOLERANCE_DEG, 0.0003, 0.001, 0.003, 0.01, MAX_TOLERANCE_DEG];

/** The app requests about twice what it shows, so this is about one step per screen point. */
const STEPS_PER_BBOX = 1500;

export function getToleranceDeg([west, south, east, north]: Bbox): number {
  const stepDeg = Math.max(east - west, north - south) / STEPS_PER_BBOX;
  return TOLERANCES_DEG.findLast((toleranceDeg) => toleranceDeg <= stepDeg) ?? MIN_TOLERANCE_DEG;
}
