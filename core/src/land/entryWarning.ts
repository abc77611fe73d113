import type { LandCell, LandParcel } from '../api/land';
import type { LatLon } from '../geo/coordinates';
import { getDistanceM } from '../geo/distance';
import { formatProximity, type UnitSystem } from '../units/length';
import { PROHIBITED_ACCESSES, type ProhibitedAccess } from './access';
import { findNearestPiece, findOwnership } from './cellSearch';
import type { LandFix } from './currentLand';
import { BOUNDARY_DISCLAIMER, type LandWording } from './wording';

/** Over a minute of walking, which allows for late fixes and for approximate boundaries. */
const WARNING_DISTANCE_M = 100;

/** Well beyond `WARNING_DISTANCE_M`, so that a trail winding along a boundary warns once. */
const RESET_DISTANCE_M = 250;

/** A less accurate fix cannot tell whether the hiker is within `WARNING_DISTANCE_M`. */
const MAX_ACCURACY_M = 100;

/** No land farther than this from a fix affects a warning. */
export const MAX_SEARCH_RADIUS_M = RESET_DISTANCE_M + MAX_ACCURACY_M;

/** Added to the accuracy of a fix before it counts as inside, for the error of the boundary. */
const ENTRY_MARGIN_M = 25;

/** A warning that was given farther back than this no longer announces an entry. */
const MAX_WARNING_RANGE_M = 500;

/** Lasts from a warning until the hiker is `RESET_DISTANCE_M` from all land with that access. */
interface ActiveWarning {
  position: LatLon;
  hasEntered: boolean;
}

/** Plain JSON, so that a background task can store it. A hike starts with `{}`. */
export type EntryWarningState = Partial<Record<ProhibitedAccess, ActiveWarning>>;

export interface EntryWarning {
  access: ProhibitedAccess;
  parcel: LandParcel;
  /** 0 when the hiker is already on the parcel. */
  distanceM: number;
}

function findProhibitedLand(
  cells: LandCell[],
  fix: LandFix,
  access: ProhibitedAccess,
): EntryWarning | null {
  const { parcel } = findOwnership(cells, fix);
  if (parcel?.access === access) return { access, parcel, distanceM: 0 };
  const radiusM = RESET_DISTANCE_M + fix.accuracyM;
  const nearest = findNearestPiece(cells, fix, radiusM, (other) => other?.access === access);
  return nearest?.parcel ? { access, parcel: nearest.parcel, distanceM: nearest.distanceM } : null;
}

function isClearlyInside(
  cells: LandCell[],
  fix: LandFix,
  { access, distanceM }: EntryWarning,
): boolean {
  const radiusM = fix.accuracyM + ENTRY_MARGIN_M;
  return (
    distanceM === 0 && !findNearestPiece(cells, fix, radiusM, (other) => other?.access !== access)
  );
}

function advanceAccess(
  active: ActiveWarning | undefined,
  cells: LandCell[],
  fix: LandFix,
  access: ProhibitedAccess,
): { active?: ActiveWarning; warning?: EntryWarning } {
  const land = findProhibitedLand(cells, fix, access);
  if (!land) return {};
  const hasEntered = isClearlyInside(cells, fix, land);
  if (!active) {
    if (land.distanceM > WARNING_DISTANCE_M) return {};
    return { active: { position: { lat: fix.lat, lon: fix.lon }, hasEntered }, warning: land };
  }
  if (active.hasEntered || !hasEntered) return { active };
  const isOutOfRange = getDistanceM(active.position, fix) > MAX_WARNING_RANGE_M;
  return { active: { ...active, hasEntered }, warning: isOutOfRange ? land : undefined };
}

/**
 * Warns once on the approach to private land, and once for closed land, however many parcels
 * line the trail. A hiker who follows the boundary far beyond that warning and then crosses it is
 * told once more. `cells` must cover `MAX_SEARCH_RADIUS_M` around the fix.
 */
export function advanceEntryWarning(
  state: EntryWarningState,
  cells: LandCell[],
  fix: LandFix,
): { state: EntryWarningState; warning: EntryWarning | null } {
  if (fix.accuracyM > MAX_ACCURACY_M) return { state, warning: null };
  const nextState = { ...state };
  for (const access of PROHIBITED_ACCESSES) {
    const { active, warning } = advanceAccess(state[access], cells, fix, access);
    nextState[access] = active;
    // A warning for the other access, if one is due, follows with the next fix.
    if (warning) return { state: nextState, warning };
  }
  return { state: nextState, warning: null };
}

/** The warning that applies at `fix`, whether or not it has been given before. */
export function findEntryWarning(cells: LandCell[], fix: LandFix): EntryWarning | null {
  return advanceEntryWarning({}, cells, fix).warning;
}

export function describeEntryWarning(
  { access, parcel, distanceM }: EntryWarning,
  units: UnitSystem,
): LandWording {
  const advice = `${BOUNDARY_DISCLAIMER}, so watch for signs.`;
  if (distanceM === 0) return { headline: `You may be on ${access} land`, detail: advice };
  return {
    headline: access === 'private' ? 'Private land nearby' : 'Closed land nearby',
    detail: `${parcel.name ?? 'It'} begins about ${formatProximity(distanceM, units)} from you. ${advice}`,
  };
}
