import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import { getSpriteId, MAP_FONTS } from '../assets';
import { BASEMAP_LAYERS } from '../tileSources';
import { buildTextPaint, interpolateByZoom, isOneOf, ROUND_LINE } from './expressions';
import type { StyleContext, TileLayer } from './styleContext';

const SHIELD_CLASSES = ['motorway', 'trunk', 'primary', 'secondary'];
/** The shield icon has room for "US 395". */
const MAX_SHIELD_LENGTH = 6;

interface RoadGroup {
  classes: string[];
  color: 'road' | 'majorRoad' | 'highway';
  minzoom: number;
  /** At `minzoom`, z14 and z18. */
  widths: [number, number, number];
}

/** From bottom to top. */
const ROAD_GROUPS: RoadGroup[] = [
  { classes: ['service'], color: 'road', minzoom: 13, widths: [0.6, 1.2, 7] },
  { classes: ['minor'], color: 'road', minzoom: 11, widths: [0.3, 2.2, 12] },
  { classes: ['secondary', 'tertiary'], color: 'majorRoad', minzoom: 9, widths: [1.1, 3.4, 15] },
  { classes: ['motorway', 'trunk', 'primary'], color: 'highway', minzoom: 7, widths: [0.6, 4, 18] },
];

function buildRoadStroke(group: RoadGroup, part: 'casing' | 'fill', color: string): TileLayer {
  const { classes, minzoom, widths } = group;
  const extraWidth = part === 'casing' ? 1.4 : 0;
  return {
    id: `road-${classes.join('-')}-${part}`,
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
      buildRoadStroke(group, 'casing', palette[`${group.color}Casing`]),
    ),
    ...ROAD_GROUPS.map((group) => buildRoadStroke(group, 'fill', palette[group.color])),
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
        isOneOf('class', SHIELD_CLASSES),
        ['>', refLength, 0],
        ['<=', refLength, MAX_SHIELD_LENGTH],
      ],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 300,
        'icon-image': getSpriteId('shield', scheme),
        'icon-rotation-alignment': 'viewport',
        'icon-padding': 14,
        'text-field': ['to-string', ['get', 'ref']],
        'text-font': [MAP_FONTS.semibold],
        'text-size': 9.5,
        'text-max-angle': 180,
        'text-rotation-alignment': 'viewport',
      },
      paint: { 'text-color': palette.label },
    },
  ];
}
