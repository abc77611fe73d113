import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { versionResponseSchema } from '@lodgepole/core/api/version';
import type { ColorScheme } from '@lodgepole/core/design/colors';
import { getBeforeLayerId, type MapOverlay } from '@lodgepole/core/map/overlay';
import { buildMapStyle, type MapStyle } from '@lodgepole/core/map/style/mapStyle';
import { buildServerTileSet } from '@lodgepole/core/map/style/tileSet';
import { type Page, test } from '@playwright/test';
import { unzipSync } from 'fflate';
import type * as MapLibre from 'maplibre-gl';
import sharp from 'sharp';

import { API_URL } from '../../e2e/support/environment';
import { ASSET_DIRECTORY_URL } from '../map-assets/archive';
import { toSamplePosition } from '../sample-data/sampleArea';
import { type Scene, SCENES } from './scenes';

declare const maplibregl: typeof MapLibre;

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../mobile/assets/onboarding');
const ASSETS_URL = `${API_URL}/map-assets`;
const WEBP_QUALITY = 72;

async function serveMapAssets(page: Page): Promise<void> {
  const files: Record<string, Uint8Array> = {};
  for (const archiveName of ['glyphs.zip', 'sprites.zip', 'overview.zip']) {
    Object.assign(files, unzipSync(await readFile(new URL(archiveName, ASSET_DIRECTORY_URL))));
  }
  await page.route(`${ASSETS_URL}/**`, (route, request) =>
    route.fulfill({ body: Buffer.from(files[request.url().replace(`${ASSETS_URL}/`, '')] ?? []) }),
  );
}

function addOverlay(style: MapStyle, { id, data, layers }: MapOverlay): void {
  style.sources[id] = { type: 'geojson', data };
  for (const layer of layers) {
    const beforeId = layer.type === 'fill' ? 'hillshade@server' : getBeforeLayerId(layer);
    const beforeIndex = style.layers.findIndex((other) => other.id === beforeId);
    style.layers.splice(beforeIndex === -1 ? style.layers.length : beforeIndex, 0, {
      ...layer,
      source: id,
    });
  }
}

async function buildSceneStyle(scene: Scene, scheme: ColorScheme): Promise<MapStyle> {
  const { dataVersion } = versionResponseSchema.parse(
    await (await fetch(`${API_URL}/version`)).json(),
  );
  const tileSets = [buildServerTileSet(API_URL, dataVersion)];
  const style = buildMapStyle({ scheme, units: 'imperial', tileSets, assetsUrl: ASSETS_URL });
  style.layers = style.layers.filter(
    ({ id }) => !scene.hiddenLayerPrefixes.some((prefix) => id.startsWith(prefix)),
  );
  for (const overlay of scene.buildOverlays(scheme)) addOverlay(style, overlay);
  return style;
}

for (const scene of SCENES) {
  for (const scheme of ['light', 'dark'] as const) {
    test(`${scene.name}-${scheme}.webp`, async ({ page }, { title }) => {
      await serveMapAssets(page);
      // A page on the API's origin may fetch its tiles.
      await page.goto(`${API_URL}/health`);
      await page.setContent('<div id="map" style="position: fixed; inset: 0"></div>');
      await page.addScriptTag({ path: createRequire(import.meta.url).resolve('maplibre-gl') });

      const options = {
        container: 'map',
        attributionControl: false,
        style: await buildSceneStyle(scene, scheme),
        center: toSamplePosition(scene.center),
        zoom: scene.zoom,
        bearing: scene.bearingDeg,
      };
      await page.evaluate(async (json) => {
        await new maplibregl.Map(JSON.parse(json) as MapLibre.MapOptions).once('idle');
      }, JSON.stringify(options));

      await sharp(await page.screenshot())
        .webp({ quality: WEBP_QUALITY, smartSubsample: true })
        .toFile(path.join(OUTPUT_DIRECTORY, title));
    });
  }
}
