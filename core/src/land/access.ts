import { type LandAccess, landAccessSchema, type LandParcel, type OwnerClass } from '../api/land';

/** The access values of land that a hiker must not enter. */
export const PROHIBITED_ACCESSES = ['private', 'closed'] as const satisfies LandAccess[];
export type ProhibitedAccess = (typeof PROHIBITED_ACCESSES)[number];

const DEFAULT_ACCESS_BY_OWNER_CLASS: Partial<Record<OwnerClass, LandAccess>> = {
  forest_service: 'public',
  blm: 'public',
  national_park: 'public',
  military: 'closed',
  tribal: 'restricted',
};

/** `statedAccess` is null where the source gives none. Private land is never anything else. */
export function resolveAccess(
  ownerClass: OwnerClass,
  statedAccess: LandAccess | null,
): Pick<LandParcel, 'access' | 'isAccessInferred'> {
  if (ownerClass === 'private') return { access: 'private', isAccessInferred: false };
  if (statedAccess) return { access: statedAccess, isAccessInferred: false };
  return { access: DEFAULT_ACCESS_BY_OWNER_CLASS[ownerClass] ?? 'unknown', isAccessInferred: true };
}

/** A higher rank is more restrictive. */
export function getRestrictionRank(access: LandAccess): number {
  return landAccessSchema.options.indexOf(access);
}

export function getProhibitedAccess(parcel: LandParcel | null): ProhibitedAccess | null {
  return PROHIBITED_ACCESSES.find((access) => access === parcel?.access) ?? null;
}
