import type { PlaceKind } from '@lodgepole/core/places/placeKinds';

import type { GnisRecord } from './gnisFile';

interface PlaceClass {
  kind: PlaceKind;
  /** From 0 to 1, before population, size and elevation raise it. */
  prominence: number;
}

const PLACE_CLASSES = new Map<string, PlaceClass>([
  ['Populated Place', { kind: 'town', prominence: 0.25 }],
  ['Summit', { kind: 'peak', prominence: 0.4 }],
  ['Falls', { kind: 'falls', prominence: 0.45 }],
  ['Arch', { kind: 'arch', prominence: 0.4 }],
  ['Range', { kind: 'range', prominence: 0.4 }],
  ['Lake', { kind: 'lake', prominence: 0.3 }],
  ['Gap', { kind: 'pass', prominence: 0.3 }],
  ['Glacier', { kind: 'glacier', prominence: 0.3 }],
  ['Cliff', { kind: 'cliff', prominence: 0.3 }],
  ['Pillar', { kind: 'rock', prominence: 0.3 }],
  ['Crater', { kind: 'crater', prominence: 0.3 }],
  ['Beach', { kind: 'beach', prominence: 0.25 }],
  ['Woods', { kind: 'forest', prominence: 0.25 }],
  ['Ridge', { kind: 'ridge', prominence: 0.2 }],
  ['Valley', { kind: 'valley', prominence: 0.2 }],
  ['Basin', { kind: 'valley', prominence: 0.2 }],
  ['Flat', { kind: 'meadow', prominence: 0.2 }],
  ['Island', { kind: 'island', prominence: 0.2 }],
  ['Bay', { kind: 'bay', prominence: 0.2 }],
  ['Cape', { kind: 'cape', prominence: 0.2 }],
  ['Reservoir', { kind: 'lake', prominence: 0.2 }],
  ['Stream', { kind: 'stream', prominence: 0.1 }],
  ['Spring', { kind: 'spring', prominence: 0.1 }],
  ['Swamp', { kind: 'wetland', prominence: 0.1 }],
  ['Canal', { kind: 'stream', prominence: 0 }],
]);

const OTHER_CLASS: PlaceClass = { kind: 'landmark', prominence: 0.05 };

/** These repeat a town as "City of Boulder" or "Boulder Census Designated Place". */
const ADMINISTRATIVE_CLASSES = new Set(['Civil', 'Census']);

/** USGS names a quadrangle after its most notable feature. */
const MAP_NAMESAKE_PROMINENCE = 0.2;
const MAP_NAME_SUFFIX = / (North|South|East|West|NE|NW|SE|SW|[A-D]-\d.*)$/;

/** Returns null for a record that is not a place to find on a hike. */
export function classifyRecord({ name, featureClass, mapName }: GnisRecord): PlaceClass | null {
  if (ADMINISTRATIVE_CLASSES.has(featureClass) || /\(historical\)/i.test(name)) return null;
  const { kind, prominence } = PLACE_CLASSES.get(featureClass) ?? OTHER_CLASS;
  const isMapNamesake = mapName.replace(MAP_NAME_SUFFIX, '') === name;
  return { kind, prominence: prominence + (isMapNamesake ? MAP_NAMESAKE_PROMINENCE : 0) };
}
