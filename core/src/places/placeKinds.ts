import { z } from 'zod';

export const PLACE_KIND_LABELS = {
  town: 'Town',
  park: 'Park',
  forest: 'Forest',
  wilderness: 'Wilderness',
  refuge: 'Wildlife refuge',
  recreation_area: 'Recreation area',
  peak: 'Peak',
  pass: 'Pass',
  range: 'Mountain range',
  ridge: 'Ridge',
  cliff: 'Cliff',
  rock: 'Rock formation',
  arch: 'Arch',
  crater: 'Crater',
  glacier: 'Glacier',
  valley: 'Valley',
  meadow: 'Meadow or flat',
  wetland: 'Wetland',
  lake: 'Lake',
  falls: 'Waterfall',
  stream: 'Stream',
  spring: 'Spring',
  bay: 'Bay',
  beach: 'Beach',
  cape: 'Point',
  island: 'Island',
  landmark: 'Landmark',
} as const;

export type PlaceKind = keyof typeof PLACE_KIND_LABELS;

export const placeKindSchema = z.enum(Object.keys(PLACE_KIND_LABELS) as PlaceKind[]);
