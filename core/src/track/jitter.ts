import { getDistanceM } from '../geo/distance';
import { MS_PER_SECOND } from '../units/time';
import type { Fix } from './fix';

/** The jitter reflects about the last 20 fixes. */
const SMOOTHING_FACTOR = 0.05;

/** Between neighbors further apart in time, the trail's own bends exceed the GPS noise. */
const MAX_NEIGHBOR_SPAN_MS = 20 * MS_PER_SECOND;

/** Measures fix-to-fix noise, at any fix rate. */
export interface JitterEstimator {
  /** The last two, oldest first. */
  recentFixes: Fix[];
  /** A running mean of `getDeviationM`. */
  jitterM: number;
}

export function createJitterEstimator(): JitterEstimator {
  return { recentFixes: [], jitterM: 0 };
}

/** The distance from `middle` to the position interpolated between its neighbors. */
function getDeviationM(first: Fix, middle: Fix, last: Fix): number {
  const fraction = (middle.timeMs - first.timeMs) / (last.timeMs - first.timeMs);
  return getDistanceM(middle, {
    lat: first.lat + fraction * (last.lat - first.lat),
    lon: first.lon + fraction * (last.lon - first.lon),
  });
}

/** Mutates `estimator`. `fix` must be later than the fixes before it. */
export function addJitterSample(estimator: JitterEstimator, fix: Fix): void {
  const [first, middle] = estimator.recentFixes;
  estimator.recentFixes = [...estimator.recentFixes.slice(-1), fix];
  if (!first || !middle || fix.timeMs - first.timeMs > MAX_NEIGHBOR_SPAN_MS) return;

  const deviationM = getDeviationM(first, middle, fix);
  estimator.jitterM += SMOOTHING_FACTOR * (deviationM - estimator.jitterM);
}
