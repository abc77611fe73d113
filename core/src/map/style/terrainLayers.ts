import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import { MAP_FONTS } from '../assets';
import { BASEMAP_LAYERS, BASEMAP_SOURCE, MIN_CONTOUR_ZOOM } from '../tileSources';
import {
  buildTextPaint,
  formatElevationText,
  getGroundColor,
  interpolateByZoom,
} from './expressions';
import type { StyleContext, TileLayer } from './styleContext';

const IS_INDEX_CONTOUR: ExpressionSpecification = ['==', ['get', 'is_index'], true];

/** Opaque ground wherever the terrain tiles are above sea level. */
export function buildTerrainGroundLayer({ palette }: StyleContext): TileLayer {
  return {
    id: 'terrain-ground',
    type: 'color-relief',
    minzoom: BASEMAP_SOURCE.minZoom,
    paint: {
      'color-relief-color': [
        'interpolate',
        ['linear'],
        ['elevation'],
        0,
        'rgba(0, 0, 0, 0)',
        1,
        palette.distantGround,
      ],
    },
  };
}

/** Opaque ground wherever the detailed basemap exists. It hides the coarse overview. */
export function buildCoverageLayer({ palette }: StyleContext): TileLayer {
  return {
    id: 'coverage',
    type: 'fill',
    'source-layer': BASEMAP_LAYERS.coverage,
    paint: { 'fill-color': getGroundColor(palette), 'fill-antialias': false },
  };
}

export function buildLandcoverLayers({ palette }: StyleContext): TileLayer[] {
  // prettier-ignore
  const landcoverColor: ExpressionSpecification = [
    'match', ['get', 'class'],
    'wood', palette.forest,
    'wetland', palette.wetland,
    'sand', palette.sand,
    'rock', palette.rock,
    'ice', palette.ice,
    palette.grass,
  ];
  const areas = [
    // Forests are mapped in patches, so a protected area gets a lighter green throughout.
    { layer: BASEMAP_LAYERS.park, color: palette.park },
    { layer: BASEMAP_LAYERS.landcover, color: landcoverColor },
    { layer: BASEMAP_LAYERS.landuse, color: palette.builtUp },
  ];
  return areas.map(({ layer, color }) => ({
    id: layer,
    type: 'fill',
    'source-layer': layer,
    // Areas overlap in a different order in each tile, which would show at tile edges.
    layout: { 'fill-sort-key': ['match', ['get', 'class'], 'wood', 0, 1] },
    paint: {
      'fill-color': interpolateByZoom([BASEMAP_SOURCE.minZoom, palette.distantGround], [11, color]),
      'fill-antialias': false,
    },
  }));
}

export function buildHillshadeLayer({ palette, scheme }: StyleContext): TileLayer {
  const exaggeration = scheme === 'light' ? 0.31 : 0.46;
  return {
    id: 'hillshade',
    type: 'hillshade',
    minzoom: BASEMAP_SOURCE.minZoom,
    paint: {
      // Fades in because elevation data comes in patches, whose edges show in a distant view.
      'hillshade-exaggeration': interpolateByZoom(
        [BASEMAP_SOURCE.minZoom, 0],
        [9.5, exaggeration],
        [13, exaggeration],
        [17, exaggeration * 0.6],
      ),
      'hillshade-illumination-direction': 315,
      'hillshade-shadow-color': palette.shadow,
      'hillshade-highlight-color': palette.highlight,
      'hillshade-accent-color': palette.shadow,
    },
  };
}

export function buildContourLayer({ palette, units }: StyleContext): TileLayer {
  const chooseByIndex = (index: number, other: number): ExpressionSpecification => [
    'case',
    IS_INDEX_CONTOUR,
    index,
    other,
  ];
  return {
    id: 'contour',
    type: 'line',
    'source-layer': BASEMAP_LAYERS.contour,
    minzoom: MIN_CONTOUR_ZOOM,
    filter: ['==', ['get', 'units'], units],
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': palette.contour,
      'line-width': interpolateByZoom([11, chooseByIndex(0.8, 0.5)], [16, chooseByIndex(1.3, 0.7)]),
      'line-opacity': interpolateByZoom(
        [11, chooseByIndex(0.36, 0.2)],
        [14, chooseByIndex(0.55, 0.32)],
      ),
    },
  };
}

export function buildContourLabelLayer({ palette, units }: StyleContext): TileLayer {
  return {
    id: 'contour-label',
    type: 'symbol',
    'source-layer': BASEMAP_LAYERS.contour,
    minzoom: 12,
    filter: ['all', ['==', ['get', 'units'], units], IS_INDEX_CONTOUR],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 280,
      'text-field': formatElevationText(['get', 'elevation'], units),
      'text-font': [MAP_FONTS.italic],
      'text-size': interpolateByZoom([12, 9.5], [16, 11]),
      'text-max-angle': 30,
      'text-padding': 12,
    },
    paint: {
      ...buildTextPaint(palette.contourLabel, palette),
      'text-halo-color': palette.softHalo,
    },
  };
}
