import { type AgencySchema, type FieldReader, type HikerUse, readAgencyLines } from './agencyLines';
import type { SourceReader } from './sourceLine';

/** TRLUSE is free text: each park spells and separates its uses in its own way. */
const HIKER_USE = /hik|pedestrian|foot|walk/i;
const SNOW_WATER_OR_MOTOR_USE =
  /snow|ski|sled|water|ferry|paddl|(?<!non-)motor|terrain vehicle|wheel drive|atv/i;
const HORSE_OR_BICYCLE_USE = /horse|saddle|bi(ke|cycle)/i;

const NPS_SCHEMA: AgencySchema = {
  nameFields: ['trlname', 'maplabel'],
  parseRecord: (readField) => ({ hikerUse: getHikerUse(readField) }),
};

function getHikerUse(readField: FieldReader): HikerUse {
  const isClosed =
    /decommissioned|abandoned|proposed|planned/i.test(readField('trlstatus')) ||
    /^(no|false)$/i.test(readField('opentopublic', 'opentopubl')) ||
    /^(no|false)$/i.test(readField('isextant'));
  const isOffLand = /snow|water|ferry/i.test(`${readField('trltype')} ${readField('trlsurface')}`);
  if (isClosed || isOffLand) return 'excluded';

  const uses = readField('trluse');
  if (HIKER_USE.test(uses)) return 'allowed';
  const isOtherUseOnly = SNOW_WATER_OR_MOTOR_USE.test(uses) && !HORSE_OR_BICYCLE_USE.test(uses);
  return isOtherUseOnly ? 'excluded' : 'unknown';
}

/** Reads the National Park Service's Public Trails. */
export const readNpsTrails: SourceReader = (filePath, bbox) =>
  readAgencyLines(filePath, bbox, NPS_SCHEMA);
