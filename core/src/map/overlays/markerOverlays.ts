import type { Feature, GeoJsonProperties } from 'geojson';

import { COLORS, type ColorScheme } from '../../design/colors';
import { type LatLon, type Position, toPosition } from '../../geo/coordinates';
import { getSpriteId, MAP_FONTS } from '../assets';
import { MAX_MAP_ZOOM } from '../camera';
import type { MapOverlay, OverlayLayer } from '../overlay';
import { MAP_PALETTES } from '../palette';
import { getMetersPerPoint } from '../projection';

// Dots have the same colors in both schemes.
const { accent, onAccent, scrim, userLocation } = COLORS.light;

export function buildPointFeature(position: Position, properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: position } };
}

function buildDotLayers(id: string, color: string, radius: number): OverlayLayer[] {
  return [
    {
      id: `${id}-shadow`,
      type: 'circle',
      paint: { 'circle-color': scrim, 'circle-radius': radius + 7, 'circle-blur': 0.6 },
    },
    {
      id: `${id}-dot`,
      type: 'circle',
      paint: {
        'circle-color': color,
        'circle-radius': radius,
        'circle-stroke-color': onAccent,
        'circle-stroke-width': 3,
      },
    },
  ];
}

/** The hiker's dot, in a circle whose radius on the ground is `accuracyM`. */
export function buildUserOverlay(location: LatLon & { accuracyM: number }): MapOverlay {
  const getRadius = (zoom: number): number =>
    location.accuracyM / getMetersPerPoint(location.lat, zoom);
  return {
    id: 'user',
    data: buildPointFeature(toPosition(location), {
      minRadius: getRadius(0),
      maxRadius: getRadius(MAX_MAP_ZOOM),
    }),
    layers: [
      {
        id: 'user-accuracy',
        type: 'circle',
        paint: {
          'circle-color': userLocation,
          'circle-opacity': 0.16,
          'circle-stroke-color': userLocation,
          'circle-stroke-opacity': 0.4,
          'circle-stroke-width': 1,
          'circle-radius': [
            'interpolate',
            ['exponential', 2],
            ['zoom'],
            0,
            ['get', 'minRadius'],
            MAX_MAP_ZOOM,
            ['get', 'maxRadius'],
          ],
        },
      },
      ...buildDotLayers('user', userLocation, 7),
    ],
  };
}

/** The point of a line that is touched on its elevation profile. */
export function buildScrubOverlay(position: Position): MapOverlay {
  return {
    id: 'scrub',
    data: buildPointFeature(position),
    layers: buildDotLayers('scrub', accent, 6),
  };
}

/** A pin, with `name` above it. */
export function buildPinOverlay(
  place: LatLon & { name?: string },
  scheme: ColorScheme,
  id = 'pin',
): MapOverlay {
  const { label, halo } = MAP_PALETTES[scheme];
  return {
    id,
    data: buildPointFeature(toPosition(place), { name: place.name ?? '' }),
    layers: [
      {
        id: `${id}-symbol`,
        type: 'symbol',
        layout: {
          'icon-image': getSpriteId('pin', scheme),
          'icon-anchor': 'bottom',
          'icon-allow-overlap': true,
          'text-field': ['get', 'name'],
          'text-font': [MAP_FONTS.semibold],
          'text-size': 14,
          'text-anchor': 'bottom',
          'text-offset': [0, -2.8],
          'text-allow-overlap': true,
        },
        paint: { 'text-color': label, 'text-halo-color': halo, 'text-halo-width': 2 },
      },
    ],
  };
}
