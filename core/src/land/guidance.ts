import type { LandDesignation, LandParcel, OwnerClass } from '../api/land';
import { getProhibitedAccess } from './access';

const GUIDANCE_BY_OWNER_CLASS: Record<OwnerClass, string[]> = {
  forest_service: [
    'Hiking on and off trail is usually allowed, and so is camping away from roads and water.',
    'Fire rules and closures change with the season. Check with the ranger district.',
  ],
  blm: [
    'Hiking and camping for up to 14 days are usually allowed.',
    'Some parcels can only be reached across private land. Leave gates as you find them.',
  ],
  national_park: [
    'An entrance fee may apply, and overnight trips usually need a permit.',
    'Pets are not allowed on most trails. Leave plants, rocks and artifacts in place.',
  ],
  wildlife_refuge: [
    'Visits are usually limited to marked trails in daylight.',
    'Areas close for nesting and hunting seasons. Camping is rarely allowed.',
  ],
  other_federal: [
    'Rules differ from site to site. Check with the agency before you go.',
    'Keep away from dams, canals and other facilities.',
  ],
  military: [
    'Entry needs permission from the installation.',
    'Ranges can hold unexploded munitions. Never touch anything you find.',
  ],
  tribal: [
    'This is a sovereign nation’s land, not public land.',
    'Hiking often needs a tribal permit or guide. Ask the tribe first.',
  ],
  state: [
    'Parks, forests and wildlife areas each have their own fees, hours and seasons.',
    'State trust land is often leased, and may need a permit or be closed.',
  ],
  local: [
    'Parks often close at night and rarely allow camping.',
    'Watershed and utility land may need a permit or be closed.',
  ],
  nonprofit: [
    'A land trust or similar group owns this land and decides who may visit.',
    'Where visits are allowed, stay on marked trails.',
  ],
  private: [
    'Land can be private even where there is no sign or fence.',
    'Where a signed public trail or road crosses it, stay on that route.',
  ],
  unknown: ['Treat this land as private unless signs say that it is open.'],
};

const CLOSED_GUIDANCE = [
  'Land can be closed to protect wildlife, water or people, whoever owns it.',
  'Ask the manager whether a permit or guided visit is available.',
];

const RESTRICTED_GUIDANCE = 'Ask the manager about permits and open seasons before you go.';
const WILDERNESS_GUIDANCE = 'Wilderness allows no bikes, drones or motors, and may need a permit.';
const EASEMENT_GUIDANCE = 'An easement limits development. It rarely gives a right to enter.';

function listParcelGuidance({ access, ownerClass }: LandParcel): string[] {
  if (access === 'private') return GUIDANCE_BY_OWNER_CLASS.private;
  if (access === 'closed' && ownerClass !== 'military') return CLOSED_GUIDANCE;
  if (access === 'restricted' && ownerClass !== 'tribal') {
    return [RESTRICTED_GUIDANCE, ...GUIDANCE_BY_OWNER_CLASS[ownerClass]];
  }
  return GUIDANCE_BY_OWNER_CLASS[ownerClass];
}

/** General advice for this kind of land. It never describes a visit to private or closed land. */
export function listGuidance(parcel: LandParcel, designations: LandDesignation[]): string[] {
  const kinds = new Set(designations.map(({ kind }) => kind));
  const lines = [...listParcelGuidance(parcel)];
  if (kinds.has('wilderness') && !getProhibitedAccess(parcel)) lines.push(WILDERNESS_GUIDANCE);
  if (kinds.has('easement')) lines.push(EASEMENT_GUIDANCE);
  return lines;
}
