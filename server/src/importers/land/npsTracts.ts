import { UNKNOWN_AGENCY_CODE } from '@lodgepole/core/land/agencies';

import {
  buildOwnership,
  getFieldCode,
  type LandFormat,
  type Properties,
  requireAnyField,
} from './landRecord';

const OWNER_BY_STATUS: Partial<Record<string, string>> = {
  FED: 'NPS',
  OTFED: 'OTHF',
  PUB: 'PUB',
  PRIV: 'PVT',
};

/** False for an easement, a right of way, or mineral, timber or improvement rights. */
function isSurfaceEstate(properties: Properties): boolean {
  const estate = getFieldCode(properties, 'estate');
  if (estate) return estate.startsWith('FEE');
  return !getFieldCode(properties, 'interest').includes('LESS THAN FEE');
}

/** The National Park Service's tracts, which show the inholdings of a park. */
export const NPS_TRACTS_FORMAT: LandFormat = {
  idPrefix: 'nps',
  hasParcelPerPolygon: false,
  parseRecord(properties) {
    requireAnyField(properties, 'status');
    const owner = OWNER_BY_STATUS[getFieldCode(properties, 'status')];
    if (!owner) return { skipReason: 'without a known STATUS' };
    if (owner === 'PVT') return { ownership: buildOwnership({ owner }) };
    // Someone else owns the surface. Skipping the tract would let a later dataset call it public.
    if (!isSurfaceEstate(properties))
      return { ownership: buildOwnership({ owner: UNKNOWN_AGENCY_CODE }) };
    if (owner !== 'NPS') return { ownership: buildOwnership({ owner }) };
    // The lines between a park's own tracts are acquisition history, not boundaries.
    return {
      ownership: buildOwnership({ owner, manager: owner }),
      mergeKey: `NPS ${getFieldCode(properties, 'alpha')}`,
    };
  },
};
