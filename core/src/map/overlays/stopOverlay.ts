import { COLORS, type ColorScheme } from '../../design/colors';
import { type LatLon, toPosition } from '../../geo/coordinates';
import { MAP_FONTS } from '../assets';
import type { MapOverlay } from '../overlay';
import { MAP_PALETTES } from '../palette';
import { buildPointFeature } from './markerOverlays';

export const STOP_OVERLAY_ID = 'stops';

// Markers have the same colors in both schemes.
const { alarm, mapControl, onAccent, userLocation } = COLORS.light;

const MARKER_RADIUS = 13;

export interface StopMarker extends LatLon {
  stopIndex: number;
  /** Shown below the marker of a stop that has a problem. */
  problemLabel: string | null;
}

/** Numbered markers. A pressed feature has the marker's `stopIndex`. */
export function buildStopOverlay(
  markers: StopMarker[],
  selectedIndex: number | null,
  scheme: ColorScheme,
): MapOverlay {
  const features = markers.map(({ stopIndex, problemLabel, ...coordinate }) =>
    buildPointFeature(toPosition(coordinate), {
      stopIndex,
      number: String(stopIndex + 1),
      ...(problemLabel !== null && { problemLabel }),
      ...(stopIndex === selectedIndex && { isSelected: true }),
    }),
  );
  return {
    id: STOP_OVERLAY_ID,
    data: { type: 'FeatureCollection', features },
    layers: [
      {
        id: 'stop-selection',
        type: 'circle',
        filter: ['has', 'isSelected'],
        paint: {
          'circle-color': userLocation,
          'circle-opacity': 0.3,
          'circle-radius': 2 * MARKER_RADIUS,
          'circle-stroke-color': userLocation,
          'circle-stroke-width': 2,
        },
      },
      {
        id: 'stop-circle',
        type: 'circle',
        paint: {
          'circle-color': ['case', ['has', 'problemLabel'], alarm, mapControl],
          'circle-radius': MARKER_RADIUS,
          'circle-stroke-color': onAccent,
          'circle-stroke-width': 2.5,
        },
      },
      {
        id: 'stop-number',
        type: 'symbol',
        layout: {
          'text-field': ['get', 'number'],
          'text-font': [MAP_FONTS.semibold],
          'text-size': 14,
          'text-allow-overlap': true,
          'text-padding': MARKER_RADIUS,
        },
        paint: { 'text-color': onAccent },
      },
      {
        id: 'stop-problem',
        type: 'symbol',
        filter: ['has', 'problemLabel'],
        layout: {
          'text-field': ['get', 'problemLabel'],
          'text-font': [MAP_FONTS.semibold],
          'text-size': 13,
          'text-anchor': 'top',
          'text-offset': [0, 1.4],
          'text-allow-overlap': true,
        },
        paint: {
          'text-color': COLORS[scheme].errorText,
          'text-halo-color': MAP_PALETTES[scheme].halo,
          'text-halo-width': 2,
        },
      },
    ],
  };
}
