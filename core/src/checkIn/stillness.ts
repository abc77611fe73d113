import type { LatLon } from '../geo/coordinates';
import { getDistanceM } from '../geo/distance';
import { type Fix, hasPosition, isUsableFix, MAX_ACCURACY_M } from '../track/fix';
import { MS_PER_SECOND } from '../units/time';

const STILL_RADIUS_M = 50;

/** A run of fixes outside the radius is GPS error, not movement, until it reaches both. */
const MIN_MOVEMENT_FIX_COUNT = 3;
const MIN_MOVEMENT_DURATION_MS = 15 * MS_PER_SECOND;

/**
 * With one anchor, a hiker who stopped at the edge of its radius would drift out of it much later,
 * and restart the timer. Overlapping anchors leave one near the middle of every resting spot.
 */
const ANCHOR_SPACING_M = STILL_RADIUS_M / 2;

/** A position within whose radius the hiker has stayed since `sinceMs`. */
interface Anchor extends LatLon {
  accuracyM: number;
  sinceMs: number;
  outsideFixCount: number;
  /** The time of the first fix that `outsideFixCount` counts. */
  outsideSinceMs: number | null;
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

function createAnchor({ lat, lon, accuracyM }: Fix, sinceMs: number): Anchor {
  return { lat, lon, accuracyM, sinceMs, outsideFixCount: 0, outsideSinceMs: null };
}

/** An inaccurate position is evidence only when even twice its error cannot explain a distance. */
function getErrorMarginM({ accuracyM }: Anchor | Fix): number {
  return accuracyM > MAX_ACCURACY_M ? 2 * accuracyM : 0;
}

function updateAnchor(anchor: Anchor, fix: Fix): Anchor {
  const excessM = getDistanceM(anchor, fix) - STILL_RADIUS_M;
  if (isUsableFix(fix) && excessM <= getErrorMarginM(anchor)) {
    // The first accurate fix corrects an inaccurate anchor, and is not movement away from it.
    return anchor.accuracyM > MAX_ACCURACY_M
      ? createAnchor(fix, anchor.sinceMs)
      : { ...anchor, outsideFixCount: 0, outsideSinceMs: null };
  }
  if (excessM <= getErrorMarginM(fix)) return anchor;
  return {
    ...anchor,
    outsideFixCount: anchor.outsideFixCount + 1,
    outsideSinceMs: anchor.outsideSinceMs ?? fix.timeMs,
  };
}

function hasLeftAnchor({ outsideFixCount, outsideSinceMs }: Anchor, timeMs: number): boolean {
  const outsideDurationMs = timeMs - (outsideSinceMs ?? timeMs);
  return outsideFixCount >= MIN_MOVEMENT_FIX_COUNT && outsideDurationMs >= MIN_MOVEMENT_DURATION_MS;
}

/** Ignores a repeated or out-of-order `fix`, and one without a position. */
export function updateStillness(stillness: Stillness, fix: Fix): Stillness {
  if (fix.timeMs <= stillness.lastFixTimeMs || !hasPosition(fix)) return stillness;

  const anchors = stillness.anchors
    .map((anchor) => updateAnchor(anchor, fix))
    .filter((anchor) => !hasLeftAnchor(anchor, fix.timeMs));
  if (anchors.every((anchor) => getDistanceM(anchor, fix) > ANCHOR_SPACING_M)) {
    // A first fix shows no movement, however late it comes.
    const sinceMs = stillness.anchors.length === 0 ? stillness.sinceMs : fix.timeMs;
    anchors.push(createAnchor(fix, sinceMs));
  }
  return { sinceMs: anchors[0]?.sinceMs ?? fix.timeMs, lastFixTimeMs: fix.timeMs, anchors };
}
