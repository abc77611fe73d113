import { METERS_PER_FOOT } from '@lodgepole/core/units/length';
import type { Feature } from 'geojson';

import type { Landscape } from '../landscape';
import { FACILITIES, TOWN_CENTER, TOWN_NAME, TRAILHEADS } from '../layout/places';
import { LAKES } from '../layout/water';
import { buildBuildings, buildTownOutline } from '../routing/town';
import { toLineFeature, toPointFeature, toPolygonFeature } from './features';

export interface BasemapLayer {
  id: string;
  minZoom: number;
  features: Feature[];
}

/** The landscape in the OpenMapTiles schema. */
export function listBasemapLayers({ landCover, streams, peaks, roads }: Landscape): BasemapLayer[] {
  const parkingLots = Object.entries(TRAILHEADS).map(([name, point]) => ({
    name: `${name} Trailhead`,
    poiClass: 'parking',
    subclass: 'parking',
    point,
  }));
  return [
    {
      id: 'landcover',
      minZoom: 6,
      features: [
        ...landCover.forests.map((rings) =>
          toPolygonFeature(rings, { class: 'wood', subclass: 'forest' }),
        ),
        ...landCover.bareRock.map((rings) =>
          toPolygonFeature(rings, { class: 'rock', subclass: 'bare_rock' }),
        ),
        ...landCover.meadows.map((rings) =>
          toPolygonFeature(rings, { class: 'grass', subclass: 'meadow' }),
        ),
      ],
    },
    {
      id: 'water',
      minZoom: 6,
      features: landCover.lakes.map((rings) => toPolygonFeature(rings, { class: 'lake' })),
    },
    {
      id: 'water_name',
      minZoom: 14,
      features: LAKES.map(({ name, center }) =>
        toPointFeature(center, { class: 'lake', 'name:latin': name }),
      ),
    },
    {
      id: 'waterway',
      minZoom: 9,
      features: streams.map(({ name, kind, points }) =>
        toLineFeature(points, {
          class: kind,
          intermittent: 0,
          ...(name && { 'name:latin': name }),
        }),
      ),
    },
    {
      id: 'transportation',
      minZoom: 7,
      features: roads.map(({ roadClass, points }) => toLineFeature(points, { class: roadClass })),
    },
    {
      id: 'transportation_name',
      minZoom: 12,
      features: roads.map(({ name, roadClass, points }) =>
        toLineFeature(points, { class: roadClass, network: 'road', 'name:latin': name }),
      ),
    },
    {
      id: 'building',
      minZoom: 13,
      features: buildBuildings().map((ring) => toPolygonFeature([ring], {})),
    },
    {
      id: 'place',
      minZoom: 0,
      features: [toPointFeature(TOWN_CENTER, { class: 'town', 'name:latin': TOWN_NAME })],
    },
    {
      id: 'mountain_peak',
      minZoom: 11,
      features: peaks.map(({ name, point, elevationM }) =>
        toPointFeature(point, {
          class: 'peak',
          'name:latin': name,
          ele: Math.round(elevationM),
          ele_ft: Math.round(elevationM / METERS_PER_FOOT),
          rank: 1,
        }),
      ),
    },
    {
      id: 'poi',
      minZoom: 14,
      features: [...parkingLots, ...FACILITIES].map(({ name, poiClass, subclass, point }) =>
        toPointFeature(point, { class: poiClass, subclass, 'name:latin': name, rank: 25 }),
      ),
    },
    {
      id: 'landuse',
      minZoom: 6,
      features: [toPolygonFeature([buildTownOutline()], { class: 'residential' })],
    },
  ];
}
