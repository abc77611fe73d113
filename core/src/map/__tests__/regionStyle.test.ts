import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { expect, it } from 'vitest';

import { buildNotDownloadedOverlay } from '../overlays/regionOverlays';
import { buildMapStyle } from '../style/mapStyle';
import { buildServerTileSet } from '../style/tileSet';

function buildRegion(id: string, fileNames: string[]) {
  const locations = fileNames.map((name) => [name, { url: `mbtiles:///${name}-${id}.mbtiles` }]);
  return { id, ...Object.fromEntries(locations) };
}

const STYLE = buildMapStyle({
  scheme: 'light',
  units: 'imperial',
  assetsUrl: 'file:///assets',
  land: { colorBy: 'owner', fillOpacity: 0.4 },
  tileSets: [
    buildServerTileSet('https://api.example.com', 'v1'),
    buildRegion('lower', ['basemap', 'terrain', 'land']),
    buildRegion('upper', ['basemap', 'terrain', 'land']),
    buildRegion('withoutLand', ['basemap', 'terrain']),
  ],
});

it('is a valid style with overlapping regions, land and the offline mask', () => {
  const { data, layers } = buildNotDownloadedOverlay(
    [
      [0, 0, 2, 2],
      [1, 1, 3, 3],
    ],
    'light',
  );
  const sources = { ...STYLE.sources, mask: { type: 'geojson', data } };
  const maskLayers = layers.map((layer) => ({ ...layer, source: 'mask' }));

  expect(validateStyleMin({ ...STYLE, sources, layers: [...STYLE.layers, ...maskLayers] })).toEqual(
    [],
  );
});

it.each([
  ['trail@server', 'terrain-ground@lower'],
  ['hillshade@lower', 'terrain-ground@upper'],
  ['land-fill@lower', 'land-ground@upper'],
  ['land-ground@upper', 'land-fill@upper'],
  ['coverage@withoutLand', 'land-fill@server'],
])('draws %s below %s', (lowerId, upperId) => {
  const layerIds = STYLE.layers.map(({ id }) => id).filter((id) => [lowerId, upperId].includes(id));

  expect(layerIds).toEqual([lowerId, upperId]);
});
