import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { identity, mapValues } from 'es-toolkit';

import type { ColorScheme } from '../../design/colors';
import { PROHIBITED_ACCESSES } from '../../land/access';
import {
  ACCESS_COLORS,
  COVERAGE_OPACITY,
  getLabelColor,
  getOutlineColor,
  LAND_PALETTES,
  type LandStyle,
  NO_DATA_PATTERN,
  PATTERN_BY_ACCESS,
} from '../../land/appearance';
import { OWNER_CLASSES } from '../../land/ownerClasses';
import { LAND_LAYERS } from '../../land/tileSource';
import { getSpriteId, MAP_FONTS } from '../assets';
import { MAP_PALETTES, type MapPalette } from '../palette';
import { buildTextPaint, interpolateByZoom, isOneOf } from './expressions';
import type { StyleContext, TileLayer } from './styleContext';

const OWNER_COLORS = mapValues(OWNER_CLASSES, ({ color }) => color);

/** The basemap's palette without its greens, which would read as public land. */
export function getLandBasePalette(scheme: ColorScheme): MapPalette {
  const { unloadedGround, shadow, highlight } = LAND_PALETTES[scheme];
  return {
    ...MAP_PALETTES[scheme],
    ground: unloadedGround,
    distantGround: unloadedGround,
    foreignGround: unloadedGround,
    shadow,
    highlight,
  };
}

function matchColor(
  property: string,
  colorsByValue: Record<string, string>,
  fallbackColor: string,
): ExpressionSpecification {
  const branches = Object.entries(colorsByValue).flat();
  // The expression's tuple type cannot describe a list of branches.
  return [
    'match',
    ['get', property],
    ...branches,
    fallbackColor,
  ] as unknown as ExpressionSpecification;
}

/** The expression form of `getParcelColor`. */
function buildParcelColor(
  { colorBy }: LandStyle,
  adjustColor: (color: string) => string = identity,
): ExpressionSpecification {
  const accessColors = mapValues(ACCESS_COLORS, adjustColor);
  const ownerColors = mapValues(OWNER_COLORS, adjustColor);
  if (colorBy === 'access') return matchColor('access', accessColors, accessColors.unknown);
  return [
    'case',
    ['==', ['get', 'access'], 'private'],
    accessColors.private,
    matchColor('owner_class', ownerColors, ownerColors.unknown),
  ];
}

function buildPatternLayers(scheme: ColorScheme): TileLayer[] {
  return Object.entries(PATTERN_BY_ACCESS).flatMap(([access, pattern]): TileLayer[] => {
    if (!pattern) return [];
    return [
      {
        id: `land-pattern-${access}`,
        type: 'fill',
        'source-layer': LAND_LAYERS.parcel,
        filter: ['==', ['get', 'access'], access],
        paint: { 'fill-pattern': getSpriteId(pattern, scheme), 'fill-antialias': false },
      },
    ];
  });
}

/** Opaque ground wherever land data exists, including where a tile set has no terrain. */
export function buildLandGroundLayer({ palette }: StyleContext): TileLayer {
  return {
    id: 'land-ground',
    type: 'fill',
    'source-layer': LAND_LAYERS.coverage,
    paint: { 'fill-color': palette.ground, 'fill-antialias': false },
  };
}

/** Patterns ignore `fillOpacity`, so that closed land stays marked at the lowest strength. */
export function buildLandFillLayers({ scheme }: StyleContext, land: LandStyle): TileLayer[] {
  return [
    {
      id: 'land-coverage',
      type: 'fill',
      'source-layer': LAND_LAYERS.coverage,
      paint: {
        'fill-color': LAND_PALETTES[scheme].coverage,
        'fill-opacity': COVERAGE_OPACITY,
        'fill-antialias': false,
      },
    },
    {
      id: 'land-no-data',
      type: 'fill',
      'source-layer': LAND_LAYERS.noData,
      paint: { 'fill-pattern': getSpriteId(NO_DATA_PATTERN, scheme), 'fill-antialias': false },
    },
    {
      id: 'land-fill',
      type: 'fill',
      'source-layer': LAND_LAYERS.parcel,
      paint: {
        'fill-color': buildParcelColor(land),
        'fill-opacity': land.fillOpacity,
        'fill-antialias': false,
      },
    },
    ...buildPatternLayers(scheme),
  ];
}

export function buildLandLineLayers({ scheme }: StyleContext, land: LandStyle): TileLayer[] {
  return [
    {
      id: 'land-outline',
      type: 'line',
      'source-layer': LAND_LAYERS.parcel,
      // In a wider view, the outlines of small parcels would hide their fills.
      minzoom: 7,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': buildParcelColor(land, (color) => getOutlineColor(color, scheme)),
        'line-width': interpolateByZoom([7, 0.4], [12, 1], [16, 1.6]),
        'line-opacity': interpolateByZoom([7, 0.15], [12, 0.9]),
      },
    },
    {
      id: 'land-designation',
      type: 'line',
      'source-layer': LAND_LAYERS.designation,
      minzoom: 8,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': LAND_PALETTES[scheme].designation,
        'line-width': interpolateByZoom([8, 0.7], [14, 1.7]),
        'line-opacity': ['match', ['get', 'kind'], 'wilderness', 0.85, 0.45],
        'line-dasharray': [4, 1.5, 1, 1.5],
      },
    },
  ];
}

const LABEL_LAYOUT: SymbolLayerSpecification['layout'] = {
  'text-field': ['get', 'name'],
  'text-font': [MAP_FONTS.semibold],
  'text-size': 9.5,
  'text-transform': 'uppercase',
  'text-letter-spacing': 0.06,
  'text-padding': 10,
};

export function buildLandLabelLayers(
  { scheme, palette }: StyleContext,
  land: LandStyle,
): TileLayer[] {
  const { designation, prohibited } = LAND_PALETTES[scheme];
  const labelColors = mapValues(OWNER_COLORS, (color) =>
    land.colorBy === 'owner' ? getLabelColor(color, scheme) : palette.label,
  );
  return [
    {
      id: 'land-designation-label',
      type: 'symbol',
      'source-layer': LAND_LAYERS.designation,
      minzoom: 11,
      filter: ['==', ['get', 'kind'], 'wilderness'],
      layout: { ...LABEL_LAYOUT, 'symbol-placement': 'line', 'text-padding': 2 },
      paint: buildTextPaint(designation, palette),
    },
    {
      id: 'land-access-label',
      type: 'symbol',
      'source-layer': LAND_LAYERS.parcel,
      // In a wider view, the word would extend beyond a small lot.
      minzoom: 14,
      filter: isOneOf('access', [...PROHIBITED_ACCESSES]),
      layout: { ...LABEL_LAYOUT, 'text-field': ['get', 'access'], 'text-padding': 40 },
      paint: buildTextPaint(prohibited, palette),
    },
    {
      id: 'land-label',
      type: 'symbol',
      'source-layer': LAND_LAYERS.label,
      layout: {
        ...LABEL_LAYOUT,
        'symbol-sort-key': ['get', 'rank'],
        'text-size': interpolateByZoom([6, 9], [14, 11.5]),
        'text-max-width': 9,
        'text-padding': 4,
        'text-variable-anchor': ['center', 'top', 'bottom', 'left', 'right'],
      },
      paint: {
        ...buildTextPaint(designation, palette),
        'text-color': matchColor('owner_class', labelColors, designation),
      },
    },
  ];
}
