import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { ASSETS_PATH, MAP_ASSETS_DIRECTORY } from '@lodgepole/watcher/assetPaths';
import { buildHtml, buildThemeCss } from '@lodgepole/watcher/document';
import { once } from 'es-toolkit';
import { build, type Plugin } from 'esbuild';
import { unzipSync } from 'fflate';

const MAP_ARCHIVE_NAMES = ['glyphs', 'sprites', 'overview'];

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css; charset=utf-8',
  '.geojson': 'application/geo+json',
  '.js': 'text/javascript; charset=utf-8',
  '.json': 'application/json',
  '.pbf': 'application/x-protobuf',
  '.png': 'image/png',
  '.woff2': 'font/woff2',
};

const require = createRequire(import.meta.url);
const compress = promisify(gzip);

type SiteFile = [name: string, content: Uint8Array];

interface Asset {
  contentType: string;
  gzippedContent: Buffer;
}

interface WatcherSite {
  html: string;
  /** By path below ASSETS_PATH. Each path holds a hash of the content. */
  assets: Map<string, Asset>;
}

/** Makes an import of maplibre-gl's worker give the URL of an unchanged copy of it. */
const mapWorkerPlugin: Plugin = {
  name: 'map-worker',
  setup(bundler) {
    bundler.onLoad({ filter: /maplibre-gl-csp-worker\.js$/ }, async (file) => ({
      contents: await readFile(file.path),
      loader: 'file',
    }));
  },
};

async function bundlePage(): Promise<SiteFile[]> {
  const { outputFiles } = await build({
    absWorkingDir: path.dirname(require.resolve('@lodgepole/watcher/package.json')),
    entryPoints: ['src/main.tsx'],
    entryNames: '[name]-[hash]',
    outdir: 'dist',
    write: false,
    publicPath: ASSETS_PATH,
    bundle: true,
    splitting: true,
    minify: true,
    format: 'esm',
    target: ['es2020', 'safari15'],
    loader: { '.woff2': 'file' },
    plugins: [mapWorkerPlugin],
    banner: { css: buildThemeCss() },
  });
  return outputFiles.map((file) => [path.basename(file.path), file.contents]);
}

async function extractMapArchive(archiveName: string): Promise<SiteFile[]> {
  const archive = await readFile(require.resolve(`@lodgepole/core/assets/map/${archiveName}.zip`));
  return Object.entries(unzipSync(archive)).map(([name, content]) => [
    `${MAP_ASSETS_DIRECTORY}/${name}`,
    content,
  ]);
}

async function buildAsset(name: string, content: Uint8Array): Promise<Asset> {
  const contentType = CONTENT_TYPES[path.extname(name)] ?? 'application/octet-stream';
  return { contentType, gzippedContent: await compress(content) };
}

function getAssetUrl(files: SiteFile[], pattern: RegExp): string {
  const file = files.find(([name]) => pattern.test(name));
  if (!file) throw new Error(`No file of the watcher bundle matches ${pattern}`);
  return `${ASSETS_PATH}/${file[0]}`;
}

/** Builds the page in memory, once per process. Replicas of one release get the same file names. */
export const getWatcherSite = once(async (): Promise<WatcherSite> => {
  const files = (
    await Promise.all([bundlePage(), ...MAP_ARCHIVE_NAMES.map(extractMapArchive)])
  ).flat();
  const assets = new Map<string, Asset>();
  for (const [name, content] of files) assets.set(name, await buildAsset(name, content));
  return {
    assets,
    html: buildHtml({
      scriptUrl: getAssetUrl(files, /^main-\w+\.js$/),
      styleUrl: getAssetUrl(files, /^main-\w+\.css$/),
    }),
  };
});
