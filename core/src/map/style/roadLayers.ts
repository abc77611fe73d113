import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import { getSpriteId, MAP_FONTS } from '../assets';
import { BASEMAP_LAYERS } from '../tileSources';
import { buildTextPaint, interpolateByZoom, isOneOf, ROUND_LINE } from './expressions';
import type { StyleContext, TileLayer } from './styleContext';

const HIGHWAY_CLASSES = ['motorway', 'trunk', 'primary'];
/** The shield icon has room for this many characters. */
const MAX_SHIELD_LENGTH = 3;

/** From bottom to top. `widths` apply at `minzoom`, z14 and z18. */
const ROAD_GROUPS = [
  { id: 'service-road', classes: ['service'], minzoom: 13, widths: [0.6, 1.2, 7] },
  { id: 'minor-road', classes: ['minor'], minzoom: 11, widths: [0.3, 2.2, 12] },
  { id: 'major-road', classes: ['secondary', 'tertiary'], minzoom: 9, widths: [0.7, 3.4, 15] },
  { id: 'highway', classes: HIGHWAY_CLASSES, minzoom: 7, widths: [0.6, 4.2, 18] },
] satisfies { id: string; classes: string[]; minzoom: number; widths: [number, number, number] }[];

type RoadGroup = (typeof ROAD_GROUPS)[number];

function buildRoadStroke(group: RoadGroup, part: 'casing' | 'fill', color: string): TileLayer {
  const { id, classes, minzoom, widths } = group;
  const extraWidth = part === 'casing' ? 1.4 : 0;
  return {
    id: `${id}-${part}`,
    type: 'line',
    'source-layer': BASEMAP_LAYERS.transportation,
    minzoom,
    filter: isOneOf('class', classes),
    layout: ROUND_LINE,
    paint: {
      'line-color': color,
      'line-width': interpolateByZoom(
        [minzoom, widths[0] + extraWidth / 3],
        [14, widths[1] + extraWidth],
        [18, widths[2] + extraWidth],
      ),
    },
  };
}

export function buildRoadLayers({ palette }: StyleContext): TileLayer[] {
  return [
    {
      id: 'building',
      type: 'fill',
      'source-layer': BASEMAP_LAYERS.building,
      minzoom: 13.5,
      paint: {
        'fill-color': palette.building,
        'fill-opacity': interpolateByZoom([13.5, 0], [14.5, 1]),
      },
    },
    {
      id: 'railway',
      type: 'line',
      'source-layer': BASEMAP_LAYERS.transportation,
      minzoom: 10,
      filter: isOneOf('class', ['rail']),
      paint: {
        'line-color': palette.boundary,
        'line-width': interpolateByZoom([10, 0.6], [16, 1.8]),
      },
    },
    {
      // Two dashed lines, the topographic symbol for an unpaved road.
      id: 'dirt-road',
      type: 'line',
      'source-layer': BASEMAP_LAYERS.transportation,
      minzoom: 12,
      filter: isOneOf('class', ['track']),
      paint: {
        'line-color': palette.dirtRoad,
        'line-width': interpolateByZoom([12, 0.4], [16, 1]),
        'line-gap-width': interpolateByZoom([12, 0.6], [17, 3.5]),
        'line-dasharray': [6, 3],
      },
    },
    ...ROAD_GROUPS.map((group) =>
      buildRoadStroke(
        group,
        'casing',
        group.id === 'highway' ? palette.highwayCasing : palette.roadCasing,
      ),
    ),
    ...ROAD_GROUPS.map((group) =>
      buildRoadStroke(group, 'fill', group.id === 'highway' ? palette.highway : palette.road),
    ),
  ];
}

export function buildRoadLabelLayers({ palette, scheme }: StyleContext): TileLayer[] {
  const refLength: ExpressionSpecification = ['length', ['to-string', ['get', 'ref']]];
  return [
    {
      id: 'road-label',
      type: 'symbol',
      'source-layer': BASEMAP_LAYERS.transportationName,
      filter: ['>=', ['zoom'], ['case', isOneOf('class', ['minor', 'service', 'track']), 14, 13]],
      layout: {
        'symbol-placement': 'line',
        'text-field': ['get', 'name'],
        'text-font': [MAP_FONTS.regular],
        'text-size': interpolateByZoom([13, 10], [17, 12.5]),
        'text-max-angle': 30,
      },
      paint: buildTextPaint(palette.minorLabel, palette),
    },
    {
      id: 'highway-shield',
      type: 'symbol',
      'source-layer': BASEMAP_LAYERS.transportationName,
      minzoom: 8,
      filter: [
        'all',
        isOneOf('class', HIGHWAY_CLASSES),
        ['>', refLength, 0],
        ['<=', refLength, MAX_SHIELD_LENGTH],
      ],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 420,
        'icon-image': getSpriteId('shield', scheme),
        'icon-rotation-alignment': 'viewport',
        'icon-padding': 14,
        'text-field': ['to-string', ['get', 'ref']],
        'text-font': [MAP_FONTS.semibold],
        'text-size': 9.5,
        'text-rotation-alignment': 'viewport',
      },
      paint: { 'text-color': palette.label },
    },
  ];
}
