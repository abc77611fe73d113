import { readFile } from 'node:fs/promises';

import type { TrailDetail } from '@lodgepole/core/api/trails';
import type { GpxPath } from '@lodgepole/core/gpx/gpxPath';
import { getHikePositions } from '@lodgepole/core/trails/hikePositions';
import type { Hike } from '@lodgepole/mobile/lib/hikes/hike';
import type { Page } from '@playwright/test';

import {
  buildInsertStatements,
  buildStoredHike,
  type StoredHike,
} from '../../dev/fakes/storedHike';

export function buildTrailHike(trail: TrailDetail, overrides: Partial<Hike> = {}) {
  const path = { positions: getHikePositions(trail), elevationProfile: trail.elevationProfile };
  return buildStoredHike({ name: trail.name, ...overrides }, path);
}

/** A walk of `trail` as another app would have recorded it. */
export function buildWalkedGpxPath(trail: TrailDetail): GpxPath {
  const points = buildTrailHike(trail).points.map((point) => ({
    ...point,
    elevationM: point.altM,
  }));
  return { kind: 'trk', name: trail.name, segments: [points] };
}

/** Writes to the app's database. A screen that is already open does not notice. */
export async function insertHikes(page: Page, storedHikes: StoredHike[]) {
  await page.evaluate((statements) => {
    for (const [statement, parameters] of statements) {
      window.preview.services.database.execute(statement, parameters);
    }
  }, storedHikes.flatMap(buildInsertStatements));
}

export async function importGpxFile(page: Page, fileName: string, text: string) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import GPX' }).click();
  const file = { name: fileName, mimeType: 'application/octet-stream', buffer: Buffer.from(text) };
  await (await chooser).setFiles(file);
}

export async function exportGpxFile(page: Page) {
  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export GPX' }).click();
  const download = await pendingDownload;
  return {
    fileName: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
