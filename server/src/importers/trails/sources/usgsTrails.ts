import { METERS_PER_MILE } from '@lodgepole/core/units/length';

import { type AgencySchema, type FieldReader, type HikerUse, readAgencyLines } from './agencyLines';
import type { SourceReader } from './sourceLine';

/** Each field has its full name in the geodatabase and 10 characters of it in the shapefile. */
const USGS_SCHEMA: AgencySchema = {
  nameFields: ['name', 'maplabel'],
  parseRecord: (readField) => ({
    hikerUse: getHikerUse(readField),
    trailNumber: readField('trailnumber', 'trailnumbe'),
    surveyedLengthM: Number(readField('lengthmiles', 'lengthmile')) * METERS_PER_MILE,
  }),
};

function getHikerUse(readField: FieldReader): HikerUse {
  const hikerFlag = readField('hikerpedestrian', 'hikerpedes');
  if (/snow|water/i.test(readField('trailtype')) || /^no?$/i.test(hikerFlag)) return 'excluded';
  return /^y(es)?$/i.test(hikerFlag) ? 'allowed' : 'unknown';
}

/** Reads the Geological Survey's National Digital Trails. */
export const readUsgsTrails: SourceReader = (filePath, bbox) =>
  readAgencyLines(filePath, bbox, USGS_SCHEMA);
