import { isExcludedName, isOtherUseName, isScrambleName } from '../names/nameRules';
import { parseTrailName, type TrailName } from '../names/trailName';
import type { OsmTags } from './osmElements';
import type { AccessKind, PathKind } from './sourceLine';

const PATH_HIGHWAYS = ['path', 'footway', 'steps', 'bridleway', 'cycleway', 'track'];

/** Without motorways, where nobody may park. */
const ROAD_HIGHWAYS = [
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
  'living_street',
];

const OPEN_ACCESS = ['yes', 'designated', 'permissive', 'permit'];
const CLOSED_ACCESS = ['no', 'private', 'customers', 'military'];

/** SAC grades T5 and T6 involve climbing. */
const CLIMBING_GRADES = ['demanding_alpine_hiking', 'difficult_alpine_hiking'];

function hasTag(tags: OsmTags, key: string, values: string[]): boolean {
  return values.includes(tags[key] ?? '');
}

function isOpenToHikers(tags: OsmTags): boolean {
  if (hasTag(tags, 'foot', OPEN_ACCESS)) return true;
  const isClosed = hasTag(tags, 'foot', CLOSED_ACCESS) || hasTag(tags, 'access', CLOSED_ACCESS);
  return !isClosed && !isOtherUseName(tags.name ?? '');
}

function isExcludedWay(tags: OsmTags): boolean {
  return (
    hasTag(tags, 'footway', ['sidewalk', 'crossing', 'access_aisle', 'traffic_island']) ||
    hasTag(tags, 'surface', ['snow', 'ice']) ||
    hasTag(tags, 'golf', ['cartpath', 'path']) ||
    tags.area === 'yes' ||
    tags.indoor === 'yes' ||
    isExcludedName(tags.name ?? '')
  );
}

/** Returns null for a way that is no part of the trail network. */
export function getPathKind(tags: OsmTags): PathKind | null {
  if (!hasTag(tags, 'highway', PATH_HIGHWAYS)) return null;
  if (isExcludedWay(tags) || !isOpenToHikers(tags)) return null;
  if (tags.highway === 'track') return 'track';
  const isScramble = hasTag(tags, 'sac_scale', CLIMBING_GRADES) || isScrambleName(tags.name ?? '');
  return isScramble ? 'scramble' : 'path';
}

/** A scramble has no trail name, and a track has one only if it is called a trail. */
export function getPathName({ name = '', ref }: OsmTags, kind: PathKind): TrailName {
  const isTrail = kind === 'path' || (kind === 'track' && /\btrail\b/i.test(name));
  return parseTrailName(isTrail ? name : '', ref);
}

/** Returns null for an element where the public can neither drive nor park. */
export function getAccessKind(tags: OsmTags): AccessKind | null {
  const isClosed =
    CLOSED_ACCESS.includes(tags.motorcar ?? tags.motor_vehicle ?? tags.access ?? '') ||
    hasTag(tags, 'service', ['driveway', 'emergency_access']) ||
    tags.tunnel === 'yes';
  if (isClosed) return null;
  if (tags.highway === 'trailhead') return 'trailhead';
  if (tags.amenity === 'parking') return 'parking';
  if (tags.highway === 'service') return 'service_road';
  return hasTag(tags, 'highway', ROAD_HIGHWAYS) ? 'road' : null;
}
