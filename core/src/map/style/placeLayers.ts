import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import { METERS_PER_FOOT } from '../../units/length';
import { getSpriteId, MAP_FONTS } from '../assets';
import { BASEMAP_LAYERS, type PlaceLabelProperties, type PoiKind } from '../tileSources';
import { buildTextPaint, formatElevationText, interpolateByZoom, isOneOf } from './expressions';
import type { StyleContext, TileLayer } from './styleContext';

type SymbolLayer = Extract<TileLayer, { type: 'symbol' }>;

/** From the least to the most important, since a later layer wins a collision. */
const POI_GROUPS: { id: string; kinds: PoiKind[]; minzoom: number }[] = [
  { id: 'amenity', kinds: ['toilets', 'drinking_water', 'picnic_site', 'shelter'], minzoom: 15 },
  { id: 'parking', kinds: ['parking'], minzoom: 14 },
  { id: 'destination', kinds: ['campsite', 'viewpoint', 'ranger_station'], minzoom: 13 },
  { id: 'trailhead', kinds: ['trailhead'], minzoom: 12 },
];

const BADGE_LAYOUT: SymbolLayer['layout'] = {
  'icon-size': interpolateByZoom([12, 0.8], [15, 1]),
  'icon-padding': 5,
  'text-font': [MAP_FONTS.regular],
  'text-size': 11,
  'text-anchor': 'top',
  'text-offset': [0, 1],
  'text-max-width': 8,
  'text-optional': true,
};

export function buildPoiLayers({ palette, scheme }: StyleContext): TileLayer[] {
  return POI_GROUPS.map(({ id, kinds, minzoom }) => ({
    id,
    type: 'symbol',
    'source-layer': BASEMAP_LAYERS.poi,
    minzoom,
    filter: isOneOf('kind', kinds),
    layout: {
      ...BADGE_LAYOUT,
      'icon-image': ['concat', ['get', 'kind'], `-${scheme}`],
      'text-field': ['step', ['zoom'], '', minzoom + 1, ['get', 'name']],
    },
    paint: buildTextPaint(palette.minorLabel, palette),
  }));
}

/** The name, with the elevation in smaller text below it. */
function buildSummitText({ units }: StyleContext): ExpressionSpecification {
  const unitSizeM = units === 'imperial' ? METERS_PER_FOOT : 1;
  const elevationText = formatElevationText(['/', ['get', 'elevation_m'], unitSizeM], units);
  return [
    'format',
    ['get', 'name'],
    {},
    ['case', ['has', 'elevation_m'], ['concat', '\n', elevationText], ''],
    {
      'font-scale': 0.9,
      'text-font': ['literal', [MAP_FONTS.regular]],
    },
  ];
}

export function buildPlaceLabelLayers(context: StyleContext): TileLayer[] {
  const { palette, scheme } = context;

  function buildLayer(
    kind: PlaceLabelProperties['kind'],
    layout: SymbolLayer['layout'],
  ): SymbolLayer {
    const isWater = kind === 'lake' || kind === 'falls';
    return {
      id: `${kind}-label`,
      type: 'symbol',
      'source-layer': BASEMAP_LAYERS.placeLabel,
      filter: isOneOf('kind', [kind]),
      layout: {
        'symbol-sort-key': ['get', 'rank'],
        'text-field': ['get', 'name'],
        'text-max-width': 8,
        'text-line-height': 1.15,
        'text-padding': interpolateByZoom([8, 14], [13, 4]),
        ...layout,
      },
      paint: buildTextPaint(isWater ? palette.waterLabel : palette.label, palette),
    };
  }

  const summitLayout: SymbolLayer['layout'] = {
    'text-field': buildSummitText(context),
    'text-anchor': 'top',
    'text-offset': [0, 0.85],
  };
  return [
    buildLayer('falls', {
      ...BADGE_LAYOUT,
      'icon-image': getSpriteId('falls', scheme),
      'text-font': [MAP_FONTS.italic],
    }),
    buildLayer('pass', {
      ...summitLayout,
      'icon-image': getSpriteId('pass', scheme),
      'text-font': [MAP_FONTS.regular],
      'text-size': 11,
    }),
    buildLayer('lake', {
      'text-font': [MAP_FONTS.italic],
      'text-size': interpolateByZoom([10, 11], [15, 13.5]),
      'text-max-width': 6,
    }),
    buildLayer('peak', {
      ...summitLayout,
      'icon-image': getSpriteId('peak', scheme),
      'icon-size': interpolateByZoom([9, 0.75], [13, 1]),
      'text-font': [MAP_FONTS.semibold],
      'text-size': interpolateByZoom([9, 10.5], [15, 13]),
    }),
    buildLayer('town', {
      'text-font': [MAP_FONTS.semibold],
      'text-size': ['interpolate', ['linear'], ['get', 'rank'], 0, 16, 50, 11.5],
    }),
  ];
}
