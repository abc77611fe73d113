import { expression, featureFilter, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { describe, expect, it } from 'vitest';

import { FOREST, RANCH } from '../../land/__tests__/testCells';
import { ACCESS_COLORS, getParcelColor } from '../../land/appearance';
import { OWNER_CLASSES } from '../../land/ownerClasses';
import { buildParcelOverlay, buildStretchWarningOverlay } from '../overlays/landOverlays';
import { buildMapStyle } from '../style/mapStyle';
import { buildServerTileSet } from '../style/tileSet';

const SERVER = buildServerTileSet('https://api.example.com', 'v1');

function buildLandStyle({ colorBy = 'owner', ...options } = {}) {
  return buildMapStyle({
    scheme: 'light',
    units: 'imperial',
    assetsUrl: 'file:///assets',
    tileSets: [SERVER],
    land: { colorBy, fillOpacity: 0.4 },
    ...options,
  });
}

function getFillColor(colorBy: string, properties: object) {
  const { paint } = buildLandStyle({ colorBy }).layers.find(({ id }) => id === 'land-fill@server');
  return expression
    .createExpression(paint['fill-color'], 'value')
    .value.evaluate({ zoom: 13 }, { properties });
}

function listPatterns(access: string) {
  return buildLandStyle()
    .layers.filter(({ id }) => id.startsWith('land-pattern'))
    .filter(({ filter }) =>
      featureFilter(filter, 'filter').filter({ zoom: 13 }, { properties: { access } }),
    )
    .map(({ paint }) => paint['fill-pattern']);
}

describe('the land layer', () => {
  it.each([
    ['by owner in light', {}],
    ['by access in dark', { colorBy: 'access', scheme: 'dark' }],
    [
      'with a tile set without land',
      { tileSets: [SERVER, { ...SERVER, id: 'free', land: undefined }] },
    ],
  ])('is valid %s', (_description, options) => {
    expect(validateStyleMin(buildLandStyle(options))).toEqual([]);
  });

  it('has no source while it is off', () => {
    expect(buildLandStyle({ land: null }).sources).not.toHaveProperty('land@server');
  });

  it('replaces the green land cover', () => {
    expect(buildLandStyle().layers.map(({ id }) => id)).not.toContain('landcover@server');
  });

  describe.each([
    ['owner', 'blm', 'public', OWNER_CLASSES.blm.color],
    ['owner', 'forest_service', 'private', ACCESS_COLORS.private],
    ['access', 'blm', 'public', ACCESS_COLORS.public],
    ['access', 'forest_service', 'closed', ACCESS_COLORS.closed],
    ['access', 'state', 'unknown', ACCESS_COLORS.unknown],
  ])('by %s, for %s land with %s access', (colorBy, ownerClass, access, expectedColor) => {
    it(`fills the map with ${expectedColor}`, () => {
      expect(getFillColor(colorBy, { owner_class: ownerClass, access })).toBe(expectedColor);
    });

    it('gives swatches the same color', () => {
      expect(getParcelColor({ ownerClass, access }, colorBy)).toBe(expectedColor);
    });
  });

  it.each([
    ['public', []],
    ['restricted', ['hatch-light']],
    ['unknown', ['dots-light']],
    ['closed', ['crosshatch-light']],
    ['private', ['crosshatch-light']],
  ])('marks %s access with the patterns %j', (access, expectedPatterns) => {
    expect(listPatterns(access)).toEqual(expectedPatterns);
  });
});

describe('buildParcelOverlay', () => {
  it.each([
    [true, ['land@server']],
    [false, []],
  ])('with isTruncated %s, draws from the tile sources %j', (isTruncated, expectedSources) => {
    const outline = { geometry: { type: 'MultiLineString', coordinates: [] }, isTruncated };

    const { tileLayers } = buildParcelOverlay({ parcel: FOREST, outline }, [SERVER], 'light');

    expect(tileLayers.map(({ source }) => source)).toEqual(expectedSources);
  });
});

describe('buildStretchWarningOverlay', () => {
  it('draws a band and a label only for a stretch with a warning', () => {
    const positions = [
      [0, 0],
      [0.01, 0],
    ];
    const stretches = [
      { startM: 0, endM: 500, parcel: FOREST, warning: null },
      { startM: 500, endM: 1000, parcel: RANCH, warning: 'private' },
    ];

    const { data } = buildStretchWarningOverlay(positions, stretches, 'light');

    expect(data.features).toMatchObject([
      { properties: { warning: 'private' } },
      { properties: { label: 'Private land' } },
    ]);
  });
});
