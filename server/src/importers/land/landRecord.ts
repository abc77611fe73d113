import type { LandAccess, LandDesignation, LandParcel } from '@lodgepole/core/api/land';
import { resolveAccess } from '@lodgepole/core/land/access';
import { getAgency } from '@lodgepole/core/land/agencies';

export type Properties = Record<string, unknown>;

export type RecordOwnership = Omit<
  LandParcel,
  'id' | 'isAccessDisputed' | 'areaM2' | 'bbox' | 'source'
>;

/** What one source feature says about its polygons. A private easement has both parts. */
export interface LandRecord {
  ownership?: RecordOwnership;
  designation?: LandDesignation;
  /** Records of one file with equal keys become one parcel. */
  mergeKey?: string;
  /** The owner is the source's catch-all value, so the record never restricts another one. */
  isFallback?: boolean;
}

export interface LandFormat {
  /** Starts each parcel id. */
  idPrefix: string;
  /** A feature holds all land of one agency, so each of its polygons is a parcel. */
  hasParcelPerPolygon: boolean;
  /** Throws when a required field is absent. `skipReason` completes "Skipped 3 records …". */
  parseRecord(properties: Properties): LandRecord | { skipReason: string };
}

/** The first of the fields that holds text. Some exports write a space for an empty value. */
export function getFieldText(properties: Properties, ...fieldNames: string[]): string | null {
  for (const fieldName of fieldNames) {
    const value = properties[fieldName];
    // jsonb accepts neither NUL nor a lone surrogate.
    const text = typeof value === 'string' ? value.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim() : '';
    if (text) return text;
  }
  return null;
}

export function getFieldCode(properties: Properties, ...fieldNames: string[]): string {
  return getFieldText(properties, ...fieldNames)?.toUpperCase() ?? '';
}

export function requireAnyField(properties: Properties, ...fieldNames: string[]): void {
  if (!fieldNames.some((fieldName) => fieldName in properties)) {
    throw new Error(`a record has no field named ${fieldNames.join(' or ')}`);
  }
}

interface OwnershipFields extends Partial<
  Pick<RecordOwnership, 'name' | 'ownerClass' | 'manager' | 'managerName'>
> {
  owner: string;
  statedAccess?: LandAccess | null;
}

/** Drops all free text where the owner can be a person, so that it never reaches the database. */
export function buildOwnership({
  owner,
  ownerClass = getAgency(owner).ownerClass,
  name = null,
  manager = null,
  managerName = null,
  statedAccess = null,
}: OwnershipFields): RecordOwnership {
  const canNamePerson = ownerClass === 'private' || ownerClass === 'unknown';
  return {
    owner,
    ownerClass,
    manager,
    name: canNamePerson ? null : name,
    managerName: canNamePerson ? null : managerName,
    ...resolveAccess(ownerClass, statedAccess),
  };
}
