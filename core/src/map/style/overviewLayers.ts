import type { FilterSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { getSpriteId, MAP_FONTS, type OverviewKind } from '../assets';
import { MIN_PLACE_LABEL_ZOOM } from '../tileSources';
import { buildTextPaint, getGroundColor, interpolateByZoom, ROUND_LINE } from './expressions';
import type { StyleContext } from './styleContext';

export const OVERVIEW_SOURCE_ID = 'overview';

/** The overview's lines are off by up to a mile, which would mislead in a closer view. */
export const MAX_OVERVIEW_DETAIL_ZOOM = 10;
const MIN_LARGE_CITY_POPULATION = 250_000;

function selectKind(kind: OverviewKind): {
  id: string;
  source: string;
  filter: FilterSpecification;
} {
  return {
    id: `overview-${kind}`,
    source: OVERVIEW_SOURCE_ID,
    filter: ['==', ['get', 'kind'], kind],
  };
}

/** Land and water, which the detailed basemap covers where it exists. */
export function buildOverviewGroundLayers({ palette }: StyleContext): LayerSpecification[] {
  return [
    {
      ...selectKind('ocean'),
      type: 'fill',
      paint: { 'fill-color': palette.water, 'fill-antialias': false },
    },
    { ...selectKind('foreign'), type: 'fill', paint: { 'fill-color': palette.foreignGround } },
    { ...selectKind('us'), type: 'fill', paint: { 'fill-color': getGroundColor(palette) } },
    {
      ...selectKind('river'),
      type: 'line',
      maxzoom: MAX_OVERVIEW_DETAIL_ZOOM,
      layout: ROUND_LINE,
      paint: {
        'line-color': palette.stream,
        'line-width': interpolateByZoom([2, 0.4], [8, 1.5]),
        'line-opacity': interpolateByZoom(
          [MAX_OVERVIEW_DETAIL_ZOOM - 1, 0.8],
          [MAX_OVERVIEW_DETAIL_ZOOM, 0],
        ),
      },
    },
    { ...selectKind('lake'), type: 'fill', paint: { 'fill-color': palette.water } },
  ];
}

export function buildOverviewBorderLayers({ palette }: StyleContext): LayerSpecification[] {
  const opacity = interpolateByZoom(
    [MAX_OVERVIEW_DETAIL_ZOOM - 1, 0.85],
    [MAX_OVERVIEW_DETAIL_ZOOM, 0],
  );
  const paint = { 'line-color': palette.boundary, 'line-opacity': opacity };
  return [
    {
      ...selectKind('state_border'),
      type: 'line',
      maxzoom: MAX_OVERVIEW_DETAIL_ZOOM,
      layout: ROUND_LINE,
      paint: { ...paint, 'line-width': interpolateByZoom([2, 0.5], [8, 1.2]) },
    },
    {
      ...selectKind('country_border'),
      type: 'line',
      maxzoom: MAX_OVERVIEW_DETAIL_ZOOM,
      layout: ROUND_LINE,
      paint: { ...paint, 'line-width': interpolateByZoom([2, 0.9], [8, 2]) },
    },
  ];
}

export function buildOverviewLabelLayers({ palette, scheme }: StyleContext): LayerSpecification[] {
  const isLarge: FilterSpecification = ['>=', ['get', 'population'], MIN_LARGE_CITY_POPULATION];
  return [
    {
      ...selectKind('city'),
      type: 'symbol',
      maxzoom: MIN_PLACE_LABEL_ZOOM,
      filter: ['all', ['has', 'min_zoom'], ['>=', ['zoom'], ['get', 'min_zoom']]],
      layout: {
        'symbol-sort-key': ['-', ['get', 'population']],
        'icon-image': getSpriteId('town', scheme),
        'text-field': ['get', 'name'],
        'text-font': [MAP_FONTS.regular],
        'text-size': interpolateByZoom([3, 11], [7, ['case', isLarge, 15, 12]]),
        'text-variable-anchor': ['bottom', 'top', 'left', 'right'],
        'text-radial-offset': 0.45,
        'text-padding': 6,
      },
      paint: buildTextPaint(palette.label, palette),
    },
    {
      ...selectKind('state'),
      type: 'symbol',
      maxzoom: 7,
      layout: {
        'text-field': ['step', ['zoom'], ['get', 'code'], 4, ['get', 'name']],
        'text-font': [MAP_FONTS.semibold],
        'text-size': interpolateByZoom([2, 9], [6, 14]),
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.14,
        'text-max-width': 7,
      },
      paint: { 'text-color': palette.stateLabel },
    },
  ];
}
