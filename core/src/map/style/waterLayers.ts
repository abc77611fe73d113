import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import { MAP_FONTS } from '../assets';
import { BASEMAP_LAYERS } from '../tileSources';
import { buildTextPaint, interpolateByZoom, isOneOf, ROUND_LINE } from './expressions';
import type { StyleContext, TileLayer } from './styleContext';

const IS_RIVER = isOneOf('class', ['river']);
const IS_INTERMITTENT: ExpressionSpecification = ['has', 'intermittent'];

export function buildWaterLayers({ palette }: StyleContext): TileLayer[] {
  const streamPaint = {
    'line-color': palette.stream,
    'line-width': interpolateByZoom(
      [8, ['case', IS_RIVER, 0.7, 0.3]],
      [13, ['case', IS_RIVER, 2, 0.9]],
      [17, ['case', IS_RIVER, 5, 2.2]],
    ),
  };
  return [
    {
      id: 'stream',
      type: 'line',
      'source-layer': BASEMAP_LAYERS.waterway,
      filter: ['!', IS_INTERMITTENT],
      layout: ROUND_LINE,
      paint: streamPaint,
    },
    {
      // Dashed as on USGS maps, since a hiker cannot count on it for water.
      id: 'intermittent-stream',
      type: 'line',
      'source-layer': BASEMAP_LAYERS.waterway,
      filter: IS_INTERMITTENT,
      paint: { ...streamPaint, 'line-dasharray': [5, 1.5, 1, 1.5] },
    },
    {
      // Below the fill, which hides the edges between the pieces of one lake.
      id: 'shoreline',
      type: 'line',
      'source-layer': BASEMAP_LAYERS.water,
      minzoom: 9,
      layout: ROUND_LINE,
      paint: { 'line-color': palette.stream, 'line-width': interpolateByZoom([9, 0.5], [14, 2]) },
    },
    {
      id: 'water',
      type: 'fill',
      'source-layer': BASEMAP_LAYERS.water,
      paint: { 'fill-color': palette.water },
    },
  ];
}

export function buildStreamLabelLayer({ palette }: StyleContext): TileLayer {
  return {
    id: 'stream-label',
    type: 'symbol',
    'source-layer': BASEMAP_LAYERS.waterway,
    filter: ['>=', ['zoom'], ['case', IS_RIVER, 11, 13]],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 320,
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONTS.italic],
      'text-size': interpolateByZoom([12, 10.5], [16, 12.5]),
      'text-letter-spacing': 0.04,
      'text-max-angle': 35,
    },
    paint: buildTextPaint(palette.waterLabel, palette),
  };
}
