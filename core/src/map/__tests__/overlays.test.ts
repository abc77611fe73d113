import { expression, latest, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { describe, expect, it } from 'vitest';

import type { MapOverlay } from '../overlay';
import {
  buildCourseOverlay,
  buildRouteOverlay,
  buildTrackOverlay,
  buildTrailOverlay,
} from '../overlays/lineOverlays';
import { buildPinOverlay, buildScrubOverlay, buildUserOverlay } from '../overlays/markerOverlays';

const START = [-120.1, 38.9];
const MIDDLE = [-120.11, 38.91];
const FINISH = [-120.12, 38.9];
const LINE = [START, MIDDLE, FINISH];

function listIcons({ data }: MapOverlay) {
  return data.features.map(({ properties }) => properties.icon).filter(Boolean);
}

it.each([
  buildTrailOverlay(
    { geometry: { type: 'LineString', coordinates: LINE }, difficulty: null },
    'dark',
  ),
  buildRouteOverlay(LINE, 'light'),
  buildCourseOverlay(LINE, 'light'),
  buildTrackOverlay([], 'light', { isFinished: false }),
  buildUserOverlay({ lat: 38.9, lon: -120.1, accuracyM: 12 }),
  buildScrubOverlay(MIDDLE),
  buildPinOverlay({ lat: 38.9, lon: -120.1 }, 'light'),
])('the $id overlay is valid', ({ id, data, layers }) => {
  const errors = validateStyleMin({
    version: 8,
    sources: { [id]: { type: 'geojson', data } },
    layers: layers.map((layer) => ({ ...layer, source: id })),
  });

  expect(errors).toEqual([]);
});

describe('line overlays', () => {
  it('marks both ends of an open line', () => {
    expect(listIcons(buildRouteOverlay(LINE, 'light'))).toEqual(['finish-light', 'start-light']);
  });

  it('marks only the start of a loop', () => {
    expect(listIcons(buildRouteOverlay([...LINE, START], 'light'))).toEqual(['start-light']);
  });

  it('marks only the start of an unfinished track', () => {
    expect(listIcons(buildTrackOverlay([LINE], 'dark', { isFinished: false }))).toEqual([
      'start-dark',
    ]);
  });

  it('draws no line for a segment of one position', () => {
    const { data } = buildTrackOverlay([[START]], 'light', { isFinished: true });

    expect(data.features.map(({ geometry }) => geometry.type)).toEqual(['Point']);
  });
});

describe('buildUserOverlay', () => {
  it('draws 100 m of accuracy as 42 points at z15 on the equator', () => {
    const { data, layers } = buildUserOverlay({ lat: 0, lon: 0, accuracyM: 100 });

    const radius = expression.createExpression(
      layers[0].paint['circle-radius'],
      'circle-radius',
      latest.paint_circle['circle-radius'],
    ).value;

    expect(radius.evaluate({ zoom: 15 }, data)).toBeCloseTo(42, 0);
  });
});
