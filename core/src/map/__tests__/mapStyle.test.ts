import { expression, featureFilter, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { describe, expect, it } from 'vitest';

import { DIFFICULTY_COLORS } from '../../design/colors';
import { LABEL_ANCHOR_LAYER_ID } from '../overlay';
import { buildMapStyle, buildThumbnailStyle } from '../style/mapStyle';
import { buildServerTileSet } from '../style/tileSet';

const SERVER = buildServerTileSet('https://api.example.com', 'v1');
const REGIONS = ['north', 'south'].map((id) => ({
  id,
  basemap: { url: `mbtiles:///${id}-basemap.mbtiles` },
  terrain: { url: `mbtiles:///${id}-terrain.mbtiles` },
}));
const OPTIONS = {
  scheme: 'light',
  units: 'imperial',
  assetsUrl: 'file:///assets',
  tileSets: [SERVER],
};

function findLayer(layerId: string, options = {}) {
  return buildMapStyle({ ...OPTIONS, ...options }).layers.find(
    ({ id }) => id === `${layerId}@server`,
  );
}

function evaluateExpression(value: unknown, properties: object) {
  return expression.createExpression(value, 'value').value.evaluate({ zoom: 13 }, { properties });
}

describe('buildMapStyle', () => {
  it.each([
    ['light and imperial', {}],
    ['dark and metric', { scheme: 'dark', units: 'metric' }],
    ['no tile set', { tileSets: [] }],
    ['the server and two regions', { tileSets: [SERVER, ...REGIONS] }],
  ])('is valid with %s', (_description, options) => {
    expect(validateStyleMin(buildMapStyle({ ...OPTIONS, ...options }))).toEqual([]);
  });

  it('needs no server without a tile set', () => {
    expect(JSON.stringify(buildMapStyle({ ...OPTIONS, tileSets: [] }))).not.toContain('http');
  });

  it('draws the terrain of a region at the tile size of its basemap', () => {
    const { sources } = buildMapStyle({ ...OPTIONS, tileSets: REGIONS });

    expect(sources['terrain@north']).toMatchObject({ tileSize: 512 });
  });

  it.each([
    ['hillshade@north', 'terrain-ground@south'],
    ['trail@north', 'terrain-ground@south'],
    ['terrain-ground@south', 'hillshade@south'],
    ['overview-lake', 'coverage@north'],
    ['trail@south', LABEL_ANCHOR_LAYER_ID],
    [LABEL_ANCHOR_LAYER_ID, 'contour-label@north'],
  ])('draws %s below %s', (lowerId, upperId) => {
    const { layers } = buildMapStyle({ ...OPTIONS, tileSets: REGIONS });

    const layerIds = layers.map(({ id }) => id).filter((id) => [lowerId, upperId].includes(id));
    expect(layerIds).toEqual([lowerId, upperId]);
  });

  it.each([
    ['imperial', { elevation_m: 2967 }, 'Mount Tallac\n9,734 ft'],
    ['metric', { elevation_m: 2967 }, 'Mount Tallac\n2,967 m'],
    ['imperial', {}, 'Mount Tallac'],
  ])('labels a peak in %s units with %o', (units, properties, expectedText) => {
    const { layout } = findLayer('peak-label', { units });

    const text = evaluateExpression(layout['text-field'], { name: 'Mount Tallac', ...properties });

    expect(text.toString()).toBe(expectedText);
  });

  it('draws only the contours of the chosen units', () => {
    const { filter } = featureFilter(findLayer('contour', { units: 'metric' }).filter, 'filter');

    const drawnUnits = ['imperial', 'metric'].filter((units) =>
      filter({ zoom: 13 }, { properties: { units } }),
    );

    expect(drawnUnits).toEqual(['metric']);
  });

  it.each([
    [{ difficulty: 'hard' }, DIFFICULTY_COLORS.light.hard],
    [{}, DIFFICULTY_COLORS.light.unrated],
  ])('colors a trail with %o in %s', (properties, expectedColor) => {
    expect(evaluateExpression(findLayer('trail').paint['line-color'], properties)).toBe(
      expectedColor,
    );
  });
});

describe('buildThumbnailStyle', () => {
  it('is valid without glyphs or sprites', () => {
    expect(
      validateStyleMin(buildThumbnailStyle({ ...OPTIONS, tileSets: [SERVER, ...REGIONS] })),
    ).toEqual([]);
  });
});
