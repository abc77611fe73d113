import type { LatLon } from '../geo/coordinates';

/** A fix with a larger `accuracyM` is stored, but adds nothing to a track. */
export const MAX_ACCURACY_M = 30;

/** One position report of the phone. */
export interface Fix extends LatLon {
  timeMs: number;
  /** GPS altitude, whose datum depends on the platform. Null where the phone reports none. */
  altM: number | null;
  /** Radius of the horizontal 68% confidence circle. */
  accuracyM: number;
}

/** A fix as it is stored for a hike. */
export interface TrackPoint extends Fix {
  /** The number of pauses before the fix. */
  intervalIndex: number;
  /** Ground elevation, or null where the phone had no terrain tile when the fix arrived. */
  terrainAltM: number | null;
}

/** A receiver without a position can report (0, 0), and iOS a negative accuracy. */
export function hasPosition({ lat, lon, accuracyM }: Fix): boolean {
  return accuracyM >= 0 && Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
}

export function isUsableFix(fix: Fix): boolean {
  return hasPosition(fix) && fix.accuracyM <= MAX_ACCURACY_M;
}
