import type { LandAccess, LandDesignation } from '@lodgepole/core/api/land';
import { isKnownAgency, UNKNOWN_AGENCY_CODE } from '@lodgepole/core/land/agencies';

import {
  buildOwnership,
  getFieldCode,
  getFieldText,
  type LandFormat,
  type LandRecord,
  type Properties,
  type RecordOwnership,
  requireAnyField,
} from './landRecord';
import { normalizeUnitName } from './unitName';

/** Some exports write the description of a code in its place. */
const ACCESS_BY_CODE: Partial<Record<string, LandAccess>> = {
  OA: 'public',
  'OPEN ACCESS': 'public',
  RA: 'restricted',
  'RESTRICTED ACCESS': 'restricted',
  XA: 'closed',
  CLOSED: 'closed',
};
const UNSTATED_ACCESS_CODES = new Set(['', 'UK', 'UNKNOWN']);

/** The agency code for a record that gives only `Own_Type` or `Mang_Type`. */
const AGENCY_BY_TYPE: Partial<Record<string, string>> = {
  FED: 'OTHF',
  TRIB: 'TRIB',
  STAT: 'OTHS',
  DIST: 'REG',
  LOC: 'UNKL',
  NGO: 'NGO',
  PVT: 'PVT',
  JNT: 'JNT',
  TERR: 'TERR',
};

/** A GIS tool can export the description of each code, which would hide the owner. */
const OWNER_TYPE_DESCRIPTIONS = new Set(['FEDERAL', 'STATE', 'LOCAL GOVERNMENT', 'PRIVATE']);

/** Managers whose code is generic, so that `Loc_Mang` adds the organization's name. */
const LOCAL_MANAGERS = new Set(['REG', 'RWD', 'CITY', 'CNTY', 'UNKL', 'NGO']);

/** For a file without `Category`: the `Des_Tp` values that never describe ownership. */
const CATEGORY_BY_DESIGNATION_TYPE: Partial<Record<string, string>> = {
  PROC: 'PROCLAMATION',
  WA: 'DESIGNATION',
  WSA: 'DESIGNATION',
  CONE: 'EASEMENT',
  RECE: 'EASEMENT',
  HCAE: 'EASEMENT',
  AGRE: 'EASEMENT',
  RANE: 'EASEMENT',
  FORE: 'EASEMENT',
  OTHE: 'EASEMENT',
  UNKE: 'EASEMENT',
};

interface PadusFields {
  category: string;
  designationType: string;
  /** The owner fields say `DESG`: an agency's overlay on land of any owner. */
  isOverlay: boolean;
  owner: string | null;
  manager: string | null;
  managerName: string | null;
  name: string | null;
  statedAccess: LandAccess | null;
}

function findAgency(code: string, type: string): string | null {
  if (type === 'PVT') return 'PVT';
  return isKnownAgency(code) ? code : (AGENCY_BY_TYPE[type] ?? null);
}

/** An unrecognized value may state a restriction, so it must not fall back to an open default. */
function parseAccess(code: string): LandAccess | null {
  return UNSTATED_ACCESS_CODES.has(code) ? null : (ACCESS_BY_CODE[code] ?? 'unknown');
}

function parseFields(properties: Properties): PadusFields {
  const ownerCode = getFieldCode(properties, 'own_name');
  const ownerType = getFieldCode(properties, 'own_type');
  if (OWNER_TYPE_DESCRIPTIONS.has(ownerType)) {
    throw new Error(
      `Own_Type is "${ownerType}", expected a code such as FED; export the raw values`,
    );
  }
  const designationType = getFieldCode(properties, 'des_tp');
  const manager = findAgency(
    getFieldCode(properties, 'mang_name'),
    getFieldCode(properties, 'mang_type'),
  );
  const hasLocalManager = manager !== null && LOCAL_MANAGERS.has(manager);
  return {
    category:
      getFieldCode(properties, 'category', 'featclass') ||
      (CATEGORY_BY_DESIGNATION_TYPE[designationType] ?? 'FEE'),
    designationType,
    isOverlay: ownerType === 'DESG' || ownerCode === 'DESG',
    owner: findAgency(ownerCode, ownerType),
    manager,
    managerName: hasLocalManager ? normalizeUnitName(getFieldText(properties, 'loc_mang')) : null,
    name: normalizeUnitName(getFieldText(properties, 'unit_nm')),
    statedAccess: parseAccess(getFieldCode(properties, 'pub_access', 'access')),
  };
}

/** Military and tribal control decides access, even where another agency holds the title. */
function findControllingClass({
  designationType,
  manager,
}: PadusFields): 'military' | 'tribal' | undefined {
  if (designationType === 'MIL' || manager === 'DOD') return 'military';
  if (designationType === 'TRIBL' || manager === 'TRIB' || manager === 'BIA') return 'tribal';
  return undefined;
}

function parseFee(fields: PadusFields): RecordOwnership {
  const owner = fields.owner ?? UNKNOWN_AGENCY_CODE;
  const ownerClass = owner === 'PVT' ? 'private' : findControllingClass(fields);
  return buildOwnership({ ...fields, owner, ownerClass });
}

function parseEasement({ owner, manager }: PadusFields): LandRecord {
  return {
    designation: { kind: 'easement', name: null, manager },
    ownership: owner === 'PVT' ? buildOwnership({ owner }) : undefined,
  };
}

/** PAD-US has military and tribal areas only as boundaries, which must not make land public. */
function parseControlledArea(
  fields: PadusFields,
  ownerClass: 'military' | 'tribal',
): RecordOwnership {
  return buildOwnership({
    ...fields,
    owner: ownerClass === 'military' ? 'DOD' : 'TRIB',
    statedAccess: fields.statedAccess === 'public' ? null : fields.statedAccess,
  });
}

function parseDesignation(fields: PadusFields): LandDesignation {
  const { category, designationType, isOverlay, owner, manager } = fields;
  if (designationType === 'WA') return { kind: 'wilderness', name: fields.name, manager };
  const kind = category === 'PROCLAMATION' ? 'proclamation' : 'other';
  const hasUnknownOwner = owner === null && !isOverlay && kind === 'other';
  return { kind, name: owner === 'PVT' || hasUnknownOwner ? null : fields.name, manager };
}

/** The Protected Areas Database of the United States. */
export const PADUS_FORMAT: LandFormat = {
  idPrefix: 'pad',
  hasParcelPerPolygon: false,
  parseRecord(properties) {
    requireAnyField(properties, 'category', 'featclass', 'own_type', 'own_name');
    const fields = parseFields(properties);
    if (fields.category === 'MARINE') return { skipReason: 'of marine areas' };
    if (fields.category === 'EASEMENT') return parseEasement(fields);
    if (fields.category === 'FEE' && !fields.isOverlay) return { ownership: parseFee(fields) };
    const controllingClass = findControllingClass(fields);
    if (controllingClass) return { ownership: parseControlledArea(fields, controllingClass) };
    return { designation: parseDesignation(fields) };
  },
};
