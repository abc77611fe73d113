import { getAgency, isKnownAgency, UNKNOWN_AGENCY_CODE } from '@lodgepole/core/land/agencies';

import {
  buildOwnership,
  getFieldCode,
  getFieldText,
  type LandFormat,
  requireAnyField,
} from './landRecord';
import { normalizeUnitName } from './unitName';

/** The geodatabase's name and the shapefile's, which is cut to 10 characters. */
const AGENCY_FIELDS = ['admin_agency_code', 'admin_agen'];

/** The codes that differ from PAD-US's. */
const AGENCY_BY_SMA_CODE: Partial<Record<string, string>> = {
  OTHFE: 'OTHF',
  ST: 'OTHS',
  LG: 'UNKL',
  ARMY: 'DOD',
  NAVY: 'DOD',
  USAF: 'DOD',
  USMC: 'DOD',
  NTVALL: 'TRIB',
  NTVPIC: 'TRIB',
};

/** The Bureau of Land Management's Surface Management Agency map. */
export const BLM_SMA_FORMAT: LandFormat = {
  idPrefix: 'sma',
  hasParcelPerPolygon: true,
  parseRecord(properties) {
    requireAnyField(properties, ...AGENCY_FIELDS);
    const smaCode = getFieldCode(properties, ...AGENCY_FIELDS);
    if (!smaCode) return { skipReason: 'without an agency' };
    const code = AGENCY_BY_SMA_CODE[smaCode] ?? smaCode;
    const agency = isKnownAgency(code) ? code : null;
    const name = normalizeUnitName(getFieldText(properties, 'admin_unit_name', 'admin_unit'));
    return {
      ownership: buildOwnership({
        owner: agency ?? UNKNOWN_AGENCY_CODE,
        manager: agency === 'PVT' ? null : agency,
        name: name === getAgency(code).name ? null : name,
      }),
      // The map marks as private whatever BLM has no agency for, many city parks included.
      isFallback: agency === 'PVT',
    };
  },
};
