import type { OwnerClass } from '../api/land';

interface Agency {
  name: string;
  ownerClass: OwnerClass;
}

/** PAD-US's agency codes, and `PUB` for the non-federal public tracts inside a national park. */
const AGENCY_BY_CODE = new Map<string, Agency>([
  ['USFS', { name: 'U.S. Forest Service', ownerClass: 'forest_service' }],
  ['BLM', { name: 'Bureau of Land Management', ownerClass: 'blm' }],
  ['NPS', { name: 'National Park Service', ownerClass: 'national_park' }],
  ['FWS', { name: 'U.S. Fish and Wildlife Service', ownerClass: 'wildlife_refuge' }],
  ['USBR', { name: 'Bureau of Reclamation', ownerClass: 'other_federal' }],
  ['USACE', { name: 'Army Corps of Engineers', ownerClass: 'other_federal' }],
  ['DOE', { name: 'Department of Energy', ownerClass: 'other_federal' }],
  ['TVA', { name: 'Tennessee Valley Authority', ownerClass: 'other_federal' }],
  ['NRCS', { name: 'Natural Resources Conservation Service', ownerClass: 'other_federal' }],
  ['ARS', { name: 'Agricultural Research Service', ownerClass: 'other_federal' }],
  ['BOEM', { name: 'Bureau of Ocean Energy Management', ownerClass: 'other_federal' }],
  ['BPA', { name: 'Bonneville Power Administration', ownerClass: 'other_federal' }],
  ['NOAA', { name: 'NOAA', ownerClass: 'other_federal' }],
  ['OTHF', { name: 'Federal agency', ownerClass: 'other_federal' }],
  ['DOD', { name: 'Department of Defense', ownerClass: 'military' }],
  ['BIA', { name: 'Bureau of Indian Affairs', ownerClass: 'tribal' }],
  ['TRIB', { name: 'Tribal nation', ownerClass: 'tribal' }],
  ['SPR', { name: 'State Parks and Recreation', ownerClass: 'state' }],
  ['SDC', { name: 'State Department of Conservation', ownerClass: 'state' }],
  ['SDNR', { name: 'State Department of Natural Resources', ownerClass: 'state' }],
  ['SDOL', { name: 'State Department of Lands', ownerClass: 'state' }],
  ['SFW', { name: 'State Fish and Wildlife', ownerClass: 'state' }],
  ['SLB', { name: 'State Land Board', ownerClass: 'state' }],
  ['OTHS', { name: 'State agency', ownerClass: 'state' }],
  ['TERR', { name: 'Territorial government', ownerClass: 'state' }],
  ['REG', { name: 'Regional agency', ownerClass: 'local' }],
  ['RWD', { name: 'Water district', ownerClass: 'local' }],
  ['CITY', { name: 'City government', ownerClass: 'local' }],
  ['CNTY', { name: 'County government', ownerClass: 'local' }],
  ['UNKL', { name: 'Local government', ownerClass: 'local' }],
  ['PUB', { name: 'State or local government', ownerClass: 'local' }],
  ['NGO', { name: 'Non-profit organization', ownerClass: 'nonprofit' }],
  ['PVT', { name: 'Private owner', ownerClass: 'private' }],
  ['JNT', { name: 'Several organizations', ownerClass: 'unknown' }],
  ['OTHR', { name: 'Other organization', ownerClass: 'unknown' }],
]);

export const UNKNOWN_AGENCY_CODE = 'UNK';
const UNKNOWN_AGENCY: Agency = { name: 'Unknown owner', ownerClass: 'unknown' };

export function isKnownAgency(code: string): boolean {
  return AGENCY_BY_CODE.has(code);
}

export function getAgency(code: string): Agency {
  return AGENCY_BY_CODE.get(code) ?? UNKNOWN_AGENCY;
}
