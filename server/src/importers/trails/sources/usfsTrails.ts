import { type AgencySchema, type FieldReader, type HikerUse, readAgencyLines } from './agencyLines';
import type { SourceReader } from './sourceLine';

/** In the digit set of allowed uses, where 2 is pack and saddle, 3 bicycle and 4 to 6 motor. */
const HIKER_USE_CODE = '1';

/** Each field has its full name in the geodatabase and 10 characters of it in the shapefile. */
const USFS_SCHEMA: AgencySchema = {
  nameFields: ['trail_name'],
  parseRecord: (readField) => ({
    hikerUse: getHikerUse(readField),
    trailNumber: readField('trail_no'),
  }),
};

function getHikerUse(readField: FieldReader): HikerUse {
  const media = [readField('trail_type'), readField('trail_surface', 'trail_surf')];
  if (media.some((medium) => /^(snow|water)$/i.test(medium))) return 'excluded';
  const useCodes = readField('allowed_terra_use', 'allowed_te');
  if (!/^\d+$/.test(useCodes)) return 'unknown';
  return useCodes.includes(HIKER_USE_CODE) ? 'allowed' : 'excluded';
}

/** Reads the Forest Service's National Forest System Trails. */
export const readUsfsTrails: SourceReader = (filePath, bbox) =>
  readAgencyLines(filePath, bbox, USFS_SCHEMA);
