import type { LineLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature } from 'geojson';

import type { LandPointResponse, LandStretch } from '../../api/land';
import { COLORS, type ColorScheme } from '../../design/colors';
import { getBbox } from '../../geo/bbox';
import type { Position } from '../../geo/coordinates';
import { getPositionAlong, measureLine, sliceLine } from '../../geo/measuredLine';
import { LAND_PALETTES } from '../../land/appearance';
import { LAND_LAYERS } from '../../land/tileSource';
import { MAP_FONTS } from '../assets';
import type { MapOverlay } from '../overlay';
import { MAP_PALETTES } from '../palette';
import { interpolateByZoom, ROUND_LINE } from '../style/expressions';
import { bindLandLayers, type TileSet } from '../style/tileSet';
import { buildPointFeature } from './markerOverlays';

const WARNING_MARKS = {
  private: { label: 'Private land', lineColor: 'prohibited', textColor: 'errorText', rank: 1 },
  closed: { label: 'Closed land', lineColor: 'prohibited', textColor: 'errorText', rank: 1 },
  no_record: { label: 'May be private', lineColor: 'caution', textColor: 'warningText', rank: 2 },
} as const;

/** The boundary of a selected parcel. The land tiles complete a truncated `outline`. */
export function buildParcelOverlay(
  { parcel, outline }: LandPointResponse,
  tileSets: TileSet[],
  scheme: ColorScheme,
): MapOverlay | null {
  if (!parcel || !outline) return null;
  const stroke = {
    type: 'line',
    layout: ROUND_LINE,
    paint: {
      'line-color': LAND_PALETTES[scheme].contrast,
      'line-width': interpolateByZoom([6, 0.8], [11, 1.8], [15, 3]),
    },
  } satisfies Partial<LineLayerSpecification>;
  const tileLayers = bindLandLayers(
    [
      {
        ...stroke,
        id: `parcel-${parcel.id}-tile-outline`,
        'source-layer': LAND_LAYERS.parcel,
        filter: ['==', ['to-string', ['get', 'id']], parcel.id],
      },
    ],
    outline.isTruncated ? tileSets : [],
  );
  return {
    id: 'parcel',
    data: outline.geometry,
    layers: [{ ...stroke, id: 'parcel-outline' }],
    tileLayers,
  };
}

/** Sets a label beside its stretch. In line with it, the label would cover the next stretch. */
function getLabelAnchor(positions: Position[]): 'bottom' | 'left' {
  const [west, south, east, north] = getBbox(positions);
  return east - west > north - south ? 'bottom' : 'left';
}

/** A labeled band along each private, closed or no-record stretch. It belongs below the line. */
export function buildStretchWarningOverlay(
  positions: Position[],
  stretches: LandStretch[],
  scheme: ColorScheme,
): MapOverlay {
  const line = measureLine(positions);
  const features = stretches.flatMap(({ warning, startM, endM }): Feature[] => {
    if (!warning) return [];
    const { label, lineColor, textColor, rank } = WARNING_MARKS[warning];
    const coordinates = sliceLine(line, startM, endM);
    const anchor = getLabelAnchor(coordinates);
    const midpoint = getPositionAlong(line, (startM + endM) / 2);
    return [
      {
        type: 'Feature',
        properties: { warning, color: LAND_PALETTES[scheme][lineColor] },
        geometry: { type: 'LineString', coordinates },
      },
      buildPointFeature(midpoint, { label, rank, anchor, color: COLORS[scheme][textColor] }),
    ];
  });
  return {
    id: 'land-warning',
    data: { type: 'FeatureCollection', features },
    layers: [
      {
        id: 'land-warning-band',
        type: 'line',
        filter: ['has', 'warning'],
        layout: ROUND_LINE,
        paint: {
          'line-color': ['get', 'color'],
          'line-width': interpolateByZoom([8, 13], [13, 20]),
          'line-opacity': 0.6,
        },
      },
      {
        id: 'land-warning-label',
        type: 'symbol',
        filter: ['has', 'label'],
        layout: {
          'symbol-sort-key': ['get', 'rank'],
          'text-field': ['get', 'label'],
          'text-font': [MAP_FONTS.semibold],
          'text-size': 12,
          'text-anchor': ['get', 'anchor'],
          'text-radial-offset': 1.2,
          'text-padding': 6,
        },
        paint: {
          'text-color': ['get', 'color'],
          'text-halo-color': MAP_PALETTES[scheme].halo,
          'text-halo-width': 2,
        },
      },
    ],
  };
}
