import type { LandAccess, LandDesignation, LandParcel } from '../api/land';
import { getAgency } from './agencies';
import type { Ownership } from './cellSearch';
import { OWNER_CLASSES } from './ownerClasses';

export interface LandWording {
  headline: string;
  detail: string;
}

export const BOUNDARY_DISCLAIMER = 'Boundaries are approximate';

/** For the two statuses that have no parcel. */
export const WORDING_BY_STATUS: Record<'no_record' | 'no_data', LandWording> = {
  no_record: {
    headline: 'No public record: may be private',
    detail: 'Our sources list no owner here. Look for signs and fences, and ask before you enter.',
  },
  no_data: {
    headline: 'No land data for this area',
    detail: 'We have no ownership records here. Check with the local land manager.',
  },
};

/** For the legend and for list rows. */
export const ACCESS_LABELS: Record<LandAccess, string> = {
  public: 'Open',
  unknown: 'Access unknown',
  restricted: 'Permit or season',
  closed: 'Closed',
  private: 'Private',
};

const WORDING_BY_ACCESS: Record<LandAccess, LandWording> = {
  public: { headline: 'Open to the public', detail: 'Posted signs apply.' },
  unknown: { headline: 'Access unknown', detail: 'Check with the manager before you go.' },
  restricted: { headline: 'Restricted access', detail: 'A permit, fee or season may apply.' },
  closed: { headline: 'Closed to the public', detail: 'Do not enter without permission.' },
  private: { headline: 'Private property', detail: 'Enter only with the owner’s permission.' },
};

const DESIGNATION_LABELS: Record<LandDesignation['kind'], string> = {
  wilderness: 'Wilderness',
  proclamation: 'Administrative boundary',
  easement: 'Easement',
  other: 'Special designation',
};

export function describeAccess(parcel: LandParcel): LandWording {
  const { headline, detail } = WORDING_BY_ACCESS[parcel.access];
  if (parcel.isAccessDisputed) {
    return { headline, detail: 'Our sources disagree here, so this is the stricter one.' };
  }
  if (parcel.access === 'public' && parcel.isAccessInferred) {
    return { headline: 'Generally open', detail: 'Closures and posted signs apply.' };
  }
  return { headline, detail };
}

/** The unit's name, else that of its own agency's boundary around it, else the kind of land. */
export function getParcelTitle(parcel: LandParcel, designations: LandDesignation[] = []): string {
  const agencyBoundary = designations.find(
    ({ kind, manager }) => kind === 'proclamation' && manager === parcel.owner,
  );
  return parcel.name ?? agencyBoundary?.name ?? OWNER_CLASSES[parcel.ownerClass].title;
}

export function getOwnershipTitle(
  { status, parcel }: Ownership,
  designations: LandDesignation[] = [],
): string {
  if (parcel) return getParcelTitle(parcel, designations);
  return status === 'no_record' ? 'No owner on record' : 'Ownership not mapped';
}

/** The source and its year, with the disclaimer. */
export function describeSource(parcel: LandParcel | null): string {
  if (!parcel) return `${BOUNDARY_DISCLAIMER}.`;
  const { credit, publishedAt } = parcel.source;
  return `${credit}, ${publishedAt.slice(0, 'YYYY'.length)}. ${BOUNDARY_DISCLAIMER}.`;
}

export function getManagerName({ manager, managerName }: LandParcel): string | null {
  return managerName ?? (manager && getAgency(manager).name);
}

export function getDesignationTitle({ kind, name }: LandDesignation): string {
  if (name === null) return DESIGNATION_LABELS[kind];
  return kind === 'proclamation' ? `${name} boundary` : name;
}
