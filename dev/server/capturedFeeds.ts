import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import type { FeedId } from '@lodgepole/core/api/alerts';
import type { Feed } from '@lodgepole/server/alerts/feeds/feed';
import { ingestFeed } from '@lodgepole/server/alerts/ingestion';
import type { ServerDependencies } from '@lodgepole/server/dependencies';
import { type Dataset, readManifest } from '@lodgepole/server/importers/manifest';

import { getRealDataDirectory } from '../catalog/dataSource';

/** Real responses in the data directory, for data tests and benchmarks. */
export const CAPTURES: Record<FeedId, { fileName: string; capturedAt: Date }> = {
  nws: {
    fileName: 'nws_alerts_active_2026-07-15.geojson.gz',
    capturedAt: new Date('2026-07-15T20:00:37Z'),
  },
  wfigs: {
    fileName: 'wfigs_perimeters_current_2026-07-15.geojson.gz',
    capturedAt: new Date('2026-07-15T20:00:00Z'),
  },
  hms: { fileName: 'hms_smoke20261117.zip', capturedAt: new Date('2026-11-17T20:00:00Z') },
  airnow: {
    fileName: 'airnow_reportingarea_2023-06-08.dat.gz',
    capturedAt: new Date('2023-06-08T15:00:00Z'),
  },
};

export async function readCapture(fileName: string): Promise<Buffer> {
  const content = await readFile(path.join(getRealDataDirectory(), 'feeds', fileName));
  return fileName.endsWith('.gz') ? gunzipSync(content) : content;
}

export async function loadZoneDatasets(): Promise<Dataset[]> {
  return (await readManifest(getRealDataDirectory())).filter(({ format }) =>
    format.startsWith('nws-'),
  );
}

export function ingestCapture(dependencies: ServerDependencies, feed: Feed): Promise<void> {
  const { fileName, capturedAt } = CAPTURES[feed.id];
  const feedClient = { download: () => readCapture(fileName) };
  return ingestFeed({ ...dependencies, feedClient, getNow: () => capturedAt }, feed);
}
