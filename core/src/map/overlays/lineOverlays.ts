import type { Feature } from 'geojson';

import type { Trail } from '../../api/trails';
import { COLORS, type ColorScheme, DIFFICULTY_COLORS } from '../../design/colors';
import { type Position, toLatLon } from '../../geo/coordinates';
import { getDistanceM } from '../../geo/distance';
import { getSpriteId } from '../assets';
import type { MapOverlay, OverlayLayer } from '../overlay';
import { MAP_PALETTES } from '../palette';
import { buildPointFeature } from './markerOverlays';

/** A line that ends this close to its start is a loop, and a finish marker would hide the start. */
const MAX_LOOP_GAP_M = 60;

interface LineOverlayOptions {
  id: string;
  /** Drawn without a connection between one segment and the next. */
  segments: Position[][];
  color: string;
  scheme: ColorScheme;
  hasStartMarker?: boolean;
  hasFinishMarker?: boolean;
}

function buildEndpointFeatures(options: LineOverlayOptions): Feature[] {
  const { segments, scheme, hasStartMarker = true, hasFinishMarker = true } = options;
  const nonEmptySegments = segments.filter((segment) => segment.length > 0);
  const start = nonEmptySegments[0]?.[0];
  const finish = nonEmptySegments.at(-1)?.at(-1);
  if (!start || !finish) return [];

  const features: Feature[] = [];
  if (hasFinishMarker && getDistanceM(toLatLon(start), toLatLon(finish)) > MAX_LOOP_GAP_M) {
    features.push(buildPointFeature(finish, { icon: getSpriteId('finish', scheme) }));
  }
  if (hasStartMarker) {
    features.push(buildPointFeature(start, { icon: getSpriteId('start', scheme) }));
  }
  return features;
}

function buildStrokeLayer(id: string, color: string, width: number): OverlayLayer {
  return {
    id,
    type: 'line',
    filter: ['!', ['has', 'icon']],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['linear'], ['zoom'], 8, width * 0.6, 13, width],
    },
  };
}

/** An emphasized line on a casing, with start and finish markers. */
export function buildLineOverlay(options: LineOverlayOptions): MapOverlay {
  const { id, segments, color, scheme } = options;
  const lines = segments
    .filter((segment) => segment.length >= 2)
    .map((coordinates): Feature => ({
      type: 'Feature',
      properties: {},
      geometry: { type: 'LineString', coordinates },
    }));
  return {
    id,
    data: { type: 'FeatureCollection', features: [...lines, ...buildEndpointFeatures(options)] },
    layers: [
      buildStrokeLayer(`${id}-casing`, MAP_PALETTES[scheme].trailCasing, 9),
      buildStrokeLayer(`${id}-line`, color, 5),
      {
        id: `${id}-endpoints`,
        type: 'symbol',
        filter: ['has', 'icon'],
        layout: {
          'icon-image': ['get', 'icon'],
          'icon-allow-overlap': true,
          // A trail often ends on a summit, whose label must stay.
          'icon-ignore-placement': true,
        },
      },
    ],
  };
}

/** The selected trail, in its difficulty color. */
export function buildTrailOverlay(
  trail: Pick<Trail, 'geometry' | 'difficulty'>,
  scheme: ColorScheme,
): MapOverlay {
  return buildLineOverlay({
    id: 'selected-trail',
    segments: [trail.geometry.coordinates],
    color: DIFFICULTY_COLORS[scheme][trail.difficulty ?? 'unrated'],
    scheme,
  });
}

/** A planned or imported route. */
export function buildRouteOverlay(positions: Position[], scheme: ColorScheme): MapOverlay {
  return buildLineOverlay({
    id: 'route',
    segments: [positions],
    color: COLORS[scheme].accent,
    scheme,
  });
}

/** The line that a recording follows, muted so that the track stands out on it. */
export function buildCourseOverlay(positions: Position[], scheme: ColorScheme): MapOverlay {
  return buildLineOverlay({
    id: 'course',
    segments: [positions],
    color: MAP_PALETTES[scheme].course,
    scheme,
  });
}

/** A recorded track, with one segment per unpaused interval. */
export function buildTrackOverlay(
  segments: Position[][],
  scheme: ColorScheme,
  { isFinished }: { isFinished: boolean },
): MapOverlay {
  return buildLineOverlay({
    id: 'track',
    segments,
    color: COLORS[scheme].accent,
    scheme,
    hasFinishMarker: isFinished,
  });
}
