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

/** `poiClass` and `subclass` are OpenMapTiles values. */
// prettier-ignore
export const FACILITIES: { name: string; poiClass: string; subclass: string; point: PointKm }[] = [
  { name: 'Outlet Campground', poiClass: 'campsite', subclass: 'camp_site', point: [14.4, 9.5] },
  { name: 'Elk Creek Campground', poiClass: 'campsite', subclass: 'camp_site', point: [14.35, 15.5] },
  { name: 'Larkspur Ranger Station', poiClass: 'ranger_station', subclass: 'ranger_station', point: [16.02, 8.2] },
  { name: 'Wildhorse Overlook', poiClass: 'attraction', subclass: 'viewpoint', point: [19.1, 6.2] },
];

/** `featureClass` is a GNIS class. */
export const LANDMARKS: { name: string; featureClass: string; point: PointKm }[] = [
  { name: 'Cascade Falls', featureClass: 'Falls', point: [12.2, 8.95] },
  { name: 'Aspen Meadow', featureClass: 'Flat', point: [13.7, 8.9] },
  { name: 'Beaver Meadow', featureClass: 'Flat', point: [13.3, 3.8] },
];
