import type { Bbox, Position } from '@lodgepole/core/geo/coordinates';
import { measureLine } from '@lodgepole/core/geo/measuredLine';
import { sumBy } from 'es-toolkit';
import type { Geometry } from 'geojson';

import { readVectorFeatures } from '../../vectorFile';
import { isExcludedName, isOtherUseName } from '../names/nameRules';
import { parseTrailName } from '../names/trailName';
import type { SourceLine } from './sourceLine';

/** Simplification shortens a line by less. A larger surveyed length is the whole trail's. */
const MAX_LENGTH_FACTOR = 1.5;

export type HikerUse = 'allowed' | 'excluded' | 'unknown';

export interface AgencyRecord {
  hikerUse: HikerUse;
  trailNumber?: string;
  surveyedLengthM?: number;
}

/** Returns the first non-empty value of the lower-case `fieldNames`, or an empty string. */
export type FieldReader = (...fieldNames: string[]) => string;

export interface AgencySchema {
  /** In order of preference. A file must have at least one of them. */
  nameFields: string[];
  parseRecord(readField: FieldReader): AgencyRecord;
}

export async function* readAgencyLines(
  filePath: string,
  bbox: Bbox | null,
  schema: AgencySchema,
): AsyncGenerator<SourceLine> {
  let featureCount = 0;
  let hasTrailFeature = false;
  for await (const { geometry, properties } of readVectorFeatures(filePath, { bbox })) {
    const parts = getLineParts(geometry);
    featureCount++;
    hasTrailFeature ||= parts.length > 0 && schema.nameFields.some((name) => name in properties);
    yield* toSourceLines(parts, createFieldReader(properties), schema);
  }
  if (featureCount > 0 && !hasTrailFeature) {
    throw new Error(`no feature is a line with a field named ${schema.nameFields.join(' or ')}`);
  }
}

function toSourceLines(
  parts: Position[][],
  readField: FieldReader,
  schema: AgencySchema,
): SourceLine[] {
  const sourceName = readField(...schema.nameFields);
  const { hikerUse, trailNumber, surveyedLengthM } = schema.parseRecord(readField);
  if (hikerUse === 'excluded' || isExcludedName(sourceName)) return [];
  if (hikerUse === 'unknown' && isOtherUseName(sourceName)) return [];

  const name = parseTrailName(sourceName, trailNumber);
  const lengthFactor = surveyedLengthM ? getLengthFactor(parts, surveyedLengthM) : 1;
  return parts.map((positions) => ({
    type: 'line',
    kind: 'path',
    ...name,
    positions,
    lengthFactor,
  }));
}

function getLengthFactor(parts: Position[][], surveyedLengthM: number): number {
  const lengthFactor = surveyedLengthM / sumBy(parts, (part) => measureLine(part).lengthM);
  return lengthFactor > 1 && lengthFactor <= MAX_LENGTH_FACTOR ? lengthFactor : 1;
}

function createFieldReader(properties: Record<string, unknown>): FieldReader {
  return (...fieldNames) =>
    fieldNames
      .map((fieldName) => properties[fieldName])
      .filter((value) => typeof value === 'string' || typeof value === 'number')
      .map((value) => String(value).trim())
      .find(Boolean) ?? '';
}

function getLineParts(geometry: Geometry): Position[][] {
  if (geometry.type === 'GeometryCollection') return geometry.geometries.flatMap(getLineParts);
  if (geometry.type !== 'LineString' && geometry.type !== 'MultiLineString') return [];
  const parts = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
  return parts
    .filter((part) => part.length >= 2)
    .map((part) => part.map((position) => position.slice(0, 2) as Position));
}
