import type { PointKm } from '../sampleArea';
import { TRAILHEADS } from './places';

export const HIGHWAY_NAME = 'Kestrel Valley Highway';

// prettier-ignore
export const HIGHWAY_COURSE: PointKm[] = [[15, 0], [15.5, 2.4], [15.1, 5], [16.1, 7.4], [16.1, 8.4], [16.1, 9.9], [16.1, 10.8], [15.7, 12.5], [16.3, 15], [15.9, 17.5], [16.6, 20]];

/** Each road starts at the point of the highway or a street that is nearest to `from`. */
export const ACCESS_ROADS: { name: string; from: PointKm; to: PointKm }[] = [
  { name: 'Osprey Lake Road', from: [15.4, 9.15], to: TRAILHEADS['Osprey Lake'] },
  { name: 'South Shore Road', from: [16, 11.3], to: TRAILHEADS['South Shore'] },
  { name: 'Granite Creek Road', from: [15.3, 5.2], to: TRAILHEADS['Granite Creek'] },
  { name: 'Old Mill Road', from: [15.7, 6.5], to: TRAILHEADS['Quartz Ridge'] },
  { name: 'Elk Creek Road', from: [16.2, 14.7], to: TRAILHEADS['Elk Creek'] },
  { name: 'Sagebrush Road', from: [16.8, 8.89], to: TRAILHEADS.Sagebrush },
  { name: 'Park Lane', from: [16.4, 9.54], to: TRAILHEADS['Riverside Park'] },
  { name: 'Anglers Lane', from: [16, 13.7], to: TRAILHEADS['Kestrel River'] },
];

/** From north to south. */
export const STREET_NAMES = [
  'Aspen',
  'Birch',
  'Cedar',
  'Fir',
  'Main',
  'Juniper',
  'Pine',
  'Spruce',
  'Willow',
];
/** From west to east. The highway takes the place of the middle avenue. */
export const AVENUE_NAMES = ['First', 'Second', 'Third', null, 'Fourth', 'Fifth', 'Sixth'];
