import type { Place } from '@lodgepole/core/api/search';
import type { TrailDetail } from '@lodgepole/core/api/trails';

/** A 5 km line due north that climbs 1,000 m, walked out and back. */
export function buildTrail(overrides: Partial<TrailDetail> = {}): TrailDetail {
  return {
    id: 'summit',
    name: 'Summit Trail',
    trailNumber: '17E33',
    areaName: 'Desolation Wilderness',
    state: 'CA',
    lengthM: 10_000,
    gainM: 1000,
    difficulty: 'hard',
    routeType: 'out_and_back',
    centroid: { lat: 39.0225, lon: -120 },
    bbox: [-120, 39, -120, 39.045],
    ratingAvg: null,
    ratingCount: 0,
    photoUrls: [],
    photos: [],
    reports: [],
    geometry: {
      type: 'LineString',
      coordinates: [
        [-120, 39],
        [-120, 39.045],
      ],
    },
    trailhead: { lat: 39, lon: -120 },
    viaNames: [],
    elevationProfile: [
      { distanceM: 0, elevationM: 2000 },
      { distanceM: 5000, elevationM: 3000 },
      { distanceM: 10_000, elevationM: 2000 },
    ],
    ...overrides,
  };
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: 'gnis-1',
    name: 'Fallen Leaf Lake',
    kind: 'lake',
    state: 'CA',
    lat: 38.9,
    lon: -120.06,
    elevationM: null,
    ...overrides,
  };
}
