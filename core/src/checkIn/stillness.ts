import type { LatLon } from '../geo/coordinates';
import { getDistanceM } from '../geo/distance';
import { type Fix, hasPosition, isUsableFix } from '../track/fix';

const STILL_RADIUS_M = 50;

/** Fewer consecutive fixes outside the radius are GPS strays, not movement. */
const MOVEMENT_FIX_COUNT = 5;

/**
 * With one anchor, a hiker who stopped at the edge of its radius would drift out of it much later,
 * and restart the timer. Overlapping anchors leave one near the middle of every resting spot.
 */
const ANCHOR_SPACING_M = STILL_RADIUS_M / 2;

/** A position within whose radius the hiker has stayed since `sinceMs`. */
interface Anchor extends LatLon {
  sinceMs: number;
  outsideFixCount: number;
}

export interface Stillness {
  /** The hiker has stayed within STILL_RADIUS_M since this time. */
  sinceMs: number;
  lastFixTimeMs: number;
  /** Oldest first. */
  anchors: Anchor[];
}

export function createStillness(nowMs: number): Stillness {
  return { sinceMs: nowMs, lastFixTimeMs: nowMs, anchors: [] };
}

function countOutsideFixes(anchor: Anchor, fix: Fix): number {
  const distanceM = getDistanceM(anchor, fix);
  if (isUsableFix(fix)) return distanceM > STILL_RADIUS_M ? anchor.outsideFixCount + 1 : 0;
  // An inaccurate fix is evidence only when even twice its error cannot explain the distance.
  const isOutside = distanceM > STILL_RADIUS_M + 2 * fix.accuracyM;
  return anchor.outsideFixCount + (isOutside ? 1 : 0);
}

/** Ignores a repeated or out-of-order `fix`, and one without a position. */
export function updateStillness(stillness: Stillness, fix: Fix): Stillness {
  if (fix.timeMs <= stillness.lastFixTimeMs || !hasPosition(fix)) return stillness;

  const anchors = stillness.anchors
    .map((anchor) => ({ ...anchor, outsideFixCount: countOutsideFixes(anchor, fix) }))
    .filter(({ outsideFixCount }) => outsideFixCount < MOVEMENT_FIX_COUNT);
  if (anchors.every((anchor) => getDistanceM(anchor, fix) > ANCHOR_SPACING_M)) {
    // A first fix shows no movement, however late it comes.
    const sinceMs = stillness.anchors.length === 0 ? stillness.sinceMs : fix.timeMs;
    anchors.push({ lat: fix.lat, lon: fix.lon, sinceMs, outsideFixCount: 0 });
  }
  return { sinceMs: anchors[0]?.sinceMs ?? fix.timeMs, lastFixTimeMs: fix.timeMs, anchors };
}
