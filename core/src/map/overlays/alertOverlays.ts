import type { Feature } from 'geojson';

import { getAreaStyle } from '../../alerts/appearance';
import type { Alert } from '../../api/alerts';
import { COLORS, type ColorScheme } from '../../design/colors';
import { MAP_FONTS } from '../assets';
import type { MapOverlay, OverlayLayer } from '../overlay';
import { MAP_PALETTES } from '../palette';
import { interpolateByZoom, ROUND_LINE } from '../style/expressions';
import { buildPointFeature } from './markerOverlays';

/** Below it, names and figures would cover each other. */
const MIN_LABEL_ZOOM = 6;

function buildFeatures(alert: Alert): Feature[] {
  const { id, feed, headline, aqi, area, labelPosition } = alert;
  const properties = { ...getAreaStyle(alert), id, feed, headline, figure: String(aqi ?? '') };
  return [
    { type: 'Feature', geometry: area, properties: { ...properties, isArea: true } },
    buildPointFeature(labelPosition, { ...properties, marker: feed }),
  ];
}

function buildAreaLayers(id: string, scheme: ColorScheme): OverlayLayer[] {
  const { label, halo } = MAP_PALETTES[scheme];
  return [
    {
      id: `${id}-fill`,
      type: 'fill',
      filter: ['has', 'isArea'],
      paint: { 'fill-color': ['get', 'color'], 'fill-opacity': ['get', 'fillOpacity'] },
    },
    {
      id: `${id}-outline`,
      type: 'line',
      filter: ['has', 'isArea'],
      layout: ROUND_LINE,
      paint: { 'line-color': ['get', 'color'], 'line-width': interpolateByZoom([4, 0.6], [12, 2]) },
    },
    {
      id: `${id}-outline-label`,
      type: 'symbol',
      minzoom: MIN_LABEL_ZOOM,
      filter: ['all', ['has', 'isArea'], ['!=', ['get', 'feed'], 'wfigs']],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 320,
        'text-field': ['get', 'headline'],
        'text-font': [MAP_FONTS.semibold],
        'text-size': 11,
      },
      paint: { 'text-color': label, 'text-halo-color': halo, 'text-halo-width': 2 },
    },
  ];
}

function buildMarkerLayers(id: string, scheme: ColorScheme): OverlayLayer[] {
  const { halo } = MAP_PALETTES[scheme];
  const stroke = { 'circle-stroke-color': halo, 'circle-stroke-width': 1.5 };
  return [
    {
      id: `${id}-air-marker`,
      type: 'circle',
      filter: ['==', ['get', 'marker'], 'airnow'],
      paint: {
        ...stroke,
        'circle-color': ['get', 'color'],
        'circle-radius': ['step', ['zoom'], 3, MIN_LABEL_ZOOM, 14],
      },
    },
    {
      id: `${id}-air-figure`,
      type: 'symbol',
      minzoom: MIN_LABEL_ZOOM,
      filter: ['==', ['get', 'marker'], 'airnow'],
      layout: {
        'text-field': ['get', 'figure'],
        'text-font': [MAP_FONTS.semibold],
        'text-size': 12,
      },
      paint: { 'text-color': ['get', 'textColor'] },
    },
    {
      id: `${id}-fire-marker`,
      type: 'circle',
      filter: ['==', ['get', 'marker'], 'wfigs'],
      paint: { ...stroke, 'circle-color': ['get', 'color'], 'circle-radius': 5 },
    },
    {
      id: `${id}-fire-name`,
      type: 'symbol',
      minzoom: MIN_LABEL_ZOOM,
      filter: ['==', ['get', 'marker'], 'wfigs'],
      layout: {
        'text-field': ['get', 'headline'],
        'text-font': [MAP_FONTS.semibold],
        'text-size': 13,
        'text-anchor': 'top',
        'text-offset': [0, 0.7],
      },
      paint: {
        'text-color': COLORS[scheme].errorText,
        'text-halo-color': halo,
        'text-halo-width': 2,
      },
    },
  ];
}

/** The first of `alerts` is drawn on top. Each feature has the `id` of its alert. */
export function buildAlertOverlay(id: string, alerts: Alert[], scheme: ColorScheme): MapOverlay {
  return {
    id,
    data: { type: 'FeatureCollection', features: alerts.flatMap(buildFeatures).reverse() },
    layers: [...buildAreaLayers(id, scheme), ...buildMarkerLayers(id, scheme)],
  };
}
