import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import { type ColorScheme, DIFFICULTY_COLORS } from '../../design/colors';
import { MAP_FONTS } from '../assets';
import { BASEMAP_LAYERS } from '../tileSources';
import { buildTextPaint, interpolateByZoom, ROUND_LINE } from './expressions';
import type { StyleContext, TileLayer } from './styleContext';

/** The lines of named trails, whose features have the trail's `id`. */
export const TRAIL_LAYER_ID = 'trail';

const IS_NAMED: ExpressionSpecification = ['has', 'id'];

function getTrailColor(scheme: ColorScheme): ExpressionSpecification {
  const { easy, moderate, hard, expert, unrated } = DIFFICULTY_COLORS[scheme];
  // prettier-ignore
  return [
    'match', ['get', 'difficulty'],
    'easy', easy,
    'moderate', moderate,
    'hard', hard,
    'expert', expert,
    unrated,
  ];
}

export function buildTrailLayers({ palette, scheme }: StyleContext): TileLayer[] {
  const line = { type: 'line', 'source-layer': BASEMAP_LAYERS.trail } as const;
  return [
    {
      ...line,
      id: 'path',
      minzoom: 11,
      filter: ['!', IS_NAMED],
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': DIFFICULTY_COLORS[scheme].unrated,
        'line-width': interpolateByZoom([11, 0.6], [14, 1.2], [17, 2]),
        'line-dasharray': [2.5, 1.5],
      },
    },
    {
      ...line,
      id: 'trail-casing',
      minzoom: 10,
      filter: IS_NAMED,
      layout: ROUND_LINE,
      paint: {
        'line-color': palette.trailCasing,
        'line-width': interpolateByZoom([10, 2], [12, 3.6], [15, 5.8]),
        'line-opacity': interpolateByZoom([10, 0], [12, 0.8]),
      },
    },
    {
      ...line,
      id: TRAIL_LAYER_ID,
      filter: IS_NAMED,
      layout: ROUND_LINE,
      paint: {
        'line-color': getTrailColor(scheme),
        'line-width': interpolateByZoom([7, 0.5], [10, 1], [12, 1.8], [15, 3.2]),
        'line-opacity': interpolateByZoom([7, 0.4], [11, 1]),
      },
    },
  ];
}

export function buildTrailLabelLayers({ palette, scheme }: StyleContext): TileLayer[] {
  const curvedLabel: TileLayer = {
    id: 'trail-label',
    type: 'symbol',
    'source-layer': BASEMAP_LAYERS.trail,
    minzoom: 11,
    filter: IS_NAMED,
    layout: {
      'symbol-placement': 'line',
      // Trails wind, so most candidate positions fail the angle limit.
      'symbol-spacing': interpolateByZoom([12, 110], [15, 260]),
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONTS.semibold],
      'text-size': interpolateByZoom([11, 10], [16, 13]),
      'text-offset': [0, -0.9],
      'text-max-angle': 40,
      'text-letter-spacing': 0.03,
    },
    paint: { ...buildTextPaint(palette.label, palette), 'text-color': getTrailColor(scheme) },
  };
  // For a trail too winding to carry text. Its padding makes it yield to a curved label nearby.
  const horizontalLabel: TileLayer = {
    ...curvedLabel,
    id: 'trail-horizontal-label',
    minzoom: 12,
    maxzoom: 15,
    layout: {
      ...curvedLabel.layout,
      'symbol-spacing': 240,
      'text-rotation-alignment': 'viewport',
      'text-max-angle': 360,
      'text-padding': 18,
    },
  };
  return [horizontalLabel, curvedLabel];
}
