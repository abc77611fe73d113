import { type PointKm, START_POINT } from '../sampleArea';

export const TOWN_NAME = 'Larkspur';
export const TOWN_CENTER: PointKm = [16.1, 9.15];

export const PEAKS = {
  'Mount Kestrel': [7, 8],
  'Quartz Peak': [10.5, 6.6],
  'Sentinel Peak': [10.2, 14.9],
  'Lookout Mountain': [11.1, 13],
  'Inspiration Point': [11.1, 9.5],
  'Cathedral Peak': [7.6, 9.8],
  'Mirror Dome': [9.1, 9.8],
  'Raven Crag': [9.7, 7.2],
  'Mount Abernathy': [1.9, 6],
  'Storm Peak': [4.8, 8.5],
  'Thunder Mountain': [5.4, 2.9],
  'Marten Peak': [7.2, 3.7],
  'Wolverine Peak': [2, 11.1],
  'The Sawblade': [3.3, 12.8],
  'Bighorn Peak': [5, 14.3],
  'Elk Mountain': [4, 16.4],
} satisfies Record<string, PointKm>;

export const PASSES = {
  'Windy Pass': [5.45, 8.9],
  'Bighorn Pass': [6.3, 14.7],
} satisfies Record<string, PointKm>;

export const TRAILHEADS = {
  'Osprey Lake': START_POINT,
  'South Shore': [13.9, 11],
  'Granite Creek': [12.4, 4.85],
  'Quartz Ridge': [13.6, 7.2],
  'Elk Creek': [13.9, 15.85],
  Sagebrush: [17.9, 8.8],
  'Riverside Park': [16.62, 9.54],
  'Kestrel River': [16.5, 13.6],
} satisfies Record<string, PointKm>;
